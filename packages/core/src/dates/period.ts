import { type Day, type Month, monthOf, plusDays, plusMonths } from './day';

/** Both ends are included. */
export interface Period {
  from: Day;
  to: Day;
}

const APRIL = 4;

function monthNumber(day: Day): number {
  return Number(day.slice(5, 7));
}

function monthsFrom(from: Day, months: number): Period {
  return { from, to: plusDays(plusMonths(from, months), -1) };
}

export function monthPeriod(month: Month): Period {
  return monthsFrom(`${month}-01`, 1);
}

export function quarterPeriod(day: Day): Period {
  const monthsIntoQuarter = (monthNumber(day) - 1) % 3;
  return monthsFrom(plusMonths(`${monthOf(day)}-01`, -monthsIntoQuarter), 3);
}

/** A financial year runs from April to March and goes by the year it starts in. */
export function financialYearOf(day: Day): number {
  const year = Number(day.slice(0, 4));
  return monthNumber(day) >= APRIL ? year : year - 1;
}

export function financialYearPeriod(year: number): Period {
  return monthsFrom(`${year}-04-01`, 12);
}

/** 2026 is `26-27`. */
export function financialYearLabel(year: number): string {
  return `${String(year).slice(2)}-${String(year + 1).slice(2)}`;
}
