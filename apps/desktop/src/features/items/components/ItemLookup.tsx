import { type ReactNode, useRef } from 'react';

import { Lookup, LOOKUP_PAGE, type LookupInputProps } from '@/components';
import { useText } from '@/providers/text';
import { findItems, findSimilarItems, type ItemOnOffer, rankBestSellers } from '@bahi/core/counter';
import { stockLabel } from '@bahi/core/items';
import { formatRupees } from '@bahi/core/money';
import { dotted } from '@bahi/core/text';

import type { Books } from '@bahi/core/books';

interface ItemLookupProps extends LookupInputProps {
  onPick: (item: ItemOnOffer) => unknown;
  /** The price that the list shows. */
  price?: 'salePrice' | 'purchasePrice';
  addNew?: { label: string; onAdd: (searched: string) => unknown };
}

/** Finds an item by name or barcode, best sellers first. */
export function ItemLookup({ price = 'salePrice', ...props }: ItemLookupProps): ReactNode {
  const t = useText();
  const ranking = useRef<string[]>(undefined);

  async function find(books: Books, search: string): Promise<ItemOnOffer[]> {
    ranking.current ??= await rankBestSellers(books);
    const found = await findItems(books, { search, ranking: ranking.current }, LOOKUP_PAGE);
    return found.length > 0
      ? found
      : (await findSimilarItems(books, search)).slice(0, LOOKUP_PAGE.limit);
  }

  function hintOf({ [price]: rate, stock, unit }: ItemOnOffer): string {
    const inStock =
      stock !== 0 && t('counter.picker.inStock', { stock: stockLabel(t, { unit }, stock) });
    return dotted(inStock, rate !== null && formatRupees(rate));
  }

  return <Lookup {...props} find={find} hintOf={hintOf} />;
}
