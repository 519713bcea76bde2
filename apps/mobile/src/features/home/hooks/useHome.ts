import { type Query, useBooksQuery } from '@/providers/queries';
import { getOverview, type Overview } from '@bahi/core/business';
import { type BillRow, listBills } from '@bahi/core/documents';
import { countLowStock } from '@bahi/core/items';
import { recentParties } from '@bahi/core/parties';

import type { Saved } from '@bahi/core/books';
import type { Party } from '@bahi/core/records';

export function useOverview(): Query<Overview> {
  return useBooksQuery(['home', 'overview'], getOverview);
}

export function useLowStockCount(): Query<number> {
  return useBooksQuery(['home', 'lowStock'], countLowStock);
}

export function useRecentCustomers(): Query<Saved<Party>[]> {
  return useBooksQuery(['home', 'customers'], (books) => recentParties(books, 'customer'));
}

export function useRecentBills(): Query<BillRow[]> {
  return useBooksQuery(['home', 'bills'], (books) => listBills(books, {}, { offset: 0, limit: 5 }));
}
