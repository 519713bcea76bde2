import { baseQuantity, DOCUMENT_RULES, lineValue, stageOf, STAGES } from '../../records';
import { insertRows } from '../bulk';
import { type RowChanges, takeOut, type Write, type Written } from './derivation';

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

export async function deriveDocumentLines(
  db: Database,
  { written, replaced }: Write,
): Promise<RowChanges<'documentLines'>> {
  const removed = await takeOut(db, 'documentLines', replaced);
  const added = written.flatMap(lineRows);
  await insertRows(db, 'documentLines', added);
  return { removed, added };
}
