import { type RawBuilder, sql } from 'kysely';

import { holderNames } from './ledger';
import { accountTotals } from '../../books';
import { formatRupees, type Paise, sumOf } from '../../money';
import { entryRemarks, withEntries } from '../../parties';
import { RECORD_RULES } from '../../records';
import { registerRows, type ReportBody, type ReportRequest } from '../report';
import { column, type ReportRow } from '../table';

import type { Day } from '../../dates';

interface Voucher {
  id: string;
  date: Day;
  amount: Paise;
  moneyIn: Paise | null;
  moneyOut: Paise | null;
  /** Separated by commas. */
  accountIds: string | null;
}

async function readVouchers(
  { books, t }: ReportRequest,
  sources: RawBuilder<number>,
): Promise<ReportRow[]> {
  const { rows } = await sql<Voucher & { ownName: string | null }>`
    select records.id, records.date, coalesce(grandTotal, sum(debit)) as amount,
      iif("table" = 'document', null, data ->> 'name') as ownName,
      nullif(sum(debit) filter (where account = 'money'), 0) as moneyIn,
      nullif(sum(credit) filter (where account = 'money'), 0) as moneyOut,
      group_concat(distinct holderId) filter (where account = 'money') as accountIds
    from records cross join ledgerEntries on ledgerEntries.source = key
    left join documents on documents.source = key
    where key in ${sources}
    group by key order by records.date, key`.execute(books.db);
  const names = await holderNames(books);

  return (await withEntries(books, rows)).map((voucher) => ({
    cells: [
      voucher.date,
      voucher.name || voucher.ownName || t(voucher.title),
      t(voucher.title),
      voucher.number ?? null,
      voucher.amount,
      voucher.accountIds
        ?.split(',')
        .map((id) => names.get(id))
        .join(', ') ?? null,
      voucher.moneyIn,
      voucher.moneyOut,
      entryRemarks(voucher, t).join(', '),
    ],
    link: { table: voucher.table, id: voucher.id },
  }));
}

/** One row for each record that posts to the ledger. */
export async function dayBook(request: ReportRequest): Promise<ReportBody> {
  const { books, period, t } = request;
  const money = (await accountTotals(books, period)).filter((total) => total.account === 'money');
  const moneyIn = sumOf(money, (total) => total.debit);
  const moneyOut = sumOf(money, (total) => total.credit);
  // Naming every table lets SQLite use the index, which starts with the table.
  const entries = sql`
    select key as source, date from records
    where "table" in (${sql.join(Object.keys(RECORD_RULES))}) and deleted = 0
      and date between ${period.from} and ${period.to}
      and exists (select 1 from ledgerEntries where ledgerEntries.source = key)`;

  return {
    headline: {
      label: t('reports.columns.moneyIn'),
      amount: moneyIn,
      caption: t('reports.lines.wentOut', { amount: formatRupees(moneyOut) }),
    },
    columns: [
      column(t('common.date'), 'date', 'detail'),
      column(t('reports.columns.particulars'), 'text', 'title'),
      column(t('reports.columns.type'), 'text', 'detail'),
      column(t('reports.columns.number'), 'text', 'detail'),
      column(t('common.amount'), 'money', 'figure'),
      column(t('common.account'), 'text'),
      column(t('reports.columns.moneyIn'), 'money', 'detail'),
      column(t('reports.columns.moneyOut'), 'money', 'detail'),
      column(t('common.note'), 'text'),
    ],
    rows: await registerRows(books, entries, (sources) => readVouchers(request, sources)),
    totals: [null, t('common.total'), null, null, null, null, moneyIn, moneyOut],
  };
}
