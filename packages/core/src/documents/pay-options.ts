import { formatRupees } from '../money';
import { DOCUMENT_RULES, moneyWith, type PaymentMode } from '../records';
import { paidInFullBy } from './money';

import type { Labels } from '../text';
import type { Bill } from './bill';

export type PayOption = 'khata' | 'cash' | 'upi' | 'other';

type PayLabels = Labels<
  | `common.modes.${PaymentMode}`
  | `documents.money.${'adjust' | 'other' | 'partPaid'}`
  | 'documents.statuses.onCredit'
>;

export function payOptionOf(bill: Bill): PayOption {
  const mode = paidInFullBy(bill)?.mode;
  if (bill.money.length > 0) return 'other';
  if (!mode) return 'khata';
  return mode === 'cash' || mode === 'upi' ? mode : 'other';
}

function otherLabel(t: PayLabels, bill: Bill): string {
  const way = paidInFullBy(bill);
  if (payOptionOf(bill) !== 'other' || (way && bill.money.length > 0))
    return t('documents.money.other');
  return way
    ? t(`common.modes.${way.mode}`)
    : t('documents.money.partPaid', { amount: formatRupees(moneyWith(bill)) });
}

export function payOptions(t: PayLabels, bill: Bill): { value: PayOption; label: string }[] {
  const { isReturn } = DOCUMENT_RULES[bill.kind];
  return [
    {
      value: 'khata',
      label: t(isReturn ? 'documents.money.adjust' : 'documents.statuses.onCredit'),
    },
    { value: 'cash', label: t('common.modes.cash') },
    { value: 'upi', label: t('common.modes.upi') },
    { value: 'other', label: otherLabel(t, bill) },
  ];
}
