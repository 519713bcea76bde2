import { type PagedQuery, type Query, useBooksPages, useBooksQuery } from '@/providers/queries';
import {
  type AccountRow,
  getAccount,
  listMoneyAccounts,
  readAccountBook,
} from '@bahi/core/banking';

import type { BookRow } from '@bahi/core/parties';

/** Archived ones included. */
export function useAccounts(): Query<AccountRow[]> {
  return useBooksQuery(['allMoneyAccounts'], (books) =>
    listMoneyAccounts(books, { withArchived: true }),
  );
}

export function useAccount(id: string): Query<AccountRow> {
  return useBooksQuery(['accountWithBalance', id], (books) => getAccount(books, id));
}

export function useAccountBook(id: string): PagedQuery<BookRow> {
  return useBooksPages(['accountBook', id], (books, page) => readAccountBook(books, id, page));
}
