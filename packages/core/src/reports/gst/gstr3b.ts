import { sql } from 'kysely';

import { sumFigures, taxCells, taxColumns, type TaxFigures, taxSums } from './figures';
import { inputCreditByRate } from './purchases';
import { suppliesIn } from './supplies';
import { type ByHead, byHead, setOff } from '../../banking';
import { accountTotals, type Books } from '../../books';
import { type Period, plusDays } from '../../dates';
import { stateLabel, type Treatment } from '../../gst';
import { type Paise, sumOf } from '../../money';
import { type Account, taxOf } from '../../records';
import { headingRow } from '../accounts/statement';
import { heldRows, type ReportBody, type ReportRequest } from '../report';
import { column, type ReportRow } from '../table';
import { billsIn, SIGN } from '../trade/daily';

import type { ReportName } from '../names';

/**
 * What earlier periods leave to this one: unused credit, and tax on returns beyond their sales.
 * A month's tax is paid during the next, so tax that is still unpaid has first call on the credit.
 */
async function broughtForward(
  books: Books,
  period: Period,
): Promise<{ tax: ByHead; credit: ByHead }> {
  const totals = await accountTotals(books, { from: '', to: plusDays(period.from, -1) });
  const debitOf = (account: Account): Paise =>
    sumOf(totals, (total) => (total.account === account ? total.debit - total.credit : 0));

  const unpaid = {
    igst: -debitOf('outputIgst'),
    cgst: -debitOf('outputCgst'),
    sgst: -debitOf('outputSgst'),
  };
  const credit = {
    igst: debitOf('inputIgst'),
    cgst: debitOf('inputCgst'),
    sgst: debitOf('inputSgst'),
  };
  const { creditUsed } = setOff(unpaid, credit);
  return {
    tax: byHead((head) => (unpaid[head] < 0 ? unpaid[head] : 0)),
    credit: byHead((head) => credit[head] - creditUsed[head]),
  };
}

/** Table 3.2 */
async function interStateRows({ books, period, t }: ReportRequest): Promise<ReportRow[]> {
  const { rows } = await sql<TaxFigures & { placeOfSupply: string }>`
    select placeOfSupply, ${taxSums(SIGN)}
    from documents cross join documentLines as lines using (source)
    where ${billsIn('sale', period)} and tax = 'interState' and gstRate > 0 and (
      partyGstin = '' or
      (select data ->> '$.party.scheme' from records where records.key = documents.source) = 'composition'
    )
    group by placeOfSupply order by placeOfSupply`.execute(books.db);
  if (rows.length === 0) return [];
  return [
    headingRow(`3.2 ${t('reports.lines.interState')}`),
    ...rows.map((state) => ({ cells: [stateLabel(t, state.placeOfSupply), ...taxCells(state)] })),
  ];
}

export async function gstr3b(request: ReportRequest): Promise<ReportBody> {
  const { books, period, t } = request;
  const supplies = await suppliesIn(books, period);
  const salesOf = (...treatments: Treatment[]): TaxFigures =>
    sumFigures(supplies.filter((supply) => treatments.includes(supply.treatment)));

  const charged = salesOf('taxable');
  const claimed = sumFigures(await inputCreditByRate(books, period));
  const earlier = await broughtForward(books, period);
  const tax = byHead((head) => charged[head] + earlier.tax[head]);
  const credit = byHead((head) => claimed[head] + earlier.credit[head]);
  const { creditUsed, toPay } = setOff(tax, credit);

  function row(title: string, figures: ByHead, report?: ReportName): ReportRow {
    return { cells: [title, ...taxCells(figures)], link: report && { report, period } };
  }
  const points = [
    { label: t('reports.lines.taxOnSales'), amount: taxOf(charged) },
    { label: t('reports.lines.creditUsed'), amount: taxOf(creditUsed) },
  ];

  return {
    headline: { label: t('reports.lines.taxToPay'), amount: taxOf(toPay) },
    chart: taxOf(charged) > 0 ? { kind: 'comparison', points } : undefined,
    columns: [
      column(t('reports.columns.particulars'), 'text', 'title'),
      ...taxColumns(request, 'detail'),
    ],
    rows: heldRows([
      headingRow(`3.1 ${t('reports.titles.sales')}`),
      row(`(a) ${t('reports.lines.taxableSales')}`, charged, 'salesRegister'),
      row(`(c) ${t('reports.lines.exemptSales')}`, salesOf('nilRated', 'exempt')),
      row(`(e) ${t('reports.lines.nonGstSales')}`, salesOf('nonGst')),
      ...(await interStateRows(request)),
      headingRow(`4 ${t('reports.lines.inputCredit')}`),
      row(
        `(A)(5) ${t('reports.columns.claimed')}`,
        byHead((head) => claimed[head]),
        'purchaseRegister',
      ),
      row(t('reports.lines.creditBroughtForward'), earlier.credit),
      row(
        t('reports.lines.creditCarriedForward'),
        byHead((head) => credit[head] - creditUsed[head]),
      ),
      headingRow(`6.1 ${t('reports.lines.payment')}`),
      row(
        t('reports.lines.taxOnSales'),
        byHead((head) => charged[head]),
      ),
      ...(taxOf(earlier.tax) < 0 ? [row(t('reports.lines.earlierReturns'), earlier.tax)] : []),
      // Under the tax that it paid, whichever credit it came from, so that each column adds up.
      row(
        t('reports.lines.creditUsed'),
        byHead((head) => Math.max(0, tax[head]) - toPay[head]),
      ),
      { ...row(t('reports.lines.taxToPay'), toPay), style: 'total' },
    ]),
    note: t('reports.notes.gstr3b'),
  };
}
