import { sql } from 'kysely';

import { type Books, listOf, readVersions } from '../books';

import type {
  DocumentKind,
  KhataEntry,
  MoneyPurpose,
  PaymentMode,
  Table,
  Version,
} from '../records';
import type { Labels } from '../text';

type EntryKind =
  | MoneyPurpose
  | 'opening'
  | 'paymentIn'
  | 'paymentOut'
  | 'goods'
  | 'moneyLent'
  | 'moneyBorrowed'
  | 'transfer'
  | 'expense'
  | 'gstPayment';

export type EntryTitle =
  | `common.kinds.${DocumentKind}`
  | `parties.entries.${EntryKind}`
  | `payroll.entries.${'given' | 'returned' | 'payslip' | 'payment'}`;
export type EntryKey = EntryTitle | `common.modes.${PaymentMode}`;

/** A record as a line of a khata or a cash book tells of it. */
export interface Entry {
  table: Table;
  id: string;
  title: EntryTitle;
  number?: string;
  mode?: PaymentMode;
  note?: string;
  /** The party, the category, or the two accounts of a transfer. */
  name?: string;
}

type Description = Pick<Entry, 'title' | 'mode' | 'note'> & { nameIds?: string[] };

function khataEntryTitle(entry: Pick<KhataEntry, 'direction' | 'accountId'>): EntryTitle {
  if (!entry.accountId) return 'parties.entries.goods';
  return entry.direction === 'gave' ? 'parties.entries.moneyLent' : 'parties.entries.moneyBorrowed';
}

function describe({ table, data }: Version): Description {
  switch (table) {
    case 'openingStock':
      return { title: 'parties.entries.opening', nameIds: [data.itemId] };
    case 'payment':
      return {
        title: data.direction === 'in' ? 'parties.entries.paymentIn' : 'parties.entries.paymentOut',
        mode: data.mode,
        note: data.note || data.reference,
        nameIds: [data.partyId],
      };
    case 'khataEntry':
      return { title: khataEntryTitle(data), note: data.note, nameIds: [data.partyId] };
    case 'transfer':
      return {
        title: 'parties.entries.transfer',
        note: data.note,
        nameIds: [data.fromAccountId, data.toAccountId],
      };
    case 'expense':
      return { title: 'parties.entries.expense', note: data.note, nameIds: [data.categoryId] };
    case 'moneyEntry':
      return { title: `parties.entries.${data.purpose}`, note: data.note };
    case 'gstPayment':
      return { title: 'parties.entries.gstPayment', note: data.note };
    case 'salaryAdvance':
      return {
        title: `payroll.entries.${data.direction}`,
        note: data.note,
        nameIds: [data.employeeId],
      };
    case 'payslip':
      return { title: 'payroll.entries.payslip', nameIds: [data.employeeId] };
    case 'salaryPayment':
      return { title: 'payroll.entries.payment', note: data.note, nameIds: [data.employeeId] };
    default:
      // A party and a money account are all else that posts.
      return { title: 'parties.entries.opening' };
  }
}

async function namesOf(books: Books, ids: string[]): Promise<Map<string, string>> {
  const rows = await books.db
    .selectFrom('records')
    .select(['id', sql<string>`json_extract(data, '$.name')`.as('name')])
    .where('id', 'in', listOf(ids))
    .execute();
  return new Map(rows.map((row) => [row.id, row.name]));
}

/** Read from their index, since a bill's own record holds all its lines. */
async function billEntries(books: Books, ids: readonly string[]): Promise<Entry[]> {
  const bills = await books.db
    .selectFrom('documents')
    .select(['id', 'kind', 'number', 'partyName as name'])
    .where('id', 'in', listOf(ids))
    .execute();
  return bills.map(({ kind, ...bill }) => ({
    ...bill,
    table: 'document',
    title: `common.kinds.${kind}`,
  }));
}

async function otherEntries(books: Books, ids: readonly string[]): Promise<Entry[]> {
  const versions = [...(await readVersions(books, ids)).values()];
  const entries = versions.map((version) => ({
    table: version.table,
    id: version.id,
    ...describe(version),
  }));
  const names = await namesOf(
    books,
    entries.flatMap((entry) => entry.nameIds ?? []),
  );
  return entries.map(({ nameIds, ...entry }) => ({
    ...entry,
    name: nameIds?.map((id) => names.get(id)).join(' → '),
  }));
}

/** Adds to each row what the record with its id was. */
export async function withEntries<Row extends { id: string }>(
  books: Books,
  rows: readonly Row[],
): Promise<(Row & Entry)[]> {
  const ids = rows.map((row) => row.id);
  const entries = new Map((await billEntries(books, ids)).map((entry) => [entry.id, entry]));
  const otherIds = ids.filter((id) => !entries.has(id));
  for (const entry of await otherEntries(books, otherIds)) entries.set(entry.id, entry);

  return rows.flatMap((row) => {
    const entry = entries.get(row.id);
    return entry ? { ...row, ...entry } : [];
  });
}

/** `Invoice INV-0042` */
export function entryHeading({ title, number }: Entry, t: Labels<EntryTitle>): string {
  return number ? `${t(title)} ${number}` : t(title);
}

/** How it was paid and what was noted, where it has either. */
export function entryRemarks({ mode, note }: Entry, t: Labels<EntryKey>): string[] {
  return [mode && t(`common.modes.${mode}`), note].flatMap((remark) => remark || []);
}
