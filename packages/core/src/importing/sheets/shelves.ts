import { nameKey } from './directory';
import { quantityIn, readCost } from './item-row';
import { holds, overlaid } from './plan';
import { type Books, type Edit, listRecords, type Saved } from '../../books';
import { getBusiness } from '../../business';
import { type Day, today } from '../../dates';
import { batchId, costAtPurchasePrice, openingStockId } from '../../items';
import { type Paise, type Quantity, shareOf } from '../../money';
import { checked, Problem } from '../../problems';
import {
  type Batch,
  batchSchema,
  type DateOrder,
  godownSchema,
  idFromCause,
  type Item,
  type OpeningStock,
  openingStockSchema,
} from '../../records';
import { readExpiry } from '../table/days';

import type { Cells } from './cells';

type Shelf = Pick<OpeningStock, 'itemId' | 'godownId' | 'batchId'>;

/** The godowns, batches and opening stock that the books have. */
export interface Shelves {
  today: Day;
  businessId: string;
  defaultGodownId: string;
  godownIds: Map<string, string>;
  batches: Map<string, Batch>;
  openings: Map<string, Saved<OpeningStock>>;
}

/** What one row puts on one shelf. */
export interface ShelfPlan {
  key: string;
  cost: Paise;
  edits: Edit[];
}

export function shelfKey({ itemId, godownId, batchId }: Shelf): string {
  return `${itemId} ${godownId} ${batchId}`;
}

export async function readShelves(books: Books): Promise<Shelves> {
  const godowns = await listRecords(books, 'godown');
  const batches = await listRecords(books, 'batch');
  const openings = await listRecords(books, 'openingStock');
  return {
    today: today(books.clock),
    businessId: books.businessId,
    defaultGodownId: (await getBusiness(books)).defaultGodownId,
    godownIds: new Map(godowns.map((godown) => [nameKey(godown.name), godown.id])),
    batches: new Map(batches.map((batch) => [batch.id, batch])),
    openings: new Map(openings.map((opening) => [shelfKey(opening), opening])),
  };
}

function godownIn(cells: Cells, shelves: Shelves): { id: string; edits: Edit[] } {
  const name = cells.text('godown');
  if (name === undefined) return { id: shelves.defaultGodownId, edits: [] };

  const knownId = shelves.godownIds.get(nameKey(name));
  if (knownId) return { id: knownId, edits: [] };
  const id = idFromCause(shelves.businessId, 'godown', nameKey(name));
  return { id, edits: [{ table: 'godown', id, data: checked(godownSchema, { name }) }] };
}

function batchIn(
  cells: Cells,
  shelves: Shelves,
  itemId: string,
  dateOrder: DateOrder,
): { id: string | null; edits: Edit[] } {
  const code = cells.code('batch');
  const expiry = cells.read('expiry', (cell) => readExpiry(cell, dateOrder));
  if (code === undefined && expiry) throw new Problem('items.needsBatch');
  if (code === undefined) return { id: null, edits: [] };

  const id = batchId(itemId, code);
  const before = shelves.batches.get(id);
  const mrp = cells.read(cells.hasColumn('batchMrp') ? 'batchMrp' : 'mrp', readCost) || undefined;
  const data = checked(batchSchema, overlaid(before ?? { itemId, code }, { expiry, mrp }));
  return { id, edits: holds(before, data) ? [] : [{ table: 'batch', id, data }] };
}

function stockIn(cells: Cells, item: Item): Quantity | undefined {
  const qty = item.stocked ? quantityIn(cells, 'opening', item) : undefined;
  if (qty === undefined || qty >= 0) return qty;
  if (cells.ask('negativeStock') === 'leaveOut') throw new Problem('importing.negativeStock');
  return 0;
}

function costIn(cells: Cells, item: Item, qty: Quantity, before: OpeningStock | undefined): Paise {
  if (qty === 0) return 0;
  const value = cells.read('openingValue', readCost);
  // A quantity corrected beside an untouched value, or beside no cost at all, keeps its unit cost.
  const saysNoNewCost = value === undefined ? !cells.text('purchasePrice') : value === before?.cost;
  if (saysNoNewCost && before?.qty) return shareOf(before.cost, qty, before.qty);
  return value || costAtPurchasePrice(item, qty);
}

export function planShelf(
  cells: Cells,
  shelves: Shelves,
  item: Saved<Item>,
  dateOrder: DateOrder,
): ShelfPlan {
  const godown = godownIn(cells, shelves);
  const batch = batchIn(cells, shelves, item.id, dateOrder);
  const shelf = { itemId: item.id, godownId: godown.id, batchId: batch.id };
  const key = shelfKey(shelf);
  const before = shelves.openings.get(key);

  const qty = stockIn(cells, item);
  if (qty === undefined) return { key, cost: 0, edits: batch.edits };
  const cost = costIn(cells, item, qty, before);
  if (holds(before ?? { qty: 0, cost: 0 }, { qty, cost })) return { key, cost, edits: batch.edits };

  if (qty > 0 && item.batchTracked && !batch.id) throw new Problem('items.needsBatch');
  if (qty > 0 && !item.batchTracked && batch.id) throw new Problem('importing.batchOnSomeRows');
  const id = before?.id ?? openingStockId(item.id, godown.id, batch.id);
  const date = before?.date ?? shelves.today;
  const data = checked(openingStockSchema, { ...shelf, date, qty, cost });
  return {
    key,
    cost,
    edits: [...godown.edits, ...batch.edits, { table: 'openingStock', id, data }],
  };
}
