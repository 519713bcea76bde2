import { type Month, monthOf, type Period } from '@bahi/core/dates';

import type { Translate } from './text';

const MONTHS = [
  'jan',
  'feb',
  'mar',
  'apr',
  'may',
  'jun',
  'jul',
  'aug',
  'sep',
  'oct',
  'nov',
  'dec',
] as const;

/** `2027-01` as `January 2027`. */
export function monthName(t: Translate, month: Month): string {
  const name = MONTHS[Number(month.slice(5, 7)) - 1];
  return name ? `${t(`common.months.${name}`)} ${month.slice(0, 4)}` : month;
}

/** The name of a period's month, or of its first and last: `January – March 2027`. */
export function monthsName(t: Translate, { from, to }: Period): string {
  const first = monthName(t, monthOf(from));
  const last = monthName(t, monthOf(to));
  if (first === last) return first;
  return `${first.replace(` ${to.slice(0, 4)}`, '')} – ${last}`;
}
