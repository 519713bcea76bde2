import {
  type Books,
  deleteRecord,
  findRecord,
  getRecord,
  inTransaction,
  listRecords,
  readVersions,
  type Saved,
  saveRecord,
} from '../books';
import { Problem } from '../problems';
import { type Item, postingOf, type StockAdjustment, type Table, type Version } from '../records';

import type { Day } from '../dates';
import type { Paise, Quantity } from '../money';

const ENTRY_TABLES: Table[] = ['openingStock', 'stockAdjustment', 'stockTransfer', 'manufacture'];

export interface StockEntryLine {
  item: Saved<Item>;
  /** Null in a shop that has only ever had one godown. */
  godown: string | null;
  batch: string | null;
  /** Negative when goods left. */
  qty: Quantity;
}

/** Opening stock, a count, a write-off, a transfer or a manufacture, in words. */
export interface StockEntry {
  table: Table;
  id: string;
  date: Day;
  reason: StockAdjustment['reason'] | null;
  note: string;
  /** Of the goods that it brought in, if any. */
  cost: Paise | null;
  lines: StockEntryLine[];
}

type EntryVersion = Version<'openingStock' | 'stockAdjustment' | 'stockTransfer' | 'manufacture'>;

function isEntry(version: Version): version is EntryVersion {
  return ENTRY_TABLES.includes(version.table) && !version.deleted;
}

async function entryVersion(books: Books, id: string): Promise<EntryVersion> {
  const version = (await readVersions(books, [id])).get(id);
  if (!version || !isEntry(version)) throw new Problem('common.notFound');
  return version;
}

export async function getStockEntry(books: Books, id: string): Promise<StockEntry> {
  const version = await entryVersion(books, id);
  const { moves = [], lots = [] } = postingOf(version);
  const godowns = await listRecords(books, 'godown');
  const named = godowns.length > 1 ? godowns : [];

  const lines: StockEntryLine[] = [];
  for (const { itemId, godownId, batchId, qty } of moves) {
    const batch = batchId ? await findRecord(books, 'batch', batchId) : null;
    lines.push({
      item: await getRecord(books, 'item', itemId),
      godown: named.find((godown) => godown.id === godownId)?.name ?? null,
      batch: batch?.code ?? null,
      qty,
    });
  }

  const { table, data } = version;
  const reason = 'reason' in data ? data.reason : null;
  const note = 'note' in data ? data.note : '';
  return { table, id, date: data.date, reason, note, cost: lots[0]?.cost ?? null, lines };
}

/** Takes an entry back. Opening stock is only emptied, since its shelf may need its id again. */
export function undoStockEntry(books: Books, id: string): Promise<void> {
  return inTransaction(books, async (books) => {
    const { table, data } = await entryVersion(books, id);
    if (table === 'openingStock') await saveRecord(books, table, { ...data, qty: 0, cost: 0 }, id);
    else await deleteRecord(books, id);
  });
}
