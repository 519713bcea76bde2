import { type Books, findRecords, listOf, type Saved } from '../books';
import { baseQuantity, type Batch, DOCUMENT_RULES, type Item } from '../records';
import { type Bill, type BillLine, isSale, takesFromStock } from './bill';
import { asLinePrice, forBaseQuantity } from './line-units';
import { highestLineKey, itemIdsOf, type NewLine } from './lines';
import { shelfOf, type Shelves, shelvesWithout, takeFrom } from './shelves';

import type { Day } from '../dates';
import type { Quantity } from '../money';

export interface BatchOnShelf extends Saved<Batch> {
  /** In base units. */
  qty: Quantity;
}

export function isExpiredOn(date: Day, batch: Pick<Batch, 'expiry'>): boolean {
  return batch.expiry !== null && batch.expiry < date;
}

/** Each item's batches, the earliest expiry first. */
async function batchesOf(books: Books, itemIds: string[]): Promise<Map<string, Saved<Batch>[]>> {
  const rows = await books.db
    .selectFrom('batches')
    .select(['id', 'itemId', 'code', 'expiry', 'mrp'])
    .where('itemId', 'in', listOf(itemIds))
    .orderBy('expiry', (order) => order.asc().nullsLast())
    .orderBy('code')
    .execute();

  const byItem = new Map<string, Saved<Batch>[]>(rows.map((row) => [row.itemId, []]));
  for (const row of rows) byItem.get(row.itemId)?.push(row);
  return byItem;
}

function onShelves(batches: Saved<Batch>[], line: NewLine, shelves: Shelves): BatchOnShelf[] {
  return batches.map((batch) => ({ ...batch, qty: shelves.get(shelfOf(line, batch.id)) ?? 0 }));
}

/** The batches that a line can name. Goods that go out must be of one that is in stock. */
export async function batchChoices(
  books: Books,
  bill: Bill,
  line: NewLine,
): Promise<BatchOnShelf[]> {
  const itemIds = itemIdsOf([line]);
  const [batches = []] = (await batchesOf(books, itemIds)).values();
  const all = onShelves(batches, line, await shelvesWithout(books, bill.id, itemIds));
  if (!takesFromStock(bill)) return all;
  return all.filter((batch) => batch.qty > 0 || batch.id === line.batch?.id);
}

/** The line takes the batch's own MRP, and so does its rate if it was selling at MRP. */
export function inBatch<Line extends NewLine>(line: Line, item: Item, batch: Saved<Batch>): Line {
  if (line.batch?.id === batch.id) return line;

  const printed = batch.mrp ?? item.mrp;
  const mrp = printed === null ? undefined : asLinePrice(printed, line, item);
  return {
    ...line,
    batch: { id: batch.id, code: batch.code, expiry: batch.expiry },
    mrp,
    rate: line.rate === line.mrp ? (mrp ?? line.rate) : line.rate,
  };
}

/**
 * How much to take from each unexpired batch, given the earliest expiry first. The last one also
 * gives whatever the stock lacks.
 */
export function allotBatches<Lot extends Pick<BatchOnShelf, 'expiry' | 'qty'>>(
  batches: readonly Lot[],
  wanted: Quantity,
  date: Day,
): Lot[] {
  const fresh = batches.filter((batch) => !isExpiredOn(date, batch));
  const inStock = fresh.filter((batch) => batch.qty > 0);
  const sources = inStock.length > 0 ? inStock : fresh.slice(-1);
  const allotted: Lot[] = [];
  let rest = wanted;
  for (const [index, batch] of sources.entries()) {
    const qty = index === sources.length - 1 ? rest : Math.min(rest, batch.qty);
    if (qty > 0) allotted.push({ ...batch, qty });
    rest -= qty;
  }
  return allotted;
}

function splitByBatch(line: BillLine, item: Item, allotted: BatchOnShelf[]): BillLine[] {
  const parts = allotted.map((batch) => {
    const part = inBatch(forBaseQuantity(line, item, batch.qty), item, batch);
    return part.autoBatch ? part : { ...part, autoBatch: true };
  });
  return parts.length > 0 ? parts : [line];
}

/** Joins lines that picking has made alike in all but their quantity. */
function joinAlike(lines: BillLine[]): BillLine[] {
  const joined = new Map<string | number, BillLine>();
  for (const line of lines) {
    const { unit, rate, discount, gstRate, taxIncluded, note } = line;
    const likeness = line.autoBatch
      ? [shelfOf(line), unit, rate, discount, gstRate, taxIncluded, note].join()
      : line.key;
    const twin = joined.get(likeness);
    joined.set(likeness, twin ? { ...twin, qty: twin.qty + line.qty } : line);
  }
  return [...joined.values()];
}

function isLeftToTheApp(line: BillLine): boolean {
  return line.godownId !== null && (line.autoBatch ?? !line.batch);
}

/**
 * Gives each tracked line of a sale the unexpired batch that expires first, and splits it where
 * that runs out. A batch that a person chose is left alone. Totals can change, so they come after.
 */
export async function withBatches(books: Books, bill: Bill): Promise<Bill> {
  if (!isSale(bill)) return bill;
  const batches = await batchesOf(books, itemIdsOf(bill.lines.filter(isLeftToTheApp)));
  if (batches.size === 0) return bill;

  const items = await findRecords(books, 'item', [...batches.keys()]);
  const shelves = await shelvesWithout(books, bill.id, [...batches.keys()]);
  const take = (line: BillLine): void => takeFrom(shelves, shelfOf(line), baseQuantity(line));
  bill.lines.filter((line) => !isLeftToTheApp(line)).forEach(take);

  let lastKey = highestLineKey(bill);
  const lines = bill.lines.flatMap((line) => {
    const item = items.get(line.itemId ?? '');
    if (!item?.batchTracked || !isLeftToTheApp(line)) return line;

    const atHand = onShelves(batches.get(item.id) ?? [], line, shelves);
    const parts = splitByBatch(line, item, allotBatches(atHand, baseQuantity(line), bill.date));
    parts.forEach(take);
    return parts.map((part, index) => (index === 0 ? part : { ...part, key: ++lastKey }));
  });

  const unchanged = lines.every((line, index) => line === bill.lines[index]);
  return unchanged ? bill : { ...bill, lines: joinAlike(lines) };
}

/** Whether a person must name the batch, as on a purchase. A sale picks its own. */
export function asksForBatch(bill: Bill, item: Item): boolean {
  return (
    item.batchTracked && !!DOCUMENT_RULES[bill.kind].posts && !isSale(bill) && !bill.returnable
  );
}
