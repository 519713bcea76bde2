import { barcodeKey } from '../../records';
import { nameSpellings } from '../../text';
import { insertRows } from '../bulk';
import { runSql } from '../driver';
import { type Database, flag, type Tables } from '../tables';
import { type Derivation, takeOut, type Write, type Written } from './derivation';
import { deriveItemTotals } from './item-totals';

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

/** A move, a lot or a return changes what the stock is worth from its own day on. */
async function forgetClosingStocks(db: Database, changed: { date: Day }[]): Promise<void> {
  if (changed.length === 0) return;
  const { date } = changed.reduce((earliest, row) => (row.date < earliest.date ? row : earliest));
  await runSql(db, 'delete from closingStocks where date >= ?', [date]);
}

function moveRows({ source, date, posting: { moves = [] } }: Written): Tables['stockMoves'][] {
  return moves.map(({ itemId, qty }, position) => ({ itemId, date, source, position, qty }));
}

/** Moves are kept by item, so those of a record are found from what it had posted. */
async function removeMoves(db: Database, moves: Tables['stockMoves'][]): Promise<void> {
  if (moves.length === 0) return;
  await runSql(
    db,
    `delete from stockMoves where (itemId, date, source) in (
       select value ->> 'itemId', value ->> 'date', value ->> 'source' from json_each(?)
     )`,
    [JSON.stringify(moves)],
  );
}

async function deriveMoves(db: Database, { written, replaced }: Write): Promise<void> {
  const removed = replaced.flatMap(moveRows);
  const added = written.flatMap(moveRows);
  await removeMoves(db, removed);
  await insertRows(db, 'stockMoves', added);
  await forgetClosingStocks(db, [...removed, ...added]);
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
  deriveMoves,
  deriveItemTotals,
  deriveLots,
];
