import { useQuery } from '@tanstack/react-query';
import { useId } from 'react';

import { useBooks } from '@/providers/session';
import { type Books, findRecord } from '@bahi/core/books';
import { type Bill, type BillRequest, openBill, resumeBill } from '@bahi/core/documents';
import { Problem } from '@bahi/core/problems';
import { numberText } from '@bahi/core/records';

import type { Keeper } from './useUnfinished';
import type { Query } from '@/providers/queries';

export interface OpenedBill {
  bill: Bill;
  /** It was being written when the app was last closed. */
  resumed: boolean;
  /** Blank until it has been issued. */
  number: string;
}

async function open(books: Books, request: BillRequest, keeper: Keeper): Promise<OpenedBill> {
  const kept = keeper.read();
  try {
    const resumed = kept ? await resumeBill(books, kept) : null;
    if (kept && !resumed) keeper.drop();
    const bill = resumed ?? (await openBill(books, request));
    const saved = await findRecord(books, 'document', bill.id);
    return { bill, resumed: resumed !== null, number: numberText(saved?.number ?? null) };
  } catch (error) {
    // Such as a return whose bill was cancelled meanwhile: it can never be finished.
    if (error instanceof Problem) keeper.drop();
    throw error;
  }
}

/** Read once. Reading again after a save or a sync would start another bill. */
export function useOpenedBill(request: BillRequest, keeper: Keeper): Query<OpenedBill> {
  const books = useBooks();
  return useQuery({
    queryKey: ['openedBill', useId()],
    queryFn: () => open(books, request, keeper),
    staleTime: 'static',
  });
}
