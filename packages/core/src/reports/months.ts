import { type Month, monthOf, monthPeriod, type Period, plusDays } from '../dates';

export interface MonthSplit {
  /** The months that lie wholly inside the period. The books keep running totals for these. */
  months: Month[];
  /** The days left over at either end. */
  edges: Period[];
}

export function splitByMonths(period: Period): MonthSplit {
  const split: MonthSplit = { months: [], edges: [] };
  let { from } = period;
  while (from <= period.to) {
    const month = monthPeriod(monthOf(from));
    const to = month.to < period.to ? month.to : period.to;
    if (from === month.from && to === month.to) split.months.push(monthOf(from));
    else split.edges.push({ from, to });
    from = plusDays(to, 1);
  }
  return split;
}
