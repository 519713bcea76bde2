import { postedDocument } from './document-lines';
import { addingUp, Tally } from './totals';
import { monthOf } from '../../dates';
import { baseQuantity, DOCUMENT_RULES, lineValue } from '../../records';
import { insertRows } from '../bulk';

import type { Database, Tables } from '../tables';
import type { Write, Written } from './derivation';

type ItemTotal = Tables['itemTotals'];

const ADD_TO_TOTAL = addingUp<'itemTotals'>([
  'qtyIn',
  'qtyOut',
  'saleLines',
  'saleQty',
  'saleValue',
  'purchaseQty',
  'purchaseValue',
]);

function totalOf(
  tally: Tally<ItemTotal>,
  itemId: string,
  month: string,
  godownId = '',
  batchId = '',
): ItemTotal {
  return tally.at(itemId + month + godownId + batchId, {
    itemId,
    month,
    godownId,
    batchId,
    qtyIn: 0,
    qtyOut: 0,
    saleLines: 0,
    saleQty: 0,
    saleValue: 0,
    purchaseQty: 0,
    purchaseValue: 0,
  });
}

function countMoves(tally: Tally<ItemTotal>, { date, posting }: Written, sign: number): void {
  for (const { itemId, godownId, batchId, qty } of posting.moves ?? []) {
    const inMonth = totalOf(tally, itemId, monthOf(date));
    const onShelf = totalOf(tally, itemId, 'all', godownId, batchId ?? '');
    const way = qty > 0 ? 'qtyIn' : 'qtyOut';
    inMonth[way] += sign * Math.abs(qty);
    onShelf[way] += sign * Math.abs(qty);
  }
}

function countLines(tally: Tally<ItemTotal>, { date, version }: Written, sign: number): void {
  const document = postedDocument(version);
  if (!document) return;

  const { trade, isReturn } = DOCUMENT_RULES[document.kind];
  const net = isReturn ? -sign : sign;
  for (const line of document.lines) {
    const total = totalOf(tally, line.itemId ?? '', monthOf(date));
    if (trade === 'sale') {
      total.saleLines += net;
      total.saleQty += net * baseQuantity(line);
      total.saleValue += net * lineValue(document, line);
    } else {
      total.purchaseQty += net * baseQuantity(line);
      total.purchaseValue += net * lineValue(document, line);
    }
  }
}

export function deriveItemTotals(db: Database, { written, replaced }: Write): Promise<void> {
  const tally = new Tally<ItemTotal>();
  for (const count of [countMoves, countLines]) {
    for (const record of replaced) count(tally, record, -1);
    for (const record of written) count(tally, record, 1);
  }
  return insertRows(db, 'itemTotals', tally.rows(), ADD_TO_TOTAL);
}
