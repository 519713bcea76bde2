import { type Books, getRecord, inTransaction, type Saved, saveRecord } from '../books';
import { getBusiness } from '../business';
import { today } from '../dates';
import { checked, Problem } from '../problems';
import { barcodeKey, idFromCause, type InputOf, type Item, itemSchema } from '../records';
import { findItemByBarcode } from './barcode';
import { ensureBatch, type NamedBatch } from './batches';
import { itemChangeProblem } from './changes';
import { costAtPurchasePrice } from './units';

import type { Quantity } from '../money';

/** What is on the shelf as an item is added, in its base unit. */
export interface FirstStock {
  qty: Quantity;
  batch?: NamedBatch | null;
}

export type ItemEntry = InputOf<'item'> & { opening?: FirstStock | null };

/** A shelf has one opening stock, so entering or importing it again replaces it. */
export function openingStockId(itemId: string, godownId: string, batchId: string | null): string {
  return idFromCause(itemId, 'openingStock', godownId, batchId ?? '');
}

async function guardBarcode(books: Books, before: Item | null, after: Item): Promise<void> {
  // Two offline phones may have given out one barcode. That must not block other edits.
  const alreadyHeld =
    before && !before.archived && barcodeKey(before.barcode) === barcodeKey(after.barcode);
  if (alreadyHeld || after.archived) return;

  const holder = await findItemByBarcode(books, after.barcode);
  if (holder) throw new Problem('items.barcodeTaken', { field: 'barcode', name: holder.name });
}

async function saveFirstStock(books: Books, item: Saved<Item>, stock: FirstStock): Promise<void> {
  if (item.batchTracked && !stock.batch) throw new Problem('items.needsBatch');

  const godownId = (await getBusiness(books)).defaultGodownId;
  const batchId = stock.batch ? await ensureBatch(books, item.id, stock.batch) : null;
  const opening = {
    date: today(books.clock),
    itemId: item.id,
    godownId,
    batchId,
    qty: stock.qty,
    cost: costAtPurchasePrice(item, stock.qty),
  };
  await saveRecord(books, 'openingStock', opening, openingStockId(item.id, godownId, batchId));
}

/** Saves an item, a new one unless an id is given. Opening stock is valued at its purchase price. */
export function saveItem(books: Books, entry: ItemEntry, id?: string): Promise<Saved<Item>> {
  return inTransaction(books, async (books) => {
    const details = checked(itemSchema, entry);
    const before = id ? await getRecord(books, 'item', id) : null;

    const problem = before && (await itemChangeProblem(books, before, details));
    if (problem) throw problem;
    await guardBarcode(books, before, details);

    const item = { ...details, id: await saveRecord(books, 'item', details, before?.id) };
    if (entry.opening && item.stocked) await saveFirstStock(books, item, entry.opening);
    return item;
  });
}

/** Changes some of an item's details, such as its price or whether it is archived. */
export function updateItem(books: Books, id: string, changes: Partial<Item>): Promise<Saved<Item>> {
  return inTransaction(books, async (books) =>
    saveItem(books, { ...(await getRecord(books, 'item', id)), ...changes }, id),
  );
}
