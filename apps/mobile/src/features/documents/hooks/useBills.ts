import { type PagedQuery, type Query, useBooksPages, useBooksQuery } from '@/providers/queries';
import { getRecord, type Saved } from '@bahi/core/books';
import {
  type BillQuery,
  type BillRow,
  listBills,
  type Standing,
  standingOf,
} from '@bahi/core/documents';

import type { Document } from '@bahi/core/records';

export function useBills(query: BillQuery): PagedQuery<BillRow> {
  return useBooksPages(['bills', query], (books, page) => listBills(books, query, page));
}

export function useStanding({ id }: Saved<Document>): Query<Standing> {
  return useBooksQuery(['standing', id], async (books) =>
    standingOf(books, await getRecord(books, 'document', id)),
  );
}
