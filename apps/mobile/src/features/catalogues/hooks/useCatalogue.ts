import { type Query, useBooksAction, useBooksQuery } from '@/providers/queries';
import { useText } from '@/providers/text';

import type { OfferedGroup } from '@bahi/core/catalogues';
import type { ShopType } from '@bahi/core/records';

// The catalogues are long and seldom opened, so they are loaded only here.

export function useCatalogue(shopType: ShopType): Query<OfferedGroup[]> {
  const t = useText();
  return useBooksQuery(['catalogue', shopType], async (books) => {
    const { offerCatalogue } = await import('@bahi/core/catalogues');
    return offerCatalogue(books, shopType, t);
  });
}

export function useAddFromCatalogue(): (ticked: ReadonlySet<string>) => Promise<number> {
  const t = useText();
  return useBooksAction(async (books, ticked: ReadonlySet<string>) => {
    const { addFromCatalogue } = await import('@bahi/core/catalogues');
    return addFromCatalogue(books, ticked, t);
  });
}
