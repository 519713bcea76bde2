import { addToTotals, Tally } from './totals';
import { type Day, monthOf } from '../../dates';
import { DOCUMENT_RULES } from '../../records';

import type { Database, Tables } from '../tables';
import type { RowChanges } from './derivation';

type ItemMonth = Tables['itemMonths'];

const SUMS: (keyof ItemMonth)[] = [
  'qtyIn',
  'qtyOut',
  'saleLines',
  'saleQty',
  'saleValue',
  'purchaseQty',
  'purchaseValue',
];

function totalOf(tally: Tally<ItemMonth>, itemId: string, date: Day): ItemMonth {
  const month = monthOf(date);
  return tally.at(month + itemId, {
    itemId,
    month,
    qtyIn: 0,
    qtyOut: 0,
    saleLines: 0,
    saleQty: 0,
    saleValue: 0,
    purchaseQty: 0,
    purchaseValue: 0,
  });
}

function countMove(tally: Tally<ItemMonth>, move: Tables['stockMoves'], sign: number): void {
  const total = totalOf(tally, move.itemId, move.date);
  if (move.qty > 0) total.qtyIn += sign * move.qty;
  else total.qtyOut -= sign * move.qty;
}

function countLine(tally: Tally<ItemMonth>, line: Tables['documentLines'], sign: number): void {
  const { trade, isReturn } = DOCUMENT_RULES[line.kind];
  const net = isReturn ? -sign : sign;
  const total = totalOf(tally, line.itemId ?? '', line.date);
  if (trade === 'sale') {
    total.saleLines += net;
    total.saleQty += net * line.baseQty;
    total.saleValue += net * line.value;
  } else {
    total.purchaseQty += net * line.baseQty;
    total.purchaseValue += net * line.value;
  }
}

/** Moves and lines share a row, so that a bill changes one page of this table for each item. */
export function countItemMonths(
  db: Database,
  moves: RowChanges<'stockMoves'>,
  lines: RowChanges<'documentLines'>,
): Promise<void> {
  const tally = new Tally<ItemMonth>();
  for (const move of moves.removed) countMove(tally, move, -1);
  for (const move of moves.added) countMove(tally, move, 1);
  for (const line of lines.removed) countLine(tally, line, -1);
  for (const line of lines.added) countLine(tally, line, 1);
  return addToTotals(db, 'itemMonths', SUMS, tally.rows());
}
