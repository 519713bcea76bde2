import { sql } from 'kysely';

import { inChartOrder, type Line, lineOf, linesFrom, partyBalancesOn } from './ledger';
import { isTrading, openingStockOf, profitOf } from './trading';
import { accountTotals, closingStockOn } from '../../books';
import { type Day, financialYearOf, financialYearPeriod, type Period, plusDays } from '../../dates';
import { formatMoney, type Paise, sumOf } from '../../money';
import { type ReportBody, type ReportRequest, summedTable } from '../report';
import { column } from '../table';

export function yearUpTo(day: Day): Period {
  return { from: financialYearPeriod(financialYearOf(day)).from, to: day };
}

/** One party's advance is never netted against another's debt. */
async function partyLines({ books, period, t }: ReportRequest): Promise<Line[]> {
  const { rows } = await sql<{ debtors: Paise; creditors: Paise }>`
    with owed as materialized (${partyBalancesOn(period.to)})
    select coalesce(sum(max(balance, 0)), 0) as debtors, coalesce(sum(min(balance, 0)), 0) as creditors
    from owed`.execute(books.db);
  return rows.flatMap(({ debtors, creditors }) => [
    lineOf('party', t('reports.accounts.party'), debtors, { report: 'receivable', period }),
    lineOf('party', t('reports.accounts.creditors'), creditors, { report: 'payable', period }),
  ]);
}

/**
 * Every balance at the end of the period's last day. Earlier financial years are closed: their
 * trading is one line of profit, and their closing stock is this year's opening stock.
 */
export async function trialLines(asked: ReportRequest): Promise<Line[]> {
  const { books, t } = asked;
  const year = yearUpTo(asked.period.to);
  const request = { ...asked, period: year };
  const lastYearsEnd = plusDays(year.from, -1);

  const earlierTotals = await accountTotals(books, { from: '', to: lastYearsEnd });
  const yearsTotals = await accountTotals(books, year);
  const earlier = await linesFrom(request, earlierTotals);
  const thisYear = await linesFrom(request, yearsTotals);
  const allYears = await linesFrom(request, [...earlierTotals, ...yearsTotals]);
  const stockBefore = await closingStockOn(books, lastYearsEnd);

  return inChartOrder([
    ...allYears.filter((line) => !isTrading(line) && line.account !== 'party'),
    ...(await partyLines(request)),
    lineOf('capital', t('reports.accounts.earlierProfit'), -profitOf(earlier, 0, stockBefore)),
    lineOf(
      'openingStock',
      t('reports.accounts.openingStock'),
      openingStockOf(thisYear, stockBefore),
    ),
    ...thisYear.filter((line) => isTrading(line) && line.account !== 'openingStock'),
  ]);
}

export async function trialBalance(request: ReportRequest): Promise<ReportBody> {
  const { t } = request;
  const lines = await trialLines(request);
  const debits = sumOf(lines, (line) => Math.max(line.balance, 0));
  const credits = sumOf(lines, (line) => Math.max(-line.balance, 0));
  const columns = [
    column(t('common.account'), 'text', 'title'),
    column(t('reports.columns.debit'), 'money', 'figure'),
    column(t('reports.columns.credit'), 'money', 'figure'),
  ];
  const rows = lines.map(({ name, balance, link }) => ({
    cells: balance > 0 ? [name, balance, null] : [name, null, -balance],
    link,
  }));
  return {
    headline: {
      label: t('reports.lines.totalDebit'),
      amount: debits,
      caption:
        debits === credits
          ? t('reports.lines.balanced')
          : t('reports.lines.unbalanced', { amount: formatMoney(credits) }),
    },
    ...summedTable(t, columns, rows),
  };
}
