import { mergeFigures, sumFigures, taxCells, taxColumns } from './figures';
import { inputCreditByRate, type RateFigures } from './purchases';
import { hsnRows, NO_UNIT, suppliesIn } from './supplies';
import { taxOf } from '../../records';
import { headingRow } from '../accounts/statement';
import { heldRows, type ReportBody, type ReportRequest, summedTable } from '../report';
import { column, type ReportRow } from '../table';

import type { ReportName } from '../names';

export async function taxByRate({
  books,
  business,
  period,
  t,
}: ReportRequest): Promise<ReportBody> {
  const sales = mergeFigures(await suppliesIn(books, period), (supply) => supply.gstRate);
  const purchases = await inputCreditByRate(books, period);

  function section(title: string, rates: RateFigures[], report: ReportName): ReportRow[] {
    if (rates.length === 0) return [];
    return [
      headingRow(title),
      ...rates.map((rate) => ({
        cells: [rate.gstRate, ...taxCells(rate)],
        link: { report, period },
      })),
      { cells: [t('common.total'), ...taxCells(sumFigures(rates))], style: 'total' },
    ];
  }

  return {
    headline: { label: t('reports.lines.taxOnSales'), amount: taxOf(sumFigures(sales)) },
    columns: [
      column(t('reports.columns.rate'), 'percent', 'title'),
      ...taxColumns({ business, t }, 'detail'),
    ],
    rows: heldRows([
      ...section(t('reports.titles.sales'), sales, 'salesRegister'),
      ...section(t('reports.lines.claimedPurchases'), purchases, 'purchaseRegister'),
    ]),
  };
}

export async function hsnSummary({
  books,
  business,
  period,
  t,
}: ReportRequest): Promise<ReportBody> {
  const codes = hsnRows(await suppliesIn(books, period));
  const columns = [
    column(t('reports.columns.hsn'), 'text', 'title'),
    column(t('reports.columns.rate'), 'percent', 'detail'),
    column(t('common.quantity'), 'quantity', 'detail'),
    column(t('reports.columns.unit'), 'text', 'unit'),
    ...taxColumns({ business, t }),
  ];
  const rows = codes.map((row): ReportRow => ({
    cells: [
      row.hsn || t('reports.lines.noHsn'),
      row.gstRate,
      row.unitCode === NO_UNIT ? null : row.qty,
      row.unitCode,
      ...taxCells(row),
    ],
    link: { report: 'salesByItem', period },
  }));
  return {
    headline: { label: t('reports.columns.taxable'), amount: sumFigures(codes).taxable },
    ...summedTable(t, columns, rows),
  };
}
