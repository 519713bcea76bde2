import { sql } from 'kysely';

import { type Check, checkOf, findBills } from './finding';
import { checkHsn } from './hsn';
import { Problem } from '../../problems';
import { DOCUMENT_KINDS, DOCUMENT_RULES } from '../../records';
import { SHOP_GSTIN } from '../gst/figures';
import { HOLDS_ITS_NUMBER } from '../gstr1/number-runs';
import { billsIn } from '../trade/daily';

import type { Books } from '../../books';
import type { Period } from '../../dates';

export const POSTING_KINDS = DOCUMENT_KINDS.filter((kind) => DOCUMENT_RULES[kind].posts);

/** A provisional number may yet change, and the return must match the buyer's final copy. */
export async function checkNumbers(books: Books, { from, to }: Period): Promise<Check> {
  const bills = await findBills(
    books,
    sql`kind in (${sql.join([...POSTING_KINDS, 'challan'])}) and date between ${from} and ${to}
      and not confirmed and state <> 'draft' and ${HOLDS_ITS_NUMBER}`,
  );
  return { ...checkOf('unconfirmed', bills), fix: 'sync', blocks: true };
}

/** A malformed GSTIN is never saved, so this is the one bad GSTIN that a bill can hold. */
async function checkOwnGstin(books: Books, period: Period): Promise<Check> {
  const bills = await findBills(
    books,
    sql`${billsIn('sale', period)} and partyGstin <> '' and partyGstin = ${SHOP_GSTIN}`,
  );
  return { ...checkOf('ownGstin', bills), blocks: true };
}

/** The checks that can stop a GSTR-1 from being exported. */
export const BLOCKING_CHECKS = [checkHsn, checkOwnGstin, checkNumbers];

/** Throws a Problem that names the check's first finding, if it blocks. */
export function refuseIfBlocked({ kind, blocks, findings: [first] }: Check): void {
  if (blocks && first)
    throw new Problem(`reports.${kind}`, { name: first.name, number: first.number ?? '' });
}
