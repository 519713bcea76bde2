import { type PagedQuery, type Query, useBooksPages, useBooksQuery } from '@/providers/queries';
import { useOpenBusiness } from '@/providers/session';
import { getRecord } from '@bahi/core/books';
import {
  type BillQuery,
  type BillRow,
  listBills,
  type Standing,
  standingOf,
} from '@bahi/core/documents';
import { type CopyToSend, type HistoryEntry, listCopiesToSend } from '@bahi/core/sync';

import type { Saved } from '@bahi/core/books';
import type { Document } from '@bahi/core/records';

export function useBills(query: BillQuery): PagedQuery<BillRow> {
  return useBooksPages(['bills', query], (books, page) => listBills(books, query, page));
}

export interface BillInView {
  document: Saved<Document>;
  standing: Standing;
}

export function useBillInView(id: string): Query<BillInView> {
  return useBooksQuery(['billInView', id], async (books) => {
    const document = await getRecord(books, 'document', id);
    return { document, standing: await standingOf(books, document) };
  });
}

export function useHistory(id: string): Query<HistoryEntry[]> {
  const { office } = useOpenBusiness();
  return useBooksQuery(['history', id], () => office.historyOf(id));
}

export function useCopiesToSend(): CopyToSend[] {
  return useBooksQuery(['copiesToSend'], listCopiesToSend).data ?? [];
}
