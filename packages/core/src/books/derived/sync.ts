import { financialYearOf } from '../../dates';
import { baseQuantity, stageOf, STAGES } from '../../records';
import { insertRows } from '../bulk';
import { type Derivation, takeOut, type Write, type Written } from './derivation';
import { raiseSequences } from './documents';

import type { Database, Tables } from '../tables';

/** Runs after the documents' derivations, which have taken out the earlier conversions. */
async function deriveOutlines(db: Database, { written }: Write): Promise<void> {
  const outlines = written.flatMap(({ source, version }) =>
    version.table === 'outline' ? { source, id: version.id, ...version.data } : [],
  );
  const conversions = outlines.flatMap(({ source, id, sourceId }) =>
    sourceId ? { source, fromId: sourceId, toId: id } : [],
  );
  const sequences = outlines.flatMap(({ date, number }) =>
    number ? { kind: number.kind, year: financialYearOf(date), highest: number.sequence } : [],
  );
  await insertRows(db, 'conversions', conversions);
  await raiseSequences(db, sequences);
}

function returnedLineRows({ source, version }: Written): Tables['returnedLines'][] {
  if (version.table !== 'document' || stageOf(version) !== STAGES.issued) return [];
  const billId = version.data.original?.id;
  if (!billId) return [];

  return version.data.lines.flatMap((line) => {
    if (line.originalKey === undefined) return [];
    return { source, key: line.key, billId, billKey: line.originalKey, qty: baseQuantity(line) };
  });
}

async function deriveReturnedLines(db: Database, { written, replaced }: Write): Promise<void> {
  await takeOut(db, 'returnedLines', replaced);
  await insertRows(db, 'returnedLines', written.flatMap(returnedLineRows));
}

export const SYNC_DERIVATIONS: Derivation[] = [deriveOutlines, deriveReturnedLines];
