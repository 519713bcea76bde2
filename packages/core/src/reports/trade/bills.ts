import { type RawBuilder, sql } from 'kysely';

import { daysBetween, formatDay, monthOf, type Period } from '../../dates';
import { sumOf } from '../../money';
import {
  type Chart,
  type Headline,
  ranking,
  registerRows,
  type ReportBody,
  type ReportRequest,
  summedTable,
} from '../report';
import { column, type ReportColumn, type ReportRow } from '../table';
import {
  BILL_SUMS,
  billsIn,
  type BillSums,
  type DayOfTrade,
  SIGN,
  type Trade,
  tradeByDay,
  withQuietDays,
} from './daily';
import { unbilledNote } from './unbilled';

import type { ReportLabels } from '../labels';

/** A longer period is charted month by month. */
const MOST_DAYS_CHARTED = 62;

export function netTradeLabel(t: ReportLabels, trade: Trade): string {
  return t(trade === 'sale' ? 'reports.lines.netSales' : 'reports.lines.netPurchases');
}

function headlineOf({ business, t }: ReportRequest, trade: Trade, sums: BillSums[]): Headline {
  const bills = t('reports.bills', { count: sumOf(sums, (sum) => sum.bills) });
  return {
    label: netTradeLabel(t, trade),
    amount: sumOf(sums, (sum) => sum.total),
    caption: business.scheme === 'regular' ? `${t('reports.lines.withGst')} · ${bills}` : bills,
  };
}

function chartOf(days: DayOfTrade[], period: Period): Chart | undefined {
  const daily = daysBetween(period.from, period.to) < MOST_DAYS_CHARTED;
  const amounts = new Map<string, number>();
  for (const { date, total } of daily ? withQuietDays(days, period) : days) {
    const label = formatDay(daily ? date.slice('YYYY-'.length) : monthOf(date));
    amounts.set(label, (amounts.get(label) ?? 0) + total);
  }
  if (days.length === 0 || amounts.size < 2) return undefined;
  return { kind: 'overTime', points: [...amounts].map(([label, amount]) => ({ label, amount })) };
}

function sumColumns(t: ReportLabels): ReportColumn[] {
  return [
    column(t('reports.columns.bills'), 'count', 'detail'),
    column(t('reports.columns.returned'), 'money', 'detail'),
    column(t('common.total'), 'money', 'figure'),
  ];
}

async function readBills(
  { books, t }: ReportRequest,
  sources: RawBuilder<number>,
): Promise<ReportRow[]> {
  const bills = await books.db
    .selectFrom('documents')
    .leftJoin('debts', 'debts.source', 'documents.source')
    .select(['documents.id', 'documents.date', 'kind', 'number', 'partyName', 'due'])
    .select(sql<number>`${SIGN} * grandTotal`.as('total'))
    .where('documents.source', 'in', sources)
    .orderBy('documents.date')
    .orderBy('documents.source')
    .execute();
  return bills.map(({ id, date, kind, number, partyName, due, total }) => ({
    cells: [
      date,
      number,
      t(`common.kinds.${kind}`),
      partyName || t('reports.lines.noParty'),
      total,
      due || null,
    ],
    link: { table: 'document', id },
  }));
}

export async function byBill(request: ReportRequest, trade: Trade): Promise<ReportBody> {
  const { books, period, t } = request;
  const days = await tradeByDay(books, trade, period);
  const headline = headlineOf(request, trade, days);
  const entries = sql`select source, date from documents where ${billsIn(trade, period)}`;
  return {
    headline,
    chart: chartOf(days, period),
    columns: [
      column(t('common.date'), 'date', 'detail'),
      column(t('reports.columns.number'), 'text', 'detail'),
      column(t('reports.columns.type'), 'text'),
      column(t('reports.columns.party'), 'text', 'title'),
      column(t('common.total'), 'money', 'figure'),
      column(t('reports.columns.due'), 'money', 'detail'),
    ],
    rows: await registerRows(books, entries, (sources) => readBills(request, sources)),
    totals: [null, null, null, t('common.total'), headline.amount],
    note: await unbilledNote(request, trade),
  };
}

export async function byDay(request: ReportRequest, trade: Trade): Promise<ReportBody> {
  const { books, period, t } = request;
  const days = await tradeByDay(books, trade, period);
  const report = trade === 'sale' ? 'salesByBill' : 'purchasesByBill';
  const rows = days.map(({ date, bills, returned, total }): ReportRow => ({
    cells: [date, bills, returned, total],
    link: { report, period: { from: date, to: date } },
  }));
  return {
    headline: headlineOf(request, trade, days),
    chart: chartOf(days, period),
    ...summedTable(t, [column(t('common.date'), 'date', 'title'), ...sumColumns(t)], rows),
    note: await unbilledNote(request, trade),
  };
}

export async function byParty(request: ReportRequest, trade: Trade): Promise<ReportBody> {
  const { books, period, t } = request;
  const { rows: parties } = await sql<BillSums & { id: string | null; name: string }>`
    select id, coalesce(name, ${t('reports.lines.noParty')}) as name, bills, returned, total
    from (select partyId, ${BILL_SUMS} from documents where ${billsIn(trade, period)} group by partyId)
    left join parties on id = partyId
    order by total desc, name`.execute(books.db);
  const rows = parties.map(({ id, name, bills, returned, total }): ReportRow => ({
    cells: [name, bills, returned, total],
    link: id ? { table: 'party', id } : undefined,
  }));
  return {
    headline: headlineOf(request, trade, parties),
    chart: ranking(parties.map(({ name, total }) => ({ label: name, amount: total }))),
    ...summedTable(
      t,
      [column(t('reports.columns.party'), 'text', 'title'), ...sumColumns(t)],
      rows,
    ),
    note: await unbilledNote(request, trade),
  };
}
