import { z } from 'zod';

import { type Books, getRecord, inTransaction, saveRecord } from '../books';
import { expiryText, typedExpiry } from '../items';
import { moneyText, typedMoneyOrBlank } from '../money';

import type { Batch } from '../records';

export type BatchChanges = Pick<Batch, 'expiry' | 'mrp'>;

export const batchFormSchema = z.object({ expiry: typedExpiry, mrp: typedMoneyOrBlank });

export function batchFormValues({ expiry, mrp }: Batch): z.input<typeof batchFormSchema> {
  return { expiry: expiryText(expiry), mrp: mrp === null ? '' : moneyText(mrp) };
}

/** Corrects a batch. Bills already made keep what they printed. */
export function updateBatch(books: Books, id: string, changes: BatchChanges): Promise<void> {
  return inTransaction(books, async (books) => {
    await saveRecord(books, 'batch', { ...(await getRecord(books, 'batch', id)), ...changes }, id);
  });
}
