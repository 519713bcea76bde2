import { type Books, findRecord, inTransaction, type Saved, saveRecord } from '../books';
import { type Batch, idFromCause } from '../records';
import { latinDigits } from '../text';

/** One code is one batch, in either case and on whichever device it is typed. */
export function batchId(itemId: string, code: string): string {
  return idFromCause(itemId, 'batch', latinDigits(code).trim().toUpperCase());
}

/** An item's batches, the earliest expiry first. */
export function listBatches(books: Books, itemId: string): Promise<Saved<Batch>[]> {
  return books.db
    .selectFrom('batches')
    .select(['id', 'itemId', 'code', 'expiry', 'mrp'])
    .where('itemId', '=', itemId)
    .orderBy('expiry', (order) => order.asc().nullsLast())
    .orderBy('code')
    .execute();
}

export type NamedBatch = Pick<Batch, 'code' | 'expiry'>;

/** The id of the batch with this code, made if it is new. A blank expiry keeps the known one. */
export function ensureBatch(books: Books, itemId: string, named: NamedBatch): Promise<string> {
  return inTransaction(books, async (books) => {
    const id = batchId(itemId, named.code);
    const known = await findRecord(books, 'batch', id);
    if (!known) return saveRecord(books, 'batch', { ...named, itemId }, id);
    if (named.expiry === null || named.expiry === known.expiry) return id;
    return saveRecord(books, 'batch', { ...known, expiry: named.expiry }, id);
  });
}
