import { monthOf } from '../../dates';
import { baseQuantity, DOCUMENT_RULES, lineValue, stageOf, STAGES } from '../../records';
import { insertRows } from '../bulk';
import { takeOut, type Write, type Written } from './derivation';
import { addToTotals } from './totals';

import type { Database, Tables } from '../tables';

type LineRow = Tables['documentLines'];

function lineRows({ source, version }: Written): LineRow[] {
  if (version.table !== 'document' || stageOf(version) !== STAGES.issued) return [];
  const document = version.data;
  if (!DOCUMENT_RULES[document.kind].posts) return [];

  return document.lines.map((line) => ({
    source,
    key: line.key,
    kind: document.kind,
    date: document.date,
    itemId: line.itemId,
    name: line.name,
    hsn: line.hsn,
    unit: line.unit,
    qty: line.qty,
    baseQty: baseQuantity(line),
    gstRate: line.gstRate,
    treatment: line.treatment,
    taxable: line.taxable,
    cgst: line.cgst,
    sgst: line.sgst,
    igst: line.igst,
    value: lineValue(document, line),
  }));
}

/** `sign` is 1 for a line that was added and -1 for one that was removed. */
function monthTotal(line: LineRow, sign: 1 | -1): Tables['tradeMonths'] {
  const { trade, isReturn } = DOCUMENT_RULES[line.kind];
  const net = isReturn ? -sign : sign;
  return {
    trade,
    month: monthOf(line.date),
    itemId: line.itemId ?? '',
    lines: net,
    qty: net * line.baseQty,
    value: net * line.value,
  };
}

export async function deriveDocumentLines(
  db: Database,
  { written, replaced }: Write,
): Promise<void> {
  const removed = await takeOut(db, 'documentLines', replaced);
  const added = written.flatMap(lineRows);
  await insertRows(db, 'documentLines', added);

  const totals = [
    ...added.map((line) => monthTotal(line, 1)),
    ...removed.map((line) => monthTotal(line, -1)),
  ];
  await addToTotals(db, 'tradeMonths', ['lines', 'qty', 'value'], totals);
}
