import { isExists } from 'date-fns/isExists';

import { type Day, dayAt, monthPeriod, plusDays } from '../../dates';
import { latinDigits } from '../../text';

import type { DateOrder } from '../../records';

const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];

const INSTANT = /^\d{4}-\d\d-\d\dT\d\d:[\d:.]+(Z|[+-]\d\d:\d\d)$/;
const TIME = /(t|\s|^)\d\d?:\d\d(:\d\d)?(\.\d+)?\s?([ap]m)?\s?(ist|\+05:?30)?/;
const WEEKDAY = /\b(mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const ORDINAL = /(\d)(st|nd|rd|th)\b/;

/** A date that has lost its format shows as the count of days from this one. */
const SPREADSHEET_DAY_ZERO = '1899-12-30';

function partsOf(cell: string): string[] {
  const text = latinDigits(cell).toLowerCase();
  const date = text.replace(TIME, '').replace(WEEKDAY, '').replace(ORDINAL, '$1');
  return date.match(/\d+|[a-z]+/g) ?? [];
}

function isMonthName(part: string): boolean {
  return MONTHS.includes(part.slice(0, 3));
}

function dayFrom(yearPart: string, monthPart: string, dayPart: string): Day | null {
  const year = Number(yearPart.length === 2 ? `20${yearPart}` : yearPart);
  const month = MONTHS.indexOf(monthPart.slice(0, 3)) + 1 || Number(monthPart);
  const exists = dayPart.length <= 2 && isExists(year, month - 1, Number(dayPart));
  if (!exists || year < 1990 || year >= 2100) return null;
  return `${year}-${String(month).padStart(2, '0')}-${dayPart.padStart(2, '0')}`;
}

/** `20261202` or `02122026` */
function dayFromDigits(digits: string, order: DateOrder): Day | null {
  return (
    dayFrom(digits.slice(0, 4), digits.slice(4, 6), digits.slice(6)) ??
    readDay(`${digits.slice(0, 2)}/${digits.slice(2, 4)}/${digits.slice(4)}`, order)
  );
}

/** A date however it is spelt. The order is asked only where the spelling leaves it open. */
export function readDay(cell: string, order: DateOrder): Day | null {
  if (/^\d{8}$/.test(cell)) return dayFromDigits(cell, order);
  if (/^[45]\d{4}(\.\d+)?$/.test(cell)) return plusDays(SPREADSHEET_DAY_ZERO, parseInt(cell, 10));
  if (INSTANT.test(cell) && Date.parse(cell) > 0) return readDay(dayAt(Date.parse(cell)), order);

  const [first, second, third, ...rest] = partsOf(cell);
  if (!first || !second || !third || rest.length > 0) return null;

  if (isMonthName(first)) return dayFrom(third, first, second);
  if (first.length === 4 || order === 'yearFirst') return dayFrom(first, second, third);
  if (isMonthName(second) || order === 'dayFirst') return dayFrom(third, second, first);
  return dayFrom(third, first, second);
}

/** A date, or a month such as `03/28` or `Mar 2028`, which is good to its last day. */
export function readExpiry(cell: string, order: DateOrder): Day | null {
  const [first, second, ...rest] = partsOf(cell);
  if (!first || !second || rest.length > 0) return readDay(cell, order);

  const start = /^\d{4}$/.test(first) ? dayFrom(first, second, '1') : dayFrom(second, first, '1');
  return start && monthPeriod(start.slice(0, 7)).to;
}
