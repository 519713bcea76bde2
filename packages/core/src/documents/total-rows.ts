import { stateTaxName } from '../gst';
import { type Paise, sumOf } from '../money';
import { type Bill, taxSplitOf } from './bill';
import { lineAmount } from './pricing';
import { paidNowLabel } from './wording';

import type { Labels } from '../text';
import type { BillTotals } from './figures';

export type TotalRow = [label: string, amount: Paise];

type TotalLabels = Labels<
  | `documents.totals.${'discount' | 'taxable' | 'roundOff' | 'advance'}`
  | `documents.money.${'paid' | 'refunded' | 'adjust'}`
  | 'common.amount'
  | 'printing.paper.subtotal'
>;

/** What a discount on the whole bill comes off. Without it the rows below would not add up. */
export function subtotalRows(t: TotalLabels, bill: Bill, totals: BillTotals): TotalRow[] {
  if (totals.billDiscount === 0) return [];
  return [[t('printing.paper.subtotal'), sumOf(bill.lines, lineAmount)]];
}

/** What an editor lists above the total. */
export function figureRows(t: TotalLabels, bill: Bill, totals: BillTotals): TotalRow[] {
  const split = taxSplitOf(bill);
  const rows: TotalRow[] = [];
  if (bill.returnable && totals.billDiscount > 0) {
    rows.push([t('documents.totals.discount'), -totals.billDiscount]);
  }
  rows.push([
    t(split === 'none' ? 'common.amount' : 'documents.totals.taxable'),
    totals.taxableTotal,
  ]);
  if (split === 'intraState') {
    rows.push(['CGST', totals.cgst], [stateTaxName(bill.placeOfSupply), totals.sgst]);
  }
  if (split === 'interState') rows.push(['IGST', totals.igst]);
  if (totals.roundOff !== 0) rows.push([t('documents.totals.roundOff'), totals.roundOff]);
  return rows;
}

/** Nothing when the bill is paid in full or not at all, which the choice of payment already says. */
export function partPaymentRows(t: TotalLabels, bill: Bill, totals: BillTotals): TotalRow[] {
  if (totals.paid === 0 || totals.paid === totals.grandTotal) return [];
  return [
    [paidNowLabel(t, bill), totals.paid],
    totals.advance > 0
      ? [t('documents.totals.advance'), totals.advance]
      : [t('documents.money.adjust'), totals.unpaid],
  ];
}
