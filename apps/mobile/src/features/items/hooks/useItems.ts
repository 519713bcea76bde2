import { type PagedQuery, type Query, useBooksPages, useBooksQuery } from '@/providers/queries';
import {
  getItemToEdit,
  type ItemFilter,
  itemFiltersInUse,
  type ItemQuery,
  type ItemToEdit,
  type ListedItem,
  listItems,
} from '@bahi/core/items';

export function useItems(query: ItemQuery): PagedQuery<ListedItem> {
  return useBooksPages(['listed-items', query], (books, page) => listItems(books, query, page));
}

/** The filters worth offering, and always the one that is on. */
export function useItemFilters(chosen: ItemFilter): ItemFilter[] {
  const filters = useBooksQuery(['item-filters'], itemFiltersInUse).data ?? [];
  return filters.includes(chosen) ? filters : [...filters, chosen];
}

export function useItemToEdit(id: string | undefined): Query<ItemToEdit> {
  return useBooksQuery(['item-to-edit', id], (books) => getItemToEdit(books, id));
}
