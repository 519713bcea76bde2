import { barcodeKey } from '../../records';
import { nameSpellings } from '../../text';
import { insertRows, runSql } from '../bulk';
import { type Database, flag, type Tables } from '../tables';
import { type Derivation, type RowChanges, takeOut, type Write } from './derivation';
import { deriveDocumentLines } from './document-lines';
import { countItemMonths } from './item-months';
import { addToTotals, Tally } from './totals';

import type { Day } from '../../dates';

async function deriveItems(db: Database, { written, replaced }: Write): Promise<void> {
  const rows = written.flatMap(({ source, version }) => {
    if (version.table !== 'item') return [];
    const item = version.data;
    return {
      source,
      id: version.id,
      name: item.name,
      searchKey: nameSpellings(item.name),
      barcodeKey: barcodeKey(item.barcode),
      category: item.category,
      hsn: item.hsn,
      unit: item.unit,
      reorderLevel: item.reorderLevel,
      stocked: flag(item.stocked),
      batchTracked: flag(item.batchTracked),
      archived: flag(item.archived),
    };
  });
  await takeOut(db, 'items', replaced);
  await insertRows(db, 'items', rows);
}

async function deriveBatches(db: Database, { written, replaced }: Write): Promise<void> {
  const rows = written.flatMap(({ source, version }) =>
    version.table === 'batch' ? { source, id: version.id, ...version.data } : [],
  );
  await takeOut(db, 'batches', replaced);
  await insertRows(db, 'batches', rows);
}

function countShelves(db: Database, { removed, added }: RowChanges<'stockMoves'>): Promise<void> {
  const undone = removed.map((move) => ({ ...move, qty: -move.qty }));
  const tally = new Tally<Tables['stockLevels']>();
  for (const { itemId, godownId, batchId, qty } of [...undone, ...added]) {
    tally.at(itemId + godownId + batchId, { itemId, godownId, batchId, qty: 0 }).qty += qty;
  }
  return addToTotals(db, 'stockLevels', ['qty'], tally.rows());
}

/** A move, a lot or a return changes what the stock is worth from its own day on. */
async function forgetClosingStocks(db: Database, changed: { date: Day }[]): Promise<void> {
  if (changed.length === 0) return;
  const { date } = changed.reduce((earliest, row) => (row.date < earliest.date ? row : earliest));
  await runSql(db, 'delete from closingStocks where date >= ?', [date]);
}

async function deriveMoves(
  db: Database,
  { written, replaced }: Write,
): Promise<RowChanges<'stockMoves'>> {
  const added = written.flatMap(({ source, date, posting }) =>
    (posting.moves ?? []).map(({ itemId, godownId, batchId, qty }, position) => ({
      source,
      position,
      date,
      itemId,
      godownId,
      batchId: batchId ?? '',
      qty,
    })),
  );
  const removed = await takeOut(db, 'stockMoves', replaced);
  await insertRows(db, 'stockMoves', added);
  return { removed, added };
}

async function deriveGoods(db: Database, write: Write): Promise<void> {
  const lines = await deriveDocumentLines(db, write);
  const moves = await deriveMoves(db, write);
  await countShelves(db, moves);
  await countItemMonths(db, moves, lines);
  await forgetClosingStocks(db, [...moves.removed, ...moves.added]);
}

async function deriveLots(db: Database, { written, replaced }: Write): Promise<void> {
  const lots = written.flatMap(({ source, date, version, posting }) =>
    (posting.lots ?? []).map((lot) => ({ source, date, recordId: version.id, ...lot })),
  );
  const returns = written.flatMap(({ source, date, posting }) =>
    (posting.lotReturns ?? []).map((lotReturn, position) => ({
      source,
      position,
      date,
      ...lotReturn,
    })),
  );
  const oldLots = await takeOut(db, 'lots', replaced);
  await insertRows(db, 'lots', lots);
  const oldReturns = await takeOut(db, 'lotReturns', replaced);
  await insertRows(db, 'lotReturns', returns);
  await forgetClosingStocks(db, [...oldLots, ...lots, ...oldReturns, ...returns]);
}

export const STOCK_DERIVATIONS: Derivation[] = [
  deriveItems,
  deriveBatches,
  deriveGoods,
  deriveLots,
];
