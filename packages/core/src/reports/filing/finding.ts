import { type RawBuilder, sql } from 'kysely';

import { type Day, formatDay, type Period } from '../../dates';
import { stockLabel } from '../../items';
import { formatRupees, type Paise, type Quantity } from '../../money';
import { claimedExpenses } from '../gst/purchases';
import { recordsIn } from '../records-in';

import type { Books } from '../../books';
import type { UnitKey } from '../../gst';
import type { Table } from '../../records';
import type { Labels } from '../../text';

/** More come into view as these are fixed. */
const FINDINGS_SHOWN = 10;

export type CheckKind =
  | 'late'
  | 'missingHsn'
  | 'ownGstin'
  | 'unconfirmed'
  | 'unsent'
  | 'changedGstin'
  | 'creditWithoutGstin'
  | 'staleReturn'
  | 'repeatedBill'
  | 'negativeStock'
  | 'unbilledGoods'
  | 'unbilledPurchases'
  | 'writeOff';

/** A record that needs a look, and is opened to fix it. */
export interface Finding {
  table: Table;
  id: string;
  name: string;
  number?: string;
  date?: Day;
  amount?: Paise;
  qty?: Quantity;
  unit?: string;
}

export interface Check {
  kind: CheckKind;
  /** The portal would refuse the return, or it would be wrong, so it is not exported. */
  blocks: boolean;
  /** Each finding opens its record, takes an HSN code, or is put right by syncing. */
  fix: 'open' | 'hsn' | 'sync';
  count: number;
  /** The first few. */
  findings: Finding[];
}

export function checkOf(kind: CheckKind, findings: Finding[]): Check {
  return {
    kind,
    blocks: false,
    fix: 'open',
    count: findings.length,
    findings: findings.slice(0, FINDINGS_SHOWN),
  };
}

export async function findBills(books: Books, where: RawBuilder<unknown>): Promise<Finding[]> {
  const { rows } = await sql<Finding>`
    select 'document' as "table", id, partyName as name, number, date, grandTotal as amount
    from documents where ${where} order by date, source`.execute(books.db);
  return rows;
}

/** Among the period's expenses whose GST is claimed. */
export async function findExpenses(
  books: Books,
  period: Period,
  where: RawBuilder<unknown>,
): Promise<Finding[]> {
  const { rows } = await sql<Finding>`
    select 'expense' as "table", id, name, date, total as amount
    from (${claimedExpenses(sql`${recordsIn('expense', period)} and ${where}`)}) order by date`.execute(
    books.db,
  );
  return rows;
}

/** Its name first, then whichever of its number, date, amount and quantity it has. */
export function findingTexts(t: Labels<UnitKey>, finding: Finding): string[] {
  const { name, number, date, amount, qty, unit = '' } = finding;
  return [
    name,
    number,
    date && formatDay(date),
    amount !== undefined && formatRupees(amount),
    qty !== undefined && stockLabel(t, { unit }, qty),
  ].flatMap((text) => text || []);
}
