import { z } from 'zod';

import { type Day, formatDay, monthOf, monthPeriod } from '../dates';
import { field } from '../records';
import { latinDigits } from '../text';

/** How many days ahead the lists of expiring stock look. */
export const EXPIRY_WINDOWS = [30, 60, 90] as const;
export const EXPIRING_WITHIN_DAYS = 90;

const DATE_OR_MONTH = /^(?:(\d{1,2})[/.\- ])?(\d{1,2})[/.\- ](\d{2}|\d{4})$/;

/** Reads an expiry as packs print it: `15/08/2027`, or `08/27` for the last day of that month. */
export function parseExpiry(text: string): Day | null {
  const match = DATE_OR_MONTH.exec(latinDigits(text).trim());
  if (!match) return null;

  const [, date, monthNumber = '', year = ''] = match;
  const month = `${year.padStart(4, '20')}-${monthNumber.padStart(2, '0')}`;
  const day = `${month}-${(date ?? '1').padStart(2, '0')}`;
  if (!field.day.safeParse(day).success) return null;
  return date ? day : monthPeriod(month).to;
}

/** A number pad has no slash, so `0827`, `082027` and `150827` get theirs as they are typed. */
export function withExpirySlashes(typed: string): string {
  const withFirst = typed.replace(/^(\d\d)(?=\d)/, '$1/');
  // No month is 20, so that starts a year.
  return withFirst.replace(/^(\d\d\/(?!20)\d\d)(?=\d)/, '$1/');
}

/** `08/2027` for the last day of a month, and otherwise the whole date. */
export function expiryText(expiry: Day | null): string {
  if (expiry === null) return '';
  const isMonthEnd = expiry === monthPeriod(monthOf(expiry)).to;
  return isMonthEnd ? formatDay(expiry).slice('DD/'.length) : formatDay(expiry);
}

/** A form field for an expiry, which may be blank. */
export const typedExpiry = z.string().transform((text, context) => {
  if (text.trim() === '') return null;

  const expiry = parseExpiry(text);
  if (expiry === null) context.addIssue('items.notAnExpiry');
  return expiry;
});
