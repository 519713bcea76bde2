import { type PagedQuery, type Query, useBooksPages, useBooksQuery } from '@/providers/queries';
import { getRecord, type Saved } from '@bahi/core/books';
import { getBusiness } from '@bahi/core/business';
import {
  hasMoved,
  type ItemFilter,
  itemFiltersInUse,
  type ItemQuery,
  type ListedItem,
  listItemCategories,
  listItems,
} from '@bahi/core/items';

import type { Business, Item } from '@bahi/core/records';

export function useItems(query: ItemQuery): PagedQuery<ListedItem> {
  return useBooksPages(['listed-items', query], (books, page) => listItems(books, query, page));
}

/** The filters worth offering, and always the one that is on. */
export function useItemFilters(chosen: ItemFilter): ItemFilter[] {
  const filters = useBooksQuery(['item-filters'], itemFiltersInUse).data ?? [];
  return filters.includes(chosen) ? filters : [...filters, chosen];
}

export interface ItemToEdit {
  /** Null for a new one. */
  item: Saved<Item> | null;
  /** Stock has come in or gone out, so the time for opening stock in the form is past. */
  moved: boolean;
  business: Business;
  categories: string[];
}

export function useItemToEdit(id: string | undefined): Query<ItemToEdit> {
  return useBooksQuery(['item-to-edit', id], async (books) => ({
    item: id ? await getRecord(books, 'item', id) : null,
    moved: id ? await hasMoved(books, id) : false,
    business: await getBusiness(books),
    categories: await listItemCategories(books),
  }));
}
