import { type RawBuilder, sql } from 'kysely';

import { sumFigures, taxCells, taxColumns, type TaxFigures, taxSums, UNDER_GST } from './figures';
import { claimedExpenses } from './purchases';
import { stateLabel } from '../../gst';
import { type Paise, sumOf } from '../../money';
import { type DocumentKind, taxOf } from '../../records';
import { recordsIn } from '../records-in';
import { registerRows, type ReportBody, type ReportRequest } from '../report';
import { type Cell, column, type ReportColumn, type ReportRow } from '../table';
import { billsIn, SIGN } from '../trade/daily';

import type { Books, Flag } from '../../books';
import type { Day } from '../../dates';
import type { ReportLabels } from '../labels';

type Amounts = TaxFigures & { total: Paise };

/** A return's figures are negative. */
interface Entry extends Amounts {
  id: string;
  date: Day;
  /** Null for an expense. */
  kind: DocumentKind | null;
  number: string;
  name: string;
  gstin: string;
  placeOfSupply: string;
  supplierNumber: string | null;
  claimsCredit: Flag;
}

function documentEntries(where: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`
    select source, id, date, kind, number, partyName as name, partyGstin as gstin, placeOfSupply,
      supplierNumber, claimsCredit, ${SIGN} * taxableTotal as taxable, ${SIGN} * igst as igst,
      ${SIGN} * cgst as cgst, ${SIGN} * sgst as sgst, ${SIGN} * grandTotal as total
    from documents where ${where}`;
}

function purchaseEntries(
  bills: RawBuilder<unknown>,
  expenses: RawBuilder<unknown>,
): RawBuilder<unknown> {
  return sql`
    ${documentEntries(bills)}
    union all
    select source, id, date, null, '', name, gstin, '', supplierNumber, 1, taxable, igst, cgst, sgst, total
    from (${claimedExpenses(expenses)})`;
}

function creditClaimed(entry: TaxFigures & Pick<Entry, 'claimsCredit'>): Paise {
  return entry.claimsCredit ? taxOf(entry) : 0;
}

async function sumEntries(
  books: Books,
  entries: RawBuilder<unknown>,
): Promise<Amounts & { claimed: Paise }> {
  const { rows } = await sql<Amounts & Pick<Entry, 'claimsCredit'>>`
    select claimsCredit, sum(total) as total, ${taxSums(sql`1`)}
    from (${entries}) as lines group by claimsCredit`.execute(books.db);
  return {
    ...sumFigures(rows),
    total: sumOf(rows, (row) => row.total),
    claimed: sumOf(rows, creditClaimed),
  };
}

function billColumns(t: ReportLabels): ReportColumn[] {
  return [
    column(t('common.date'), 'date', 'detail'),
    column(t('reports.columns.number'), 'text', 'detail'),
    column(t('reports.columns.type'), 'text'),
    column(t('reports.columns.party'), 'text', 'title'),
    column(t('common.gstin'), 'text'),
  ];
}

function entryRow(
  t: ReportLabels,
  { id, date, number, kind, name, gstin }: Entry,
  rest: Cell[],
): ReportRow {
  const type = kind ? t(`common.kinds.${kind}`) : t('parties.entries.expense');
  return {
    cells: [date, number, type, name || t('reports.lines.noParty'), gstin, ...rest],
    link: { table: kind ? 'document' : 'expense', id },
  };
}

export async function salesRegister({
  books,
  business,
  period,
  t,
}: ReportRequest): Promise<ReportBody> {
  const entries = documentEntries(sql`${billsIn('sale', period)} and ${UNDER_GST}`);
  const sums = await sumEntries(books, entries);

  async function read(sources: RawBuilder<number>): Promise<ReportRow[]> {
    const { rows } = await sql<Entry>`
      ${documentEntries(sql`source in ${sources}`)} order by date, source`.execute(books.db);
    return rows.map((sale) =>
      entryRow(t, sale, [stateLabel(t, sale.placeOfSupply), ...taxCells(sale), sale.total]),
    );
  }

  return {
    headline: { label: t('reports.lines.taxOnSales'), amount: taxOf(sums) },
    columns: [
      ...billColumns(t),
      column(t('reports.columns.placeOfSupply'), 'text'),
      ...taxColumns({ business, t }),
      column(t('common.total'), 'money'),
    ],
    rows: await registerRows(books, entries, read),
    totals: [null, null, null, t('common.total'), null, null, ...taxCells(sums), sums.total],
  };
}

export async function purchaseRegister({
  books,
  business,
  period,
  t,
}: ReportRequest): Promise<ReportBody> {
  const entries = purchaseEntries(billsIn('purchase', period), recordsIn('expense', period));
  const sums = await sumEntries(books, entries);

  async function read(sources: RawBuilder<number>): Promise<ReportRow[]> {
    const { rows } = await sql<Entry & { supplierDate: Day | null }>`
      select *, (select data ->> '$.supplierBill.date' from records where key = source) as supplierDate
      from (${purchaseEntries(sql`source in ${sources}`, sql`key in ${sources}`)})
      order by date, source`.execute(books.db);
    return rows.map((purchase) => {
      const { supplierNumber, supplierDate, total } = purchase;
      const amounts = [...taxCells(purchase), total, creditClaimed(purchase)];
      return entryRow(t, purchase, [supplierNumber, supplierDate, ...amounts]);
    });
  }

  return {
    headline: { label: t('reports.columns.claimed'), amount: sums.claimed },
    columns: [
      ...billColumns(t),
      column(t('reports.columns.supplierNumber'), 'text'),
      column(t('reports.columns.supplierDate'), 'date'),
      ...taxColumns({ business, t }),
      column(t('common.total'), 'money'),
      column(t('reports.columns.claimed'), 'money'),
    ],
    rows: await registerRows(books, entries, read),
    totals: [
      null,
      null,
      null,
      t('common.total'),
      null,
      null,
      null,
      ...taxCells(sums),
      sums.total,
      sums.claimed,
    ],
  };
}
