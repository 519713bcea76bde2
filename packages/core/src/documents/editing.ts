import { createStore, type StoreApi } from 'zustand/vanilla';

import { type Books, findRecord } from '../books';
import { Problem } from '../problems';
import { numberText } from '../records';
import { withBatches } from './batches';
import { type BillRequest, openBill } from './open';
import { resumeBill } from './unfinished';

import type { Bill } from './bill';
import type { Keeper } from './keeper';

export interface OpenedBill {
  bill: Bill;
  /** It was left unfinished. */
  resumed: boolean;
  /** Blank until it has been issued. */
  number: string;
}

export async function openOrResume(
  books: Books,
  request: BillRequest,
  keeper: Keeper,
): Promise<OpenedBill> {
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

/** What every part of an editor is handed. */
export interface Editing {
  bill: Bill;
  /** Works on the latest bill, since two scans can land between renders. */
  change: (edit: (bill: Bill) => Bill) => void;
}

/** A change shows and is kept at once. Its batches follow when the books have answered. */
export function startEditing(
  books: Books,
  opened: Bill,
  keeper: Keeper,
  onError: (error: unknown) => void,
): StoreApi<Editing> {
  return createStore<Editing>((set, get) => {
    function show(bill: Bill): void {
      set({ bill });
      keeper.keep(bill);
    }

    async function pickBatches(bill: Bill): Promise<void> {
      const picked = await withBatches(books, bill);
      if (picked !== bill && get().bill === bill) show(picked);
    }

    return {
      bill: opened,
      change(edit) {
        show(edit(get().bill));
        pickBatches(get().bill).catch(onError);
      },
    };
  });
}
