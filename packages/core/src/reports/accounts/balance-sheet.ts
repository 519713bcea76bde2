import { balanceOfLines, creditOfLines, inChartOrder, lineOf } from './ledger';
import { creditRow, debitRow, headingRow, statementColumns, totalRow } from './statement';
import { isTrading, profitOf } from './trading';
import { trialLines, yearUpTo } from './trial-balance';
import { stockWorthOn } from '../../books';
import { heldRows, type ReportBody, type ReportRequest } from '../report';

/** An account stands on the side of its balance, so an overdrawn bank is a liability. */
export async function balanceSheet(request: ReportRequest): Promise<ReportBody> {
  const { books, t } = request;
  const period = yearUpTo(request.period.to);
  const trial = await trialLines(request);
  const closingStock = await stockWorthOn(books, period.to);
  // The trial balance's opening stock already holds what was brought forward.
  const profit = profitOf(trial, 0, closingStock);

  const lines = inChartOrder([
    ...trial.filter((line) => !isTrading(line)),
    lineOf('openingStock', t('reports.accounts.closingStock'), closingStock, {
      report: 'stockSummary',
      period,
    }),
    lineOf('capital', t('reports.accounts.yearsProfit'), -profit, {
      report: 'profitAndLoss',
      period,
    }),
  ]);
  const equity = lines.filter((line) => line.group === 'equity');
  const assets = lines.filter((line) => line.group !== 'equity' && line.balance > 0);
  const debts = lines.filter((line) => line.group !== 'equity' && line.balance < 0);
  const liabilities = [...equity, ...debts];

  return {
    headline: { label: t('reports.lines.netWorth'), amount: creditOfLines(equity) },
    columns: statementColumns(t),
    rows: heldRows([
      headingRow(t('reports.lines.assets')),
      ...assets.map(debitRow),
      totalRow(t('reports.lines.totalAssets'), balanceOfLines(assets)),
      headingRow(t('reports.lines.liabilities')),
      ...liabilities.map(creditRow),
      totalRow(t('reports.lines.totalLiabilities'), creditOfLines(liabilities)),
    ]),
  };
}
