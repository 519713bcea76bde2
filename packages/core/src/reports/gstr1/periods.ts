import { z } from 'zod';

import { type Day, monthOf, monthPeriod, type Period, plusDays, quarterPeriod } from '../../dates';
import { splitByMonths } from '../months';
import { isSamePeriod, periodSchema } from '../presets';

export const RETURN_SPANS = ['month', 'quarter'] as const;
export type ReturnSpan = (typeof RETURN_SPANS)[number];

/** The month or the quarter that a day is in. */
export function returnPeriod(span: ReturnSpan, day: Day): Period {
  return span === 'month' ? monthPeriod(monthOf(day)) : quarterPeriod(day);
}

export function spanOf({ from, to }: Period): ReturnSpan {
  return monthOf(from) === monthOf(to) ? 'month' : 'quarter';
}

function isReturnPeriod(period: Period): boolean {
  return isSamePeriod(period, returnPeriod(spanOf(period), period.to));
}

export const returnPeriodSchema = periodSchema.pipe(
  z.custom<Period>().refine(isReturnPeriod, 'common.notADate'),
);

export function periodBefore(period: Period): Period {
  return returnPeriod(spanOf(period), plusDays(period.from, -1));
}

export function periodAfter(period: Period): Period {
  return returnPeriod(spanOf(period), plusDays(period.to, 1));
}

/** A month or a quarter is one return. Any other dates hold one for each whole month in them. */
export function returnPeriodsIn(period: Period): Period[] {
  return isReturnPeriod(period) ? [period] : splitByMonths(period).months.map(monthPeriod);
}
