import { type Day, formatDay } from '@bahi/core/dates';
import {
  isExpiredOn,
  isPurchase,
  type LastRate,
  type NewLine,
  rateUnit,
} from '@bahi/core/documents';
import { expiryText } from '@bahi/core/items';
import { formatPercent, formatRupees } from '@bahi/core/money';
import { DOCUMENT_RULES, type DocumentKind, type Party } from '@bahi/core/records';

import type { Translate } from '@bahi/i18n';

const PARAGRAPHS_IN_A_DIALOG = 8;

/** A bill of a thousand lines can have as many things to say about it. */
export function firstFew(t: Translate, paragraphs: string[]): string {
  const shown = paragraphs.slice(0, PARAGRAPHS_IN_A_DIALOG);
  const more = paragraphs.length - shown.length;
  if (more > 0) shown.push(t('documents.andMore', { more }));
  return shown.join('\n\n');
}

/** Short facts side by side, leaving out those that are missing. */
export function dotted(...facts: (string | false | null | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}

/** `₹100 / pcs · 5% off` */
export function rateText(t: Translate, line: NewLine): string {
  return dotted(
    `${formatRupees(line.rate)} / ${rateUnit(line).unit}`,
    line.discount > 0 && t('documents.line.off', { percent: formatPercent(line.discount) }),
  );
}

export function partyTypeOf(bill: { kind: DocumentKind }): Party['type'] {
  return isPurchase(bill) ? 'supplier' : 'customer';
}

export function lastRateText(t: Translate, { line, date }: LastRate): string {
  return t('documents.line.lastRate', { rate: rateText(t, line), date: formatDay(date) });
}

export function expiryWords(t: Translate, batch: { expiry: Day | null }, billDate: Day): string {
  if (batch.expiry === null) return '';
  const key = isExpiredOn(billDate, batch) ? 'documents.line.expired' : 'documents.line.expires';
  return t(key, { date: expiryText(batch.expiry) });
}

export function paidNowLabel(t: Translate, { kind }: { kind: DocumentKind }): string {
  return t(DOCUMENT_RULES[kind].isReturn ? 'documents.money.refunded' : 'documents.money.paid');
}
