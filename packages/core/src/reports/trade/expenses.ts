import { type RawBuilder, sql } from 'kysely';

import { HUNDRED_PERCENT, type Paise, shareOf, sumOf } from '../../money';
import { ledgerLines } from '../accounts/ledger';
import { recordsIn } from '../records-in';
import { ranking, registerRows, type ReportBody, type ReportRequest, summedTable } from '../report';
import { column, type ReportRow } from '../table';

import type { Books } from '../../books';
import type { Day } from '../../dates';

/** The same expenses as in Profit and Loss, so salaries count and claimed GST does not. */
export async function expensesByCategory(request: ReportRequest): Promise<ReportBody> {
  const { period, t } = request;
  const lines = (await ledgerLines(request, period))
    .filter((line) => line.group === 'expense')
    .sort((a, b) => b.balance - a.balance);
  const total = sumOf(lines, (line) => line.balance);
  const columns = [
    column(t('reports.columns.category'), 'text', 'title'),
    column(t('reports.columns.share'), 'percent', 'detail'),
    column(t('common.amount'), 'money', 'figure'),
  ];
  const rows = lines.map(({ name, balance, link }) => ({
    cells: [name, total > 0 ? shareOf(HUNDRED_PERCENT, balance, total) : null, balance],
    link,
  }));
  return {
    headline: { label: t('reports.accounts.expense'), amount: total },
    chart: ranking(lines.map(({ name, balance }) => ({ label: name, amount: balance }))),
    ...summedTable(t, columns, rows),
  };
}

interface ExpenseEntry {
  id: string;
  date: Day;
  category: string | null;
  note: string;
  cost: Paise;
}

async function readExpenses(books: Books, sources: RawBuilder<number>): Promise<ReportRow[]> {
  const { rows } = await sql<ExpenseEntry>`
    select expense.id, expense.date, category.data ->> 'name' as category,
      expense.data ->> 'note' as note, debit as cost
    from ledgerEntries
    cross join records as expense on expense.key = source
    left join records as category on category.id = holderId
    where source in ${sources} and account = 'expense'
    order by expense.date, source`.execute(books.db);
  return rows.map(({ id, date, category, note, cost }) => ({
    cells: [date, category, note, cost],
    link: { table: 'expense', id },
  }));
}

export async function expenseEntries(request: ReportRequest): Promise<ReportBody> {
  const { books, period, t } = request;
  const lines = (await ledgerLines(request, period)).filter((line) => line.account === 'expense');
  const total = sumOf(lines, (line) => line.balance);
  const entries = sql`select key as source, date from records where ${recordsIn('expense', period)}`;
  return {
    headline: { label: t('reports.accounts.expense'), amount: total },
    columns: [
      column(t('common.date'), 'date', 'detail'),
      column(t('reports.columns.category'), 'text', 'title'),
      column(t('common.note'), 'text', 'detail'),
      column(t('common.amount'), 'money', 'figure'),
    ],
    rows: await registerRows(books, entries, (sources) => readExpenses(books, sources)),
    totals: [null, t('common.total'), null, total],
  };
}
