import type { Translate } from './text';
import type { Month } from '@bahi/core/dates';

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
