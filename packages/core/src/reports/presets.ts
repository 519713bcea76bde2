import { z } from 'zod';

import {
  type Day,
  financialYearOf,
  financialYearPeriod,
  monthOf,
  monthPeriod,
  type Period,
  plusMonths,
  quarterPeriod,
} from '../dates';
import { field } from '../records';

export const PRESETS = [
  'today',
  'thisMonth',
  'lastMonth',
  'thisQuarter',
  'lastQuarter',
  'thisYear',
  'lastYear',
] as const;

export type Preset = (typeof PRESETS)[number];

const PERIODS: Record<Preset, (today: Day) => Period> = {
  today: (today) => ({ from: today, to: today }),
  thisMonth: (today) => monthPeriod(monthOf(today)),
  lastMonth: (today) => monthPeriod(monthOf(plusMonths(today, -1))),
  thisQuarter: (today) => quarterPeriod(today),
  lastQuarter: (today) => quarterPeriod(plusMonths(today, -3)),
  thisYear: (today) => financialYearPeriod(financialYearOf(today)),
  lastYear: (today) => financialYearPeriod(financialYearOf(today) - 1),
};

export function presetPeriod(preset: Preset, today: Day): Period {
  return PERIODS[preset](today);
}

export const periodSchema = z
  .object({ from: field.day, to: field.day })
  .refine((period) => period.from <= period.to, 'common.notADate');

export function isSamePeriod(a: Period, b: Period): boolean {
  return a.from === b.from && a.to === b.to;
}

/** Moves one end of a period, and takes the other along if they would cross. */
export function withEnd(period: Period, end: keyof Period, day: Day): Period {
  const moved = { ...period, [end]: day };
  return moved.from <= moved.to ? moved : { from: day, to: day };
}
