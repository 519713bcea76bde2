import { type Books, findRecord, getRecord, inTransaction, type Saved, saveRecord } from '../books';
import { type Day, today } from '../dates';
import { costAtPurchasePrice, ensureBatch, type NamedBatch, openingStockId } from '../items';
import { Problem } from '../problems';
import { costOn } from './cost';
import { type ItemStock, listShelves, qtyAt, type Shelf } from './shelves';

import type { Paise, Quantity } from '../money';
import type { Item, WriteOffReason } from '../records';

export const STOCK_CHANGES = ['count', 'writeOff', 'transfer', 'opening'] as const;

interface ShelfChange extends Shelf {
  itemId: string;
  /** In the base unit. For a count or opening stock, all that is on the shelf. */
  qty: Quantity;
  /** In place of `batchId`, for a batch that the books may not know yet. */
  newBatch?: NamedBatch;
  note?: string;
}

/** What an owner does to stock without a bill. */
export type StockChange = ShelfChange &
  (
    | { kind: 'count' }
    | { kind: 'writeOff'; date: Day; reason: WriteOffReason }
    | { kind: 'transfer'; date: Day; toGodownId: string }
    /** With no cost it is valued at the item's purchase price. */
    | { kind: 'opening'; date: Day; cost: Paise | null }
  );

type Change<Kind> = Extract<StockChange, { kind: Kind }>;

/** Only the difference is saved, so a sale that another phone has not yet sent still counts. */
async function saveCount(books: Books, item: Saved<Item>, count: Change<'count'>): Promise<void> {
  const qty = count.qty - qtyAt(await listShelves(books, item.id), count);
  if (qty === 0) return;

  const date = today(books.clock);
  const cost = qty > 0 ? await costOn(books, item, qty, date) : 0;
  await saveRecord(books, 'stockAdjustment', { ...count, date, reason: 'count', qty, cost });
}

async function saveOpening(
  books: Books,
  item: Saved<Item>,
  opening: Change<'opening'>,
): Promise<void> {
  const id = openingStockId(item.id, opening.godownId, opening.batchId);
  const known = await findRecord(books, 'openingStock', id);
  if (known && known.qty > 0) throw new Problem('stock.openingExists');

  const cost = opening.cost ?? costAtPurchasePrice(item, opening.qty);
  await saveRecord(books, 'openingStock', { ...opening, cost }, id);
}

function saveOnShelf(books: Books, item: Saved<Item>, change: StockChange): Promise<unknown> {
  switch (change.kind) {
    case 'count':
      return saveCount(books, item, change);
    case 'opening':
      return saveOpening(books, item, change);
    case 'writeOff':
      return saveRecord(books, 'stockAdjustment', { ...change, qty: -change.qty, cost: 0 });
    case 'transfer':
      return saveRecord(books, 'stockTransfer', { ...change, fromGodownId: change.godownId });
  }
}

export function changeStock(books: Books, change: StockChange): Promise<void> {
  return inTransaction(books, async (books) => {
    const item = await getRecord(books, 'item', change.itemId);
    if (change.qty < 0) throw new Problem('common.notAQuantity');

    const batchId = change.newBatch
      ? await ensureBatch(books, item.id, change.newBatch)
      : change.batchId;
    // A return of an older bill can leave goods where none belong, and a count of 0 clears them.
    const clearsShelf = change.kind === 'count' && change.qty === 0;
    if (!item.stocked && !clearsShelf) throw new Problem('stock.notStocked', { name: item.name });
    if (item.batchTracked && !batchId && !clearsShelf) throw new Problem('items.needsBatch');

    await saveOnShelf(books, item, { ...change, batchId });
  });
}

/** Whether more would leave the shelf than is on it. That is allowed, after a warning. */
export function overdrawsShelf({ shelves }: ItemStock, change: StockChange): boolean {
  const takesOut = change.kind === 'writeOff' || change.kind === 'transfer';
  return takesOut && change.qty > qtyAt(shelves, change);
}
