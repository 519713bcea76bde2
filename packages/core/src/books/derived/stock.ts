import { monthOf } from '../../dates';
import { barcodeKey } from '../../records';
import { nameSpellings } from '../../text';
import { insertRows } from '../bulk';
import { type Database, flag, type Tables } from '../tables';
import { type Derivation, takeOut, type Write } from './derivation';
import { addToTotals } from './totals';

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

/** `sign` is 1 for moves that were added and -1 for moves that were removed. */
async function countMoves(
  db: Database,
  moves: Tables['stockMoves'][],
  sign: 1 | -1,
): Promise<void> {
  const byShelf = moves.map(({ itemId, godownId, batchId, qty }) => ({
    itemId,
    godownId,
    batchId,
    qty: sign * qty,
  }));
  const byMonth = moves.map(({ itemId, date, qty }) => ({
    itemId,
    month: monthOf(date),
    qtyIn: sign * Math.max(qty, 0),
    qtyOut: sign * Math.max(-qty, 0),
  }));
  await addToTotals(db, 'stockLevels', ['qty'], byShelf);
  await addToTotals(db, 'stockMonths', ['qtyIn', 'qtyOut'], byMonth);
}

async function deriveMoves(db: Database, { written, replaced }: Write): Promise<void> {
  const moves = written.flatMap(({ source, date, posting }) =>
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
  await countMoves(db, await takeOut(db, 'stockMoves', replaced), -1);
  await insertRows(db, 'stockMoves', moves);
  await countMoves(db, moves, 1);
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
  await takeOut(db, 'lots', replaced);
  await insertRows(db, 'lots', lots);
  await takeOut(db, 'lotReturns', replaced);
  await insertRows(db, 'lotReturns', returns);
}

export const STOCK_DERIVATIONS: Derivation[] = [
  deriveItems,
  deriveBatches,
  deriveMoves,
  deriveLots,
];
