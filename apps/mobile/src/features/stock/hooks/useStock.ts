import { type PagedQuery, type Query, useBooksPages, useBooksQuery } from '@/providers/queries';
import {
  getItemStock,
  getStockEntry,
  type ItemStock,
  type ListedGodown,
  listGodowns,
  listMovements,
  type Movement,
  type StockEntry,
} from '@bahi/core/stock';

export function useItemStock(itemId: string): Query<ItemStock> {
  return useBooksQuery(['item-stock', itemId], (books) => getItemStock(books, itemId));
}

export function useMovements(itemId: string): PagedQuery<Movement> {
  return useBooksPages(['movements', itemId], (books, page) => listMovements(books, itemId, page));
}

export function useStockEntry(id: string): Query<StockEntry> {
  return useBooksQuery(['stock-entry', id], (books) => getStockEntry(books, id));
}

export function useGodowns(): Query<ListedGodown[]> {
  return useBooksQuery(['listed-godowns'], listGodowns);
}
