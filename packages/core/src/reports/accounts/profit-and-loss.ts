import { balanceOfLines, creditOfLines, ledgerLines, type Line } from './ledger';
import { creditRow, debitRow, headingRow, statementColumns, totalRow } from './statement';
import { openingStockOf, profitOf } from './trading';
import { stockWorthOn } from '../../books';
import { plusDays } from '../../dates';
import { heldRows, type ReportBody, type ReportRequest } from '../report';

import type { AccountGroup } from '../../records';
import type { ReportRow } from '../table';

function section(title: string, rows: ReportRow[], ...totals: ReportRow[]): ReportRow[] {
  return rows.length > 0 ? [headingRow(title), ...rows, ...totals] : [];
}

export async function profitAndLoss(request: ReportRequest): Promise<ReportBody> {
  const { books, period, t } = request;
  const lines = await ledgerLines(request, period);
  const linesOf = (group: AccountGroup): Line[] => lines.filter((line) => line.group === group);

  const stockBefore = await stockWorthOn(books, plusDays(period.from, -1));
  const openingStock = openingStockOf(lines, stockBefore);
  const closingStock = await stockWorthOn(books, period.to);
  const netSales = creditOfLines(linesOf('sales'));
  const costOfGoods = openingStock + balanceOfLines(linesOf('purchases')) - closingStock;
  const expenses = balanceOfLines(linesOf('expense'));
  const profit = profitOf(lines, stockBefore, closingStock);
  const headline = {
    label: t(profit < 0 ? 'reports.lines.netLoss' : 'reports.lines.netProfit'),
    amount: Math.abs(profit),
  };

  const points = [
    { label: t('reports.lines.netSales'), amount: netSales },
    { label: t('reports.lines.costOfGoods'), amount: costOfGoods },
    { label: t('reports.accounts.expense'), amount: expenses },
  ];
  return {
    headline,
    chart: netSales > 0 ? { kind: 'comparison', points } : undefined,
    columns: statementColumns(t),
    rows: heldRows([
      ...linesOf('sales').map(creditRow),
      totalRow(t('reports.lines.netSales'), netSales),
      {
        cells: [t('reports.accounts.openingStock'), openingStock],
        link: { report: 'stockMovement', period },
      },
      ...linesOf('purchases').map(debitRow),
      {
        cells: [t('reports.accounts.closingStock'), 0 - closingStock],
        link: { report: 'stockSummary', period },
      },
      totalRow(t('reports.lines.costOfGoods'), costOfGoods),
      totalRow(t('reports.lines.grossProfit'), netSales - costOfGoods),
      ...section(t('reports.accounts.otherIncome'), linesOf('income').map(creditRow)),
      ...section(
        t('reports.accounts.expense'),
        linesOf('expense').map(debitRow),
        totalRow(t('reports.lines.totalExpenses'), expenses),
      ),
      totalRow(headline.label, headline.amount),
    ]),
  };
}
