import { z } from 'zod';

import { ONE_UNIT } from '../../money';
import * as field from '../fields';
import { idFromCause } from '../ids';

import type { Day } from '../../dates';

export const DAY_MARKS = [
  'present',
  'absent',
  'halfDay',
  'paidLeave',
  'unpaidLeave',
  'holiday',
] as const;
export type DayMark = (typeof DAY_MARKS)[number];

export const DAY_STATUSES = [...DAY_MARKS, 'weeklyOff'] as const;

/** In thousandths of an hour. */
export const overtimeHours = z
  .int()
  .min(0)
  .max(24 * ONE_UNIT, 'common.tooLarge');

/** One day of one employee. A day without a record, or without a mark, is an ordinary one. */
export const attendanceSchema = z.object({
  employeeId: field.id,
  date: field.day,
  mark: z.enum(DAY_MARKS).nullable().default(null),
  overtime: overtimeHours.default(0),
});

export type Attendance = z.infer<typeof attendanceSchema>;

/** A day as it counts, once the weekly off and the leave allowance have been applied to its mark. */
export const workDaySchema = z.object({
  date: field.day,
  status: z.enum(DAY_STATUSES),
  overtime: overtimeHours,
});

export type WorkDay = z.infer<typeof workDaySchema>;

export function attendanceId(employeeId: string, date: Day): string {
  return idFromCause(employeeId, 'attendance', date);
}
