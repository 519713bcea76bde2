import { type ReactNode, useState } from 'react';

import { Loaded, PickerList, PickerRow, Sheet } from '@/components';
import { useIsOwner } from '@/providers/session';
import { useText } from '@/providers/text';
import { type ItemOnOffer, nameOrBarcode } from '@bahi/core/counter';
import { stockText } from '@bahi/core/items';
import { formatRupees } from '@bahi/core/money';

import { NewItemSheet } from './NewItemSheet';
import { useItemSearch } from '../hooks/useItemSearch';

import type { Saved } from '@bahi/core/books';
import type { Item } from '@bahi/core/records';

interface ItemPickerProps {
  onPick: (item: Saved<Item>) => unknown;
  onClose: () => void;
}

interface ItemListProps extends Pick<ItemPickerProps, 'onPick'> {
  onAddNew: (name: string) => void;
}

function ItemList({ onPick, onAddNew }: ItemListProps): ReactNode {
  const t = useText();
  const isOwner = useIsOwner();
  const [search, setSearch] = useState('');
  const items = useItemSearch(search);
  const addNew = { label: t('items.add'), onPress: () => onAddNew(search) };

  function stockHint(item: ItemOnOffer): string | undefined {
    if (!item.stocked) return undefined;
    return t('counter.picker.inStock', { stock: stockText(item, item.stock) });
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
          addNew={isOwner ? addNew : undefined}
          renderRow={(item) => (
            <PickerRow
              label={item.name}
              hint={stockHint(item)}
              value={item.salePrice === null ? undefined : formatRupees(item.salePrice)}
              onPress={() => onPick(item)}
            />
          )}
        />
      )}
    </Loaded>
  );
}

/** Picks an item or adds a new one, and closes itself. */
export function ItemPicker({ onPick, onClose }: ItemPickerProps): ReactNode {
  const t = useText();
  const [adding, setAdding] = useState<string | null>(null);

  function pick(item: Saved<Item>): unknown {
    onClose();
    return onPick(item);
  }

  return (
    <>
      <Sheet title={t('counter.picker.title')} onClose={onClose} scroll={false}>
        <ItemList onPick={pick} onAddNew={setAdding} />
      </Sheet>
      {adding !== null && (
        <NewItemSheet {...nameOrBarcode(adding)} onAdded={pick} onClose={() => setAdding(null)} />
      )}
    </>
  );
}
