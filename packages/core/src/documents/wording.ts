import { type Day, formatDay } from '../dates';
import { type UnitKey, unitLabel } from '../gst';
import { expiryText } from '../items';
import { formatPercent, formatRupees } from '../money';
import { DOCUMENT_RULES } from '../records';
import { isExpiredOn } from './batches';
import { type Bill, isPurchase } from './bill';
import { rateUnit } from './line-units';
import { dotted, type Labels } from '../text';

import type { LastRate } from './last-rates';
import type { NewLine } from './lines';
import type { DocumentAction } from './standing';
import type { BillStatus } from './status';

type LineLabels = Labels<
  UnitKey | `documents.line.${'off' | 'lastRate' | 'expires' | 'expired' | 'withGst' | 'plusGst'}`
>;

export const STATUS_TONES = {
  draft: 'neutral',
  open: 'brand',
  converted: 'good',
  unpaid: 'warning',
  partlyPaid: 'warning',
  overdue: 'bad',
  paid: 'good',
  onCredit: 'warning',
  returned: 'brand',
  cancelled: 'neutral',
} as const satisfies Record<BillStatus, string>;

/** `₹100 / pcs · 5% off` */
export function rateText(t: LineLabels, line: NewLine): string {
  return dotted(
    `${formatRupees(line.rate)} / ${unitLabel(t, rateUnit(line).unit)}`,
    line.discount > 0 && t('documents.line.off', { percent: formatPercent(line.discount) }),
  );
}

export function gstText(
  t: LineLabels,
  { gstRate, taxIncluded }: Pick<NewLine, 'gstRate' | 'taxIncluded'>,
): string {
  if (gstRate === 0) return '';
  return t(taxIncluded ? 'documents.line.withGst' : 'documents.line.plusGst', {
    percent: formatPercent(gstRate),
  });
}

export function lastRateText(t: LineLabels, { line, date }: LastRate): string {
  return t('documents.line.lastRate', { rate: rateText(t, line), date: formatDay(date) });
}

export function expiryWords(t: LineLabels, batch: { expiry: Day | null }, billDate: Day): string {
  if (batch.expiry === null) return '';
  const key = isExpiredOn(billDate, batch) ? 'documents.line.expired' : 'documents.line.expires';
  return t(key, { date: expiryText(batch.expiry) });
}

export function paidNowLabel(
  t: Labels<`documents.money.${'refunded' | 'paid'}`>,
  { kind }: Pick<Bill, 'kind'>,
): string {
  return t(DOCUMENT_RULES[kind].isReturn ? 'documents.money.refunded' : 'documents.money.paid');
}

type ActionName =
  | Exclude<DocumentAction, 'convert' | 'edit' | 'delete'>
  | 'takePayment'
  | 'toInvoice'
  | 'toPurchaseBill';

export function actionLabel(
  t: Labels<`documents.actions.${ActionName}` | 'common.edit' | 'common.delete'>,
  action: DocumentAction,
  document: Pick<Bill, 'kind'>,
): string {
  const buying = isPurchase(document);
  switch (action) {
    case 'pay':
      return t(buying ? 'documents.actions.pay' : 'documents.actions.takePayment');
    case 'convert':
      return t(buying ? 'documents.actions.toPurchaseBill' : 'documents.actions.toInvoice');
    case 'edit':
      return t('common.edit');
    case 'delete':
      return t('common.delete');
    default:
      return t(`documents.actions.${action}`);
  }
}
