import { type ReactNode, useState } from 'react';

import { Loaded, PickerList, PickerRow } from '@/components';
import { useText } from '@/providers/text';
import { stockLabel } from '@bahi/core/items';
import { formatRupees } from '@bahi/core/money';

import { useItemSearch } from '../hooks/useItemSearch';

import type { Saved } from '@bahi/core/books';
import type { ItemOnOffer } from '@bahi/core/counter';
import type { Item } from '@bahi/core/records';

export interface ItemListProps {
  /** The one that each row shows. */
  price?: 'salePrice' | 'purchasePrice';
  onPick: (item: Saved<Item>) => unknown;
  onAddNew?: (searched: string) => void;
}

export function ItemList({ price = 'salePrice', onPick, onAddNew }: ItemListProps): ReactNode {
  const t = useText();
  const [search, setSearch] = useState('');
  const items = useItemSearch(search);

  function stockHint(item: ItemOnOffer): string | undefined {
    if (!item.stocked) return undefined;
    return t('counter.picker.inStock', { stock: stockLabel(t, item, item.stock) });
  }

  function priceOf(item: Item): string | undefined {
    return item[price] === null ? undefined : formatRupees(item[price]);
  }

  return (
    <Loaded query={items}>
      {(rows) => (
        <PickerList
          search={search}
          onSearch={setSearch}
          rows={rows}
          keyOf={(item) => item.id}
          onEndReached={items.loadMore}
          addNew={
            onAddNew && { label: t('counter.picker.newItem'), onPress: () => onAddNew(search) }
          }
          renderRow={(item) => (
            <PickerRow
              label={item.name}
              hint={stockHint(item)}
              value={priceOf(item)}
              onPress={() => onPick(item)}
            />
          )}
        />
      )}
    </Loaded>
  );
}
