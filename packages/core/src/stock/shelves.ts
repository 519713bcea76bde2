import { type Books, getRecord, listRecords, type Saved, stockValuesOn } from '../books';
import { getBusiness } from '../business';
import { type Day, plusDays, today } from '../dates';
import { isExpiredOn } from '../documents';
import { EXPIRING_WITHIN_DAYS, listBatches, type StockLevel, stockLevelOf } from '../items';
import { type Paise, type Quantity, sumOf } from '../money';

import type { Batch, Godown, Item } from '../records';

/** Where some of an item lies: in a godown, and in a batch if it has them. */
export interface Shelf {
  godownId: string;
  batchId: string | null;
}

type WithQty<Thing> = Thing & { qty: Quantity };

export type StockedBatch = WithQty<Saved<Batch>> & { expired: boolean; expiring: boolean };

export interface ItemStock {
  item: Saved<Item>;
  qty: Quantity;
  level: StockLevel | null;
  /** Null for a biller, who sees no cost. */
  value: Paise | null;
  shelves: WithQty<Shelf>[];
  /** Those in use, and any archived one that a late bill has left goods in. The default is first. */
  godowns: WithQty<Saved<Godown>>[];
  /** All of them, the earliest expiry first. */
  batches: StockedBatch[];
}

export async function listShelves(books: Books, itemId: string): Promise<WithQty<Shelf>[]> {
  const rows = await books.db
    .selectFrom('stockLevels')
    .select(['godownId', 'batchId', 'qty'])
    .where('itemId', '=', itemId)
    .where('qty', '<>', 0)
    .execute();
  return rows.map((row) => ({ ...row, batchId: row.batchId || null }));
}

/** The stock in a godown, in a batch, or in both. */
export function qtyAt(shelves: readonly WithQty<Shelf>[], place: Partial<Shelf>): Quantity {
  const there = shelves
    .filter(({ godownId }) => place.godownId === undefined || godownId === place.godownId)
    .filter(({ batchId }) => place.batchId === undefined || batchId === place.batchId);
  return sumOf(there, (shelf) => shelf.qty);
}

async function valueOn(books: Books, day: Day, itemId: string): Promise<Paise | null> {
  if (books.user.role !== 'owner') return null;
  const [stock] = await stockValuesOn(books, day, itemId);
  return stock?.value ?? 0;
}

export async function getItemStock(books: Books, itemId: string): Promise<ItemStock> {
  const day = today(books.clock);
  const item = await getRecord(books, 'item', itemId);
  const shelves = await listShelves(books, itemId);
  const qty = sumOf(shelves, (shelf) => shelf.qty);
  const { defaultGodownId } = await getBusiness(books);

  const godowns = (await listRecords(books, 'godown'))
    .map((godown) => ({ ...godown, qty: qtyAt(shelves, { godownId: godown.id }) }))
    .filter((godown) => !godown.archived || godown.qty !== 0 || godown.id === defaultGodownId)
    .sort((a, b) => Number(b.id === defaultGodownId) - Number(a.id === defaultGodownId));
  const batches = (await listBatches(books, itemId)).map((batch) => ({
    ...batch,
    qty: qtyAt(shelves, { batchId: batch.id }),
    expired: isExpiredOn(day, batch),
    expiring: batch.expiry !== null && batch.expiry <= plusDays(day, EXPIRING_WITHIN_DAYS),
  }));

  const value = await valueOn(books, day, itemId);
  return { item, qty, level: stockLevelOf(item, qty), value, shelves, godowns, batches };
}
