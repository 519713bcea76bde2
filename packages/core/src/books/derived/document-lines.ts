import {
  baseQuantity,
  type Document,
  DOCUMENT_RULES,
  lineValue,
  stageOf,
  STAGES,
  type Version,
} from '../../records';
import { insertRows } from '../bulk';
import { takeOut, type Write, type Written } from './derivation';

import type { Database, Tables } from '../tables';

type LineRow = Tables['documentLines'];

/** The document of a version, if it is a bill or a return that stands in the books. */
export function postedDocument(version: Version): Document | null {
  if (version.table !== 'document' || stageOf(version) !== STAGES.issued) return null;
  return DOCUMENT_RULES[version.data.kind].posts ? version.data : null;
}

function lineRows({ source, version }: Written): LineRow[] {
  const document = postedDocument(version);
  if (!document) return [];

  return document.lines.map((line) => ({
    source,
    key: line.key,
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
): Promise<void> {
  await takeOut(db, 'documentLines', replaced);
  await insertRows(db, 'documentLines', written.flatMap(lineRows));
}
