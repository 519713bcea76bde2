import { sql } from 'kysely';
import { z } from 'zod';

import { type Check, checkOf, type Finding } from './finding';
import {
  type Books,
  type Edit,
  findRecords,
  type Flag,
  inTransaction,
  saveRecords,
} from '../../books';
import { updateItem } from '../../items';
import { field } from '../../records';
import { UNDER_GST } from '../gst/figures';
import { LINE_HSN } from '../gst/supplies';
import { billsIn } from '../trade/daily';

import type { Period } from '../../dates';

export const hsnFormSchema = z.object({
  hsn: field.hsn.refine((hsn) => hsn !== '', 'common.notAnHsn'),
});

/**
 * One finding for each item with no code, and for each name that was billed without an item. It
 * cites one of its bills, and a GSTIN buyer's if there is one, since those must have a code.
 */
export async function checkHsn(books: Books, period: Period): Promise<Check> {
  // Beside max(), SQLite takes the other columns from the row that has the maximum.
  const { rows } = await sql<Finding & { needed: Flag }>`
    select iif(itemId is null, 'document', 'item') as "table", coalesce(itemId, id) as id, name, number,
      max(partyGstin <> '') as needed
    from documents cross join documentLines as lines using (source)
    where ${billsIn('sale', period)} and ${UNDER_GST} and ${LINE_HSN} = ''
    group by coalesce(itemId, name) order by needed desc, name`.execute(books.db);
  return { ...checkOf('missingHsn', rows), fix: 'hsn', blocks: rows.some((row) => row.needed) };
}

/** Lines of no item have nothing to fall back on, so the code is written on the period's bills. */
async function supplyToBills(
  books: Books,
  period: Period,
  name: string,
  hsn: string,
): Promise<void> {
  const { rows } = await sql<{ id: string }>`
    select distinct id from documents cross join documentLines using (source)
    where ${billsIn('sale', period)} and itemId is null and name = ${name} and hsn = ''`.execute(
    books.db,
  );
  const bills = await findRecords(
    books,
    'document',
    rows.map((row) => row.id),
  );

  const edits = [...bills.values()].map((bill): Edit => {
    const lines = bill.lines.map((line) =>
      line.itemId === null && line.name === name && line.hsn === '' ? { ...line, hsn } : line,
    );
    return { table: 'document', id: bill.id, data: { ...bill, lines } };
  });
  await saveRecords(books, edits);
}

/** Fixes a finding of `checkHsn` on all its bills at once. */
export function supplyHsn(
  books: Books,
  period: Period,
  finding: Finding,
  hsn: string,
): Promise<void> {
  return inTransaction(books, async (books) => {
    if (finding.table === 'item') await updateItem(books, finding.id, { hsn });
    else await supplyToBills(books, period, finding.name, hsn);
  });
}
