import { type Day, daysBetween, type Period, plusDays, weekdayOf } from '../dates';
import { type Quantity, sumOf } from '../money';

import type { Attendance, DayMark, Employee, WorkDay } from '../records';

/** Overtime does not count on these. */
const AWAY: WorkDay['status'][] = ['absent', 'paidLeave', 'unpaidLeave'];

export function daysOf({ from, to }: Period): Day[] {
  return Array.from({ length: daysBetween(from, to) + 1 }, (_, index) => plusDays(from, index));
}

export function isEmployedOn({ joinedOn, leftOn }: Employee, date: Day): boolean {
  return date >= joinedOn && (leftOn === null || date <= leftOn);
}

export function isWeeklyOff({ weeklyOff }: Employee, date: Day): boolean {
  return weekdayOf(date) === weeklyOff;
}

/** Leave that falls on the weekly off uses none of the allowance. */
export function asksPaidLeave(employee: Employee, { date, mark }: Attendance): boolean {
  return mark === 'paidLeave' && isEmployedOn(employee, date) && !isWeeklyOff(employee, date);
}

/** Those of the dates that fall in the employment. Leave beyond `leaveLeft` is unpaid. */
export function workDaysOf(
  employee: Employee,
  dates: readonly Day[],
  marks: readonly Attendance[],
  leaveLeft: number,
): WorkDay[] {
  const granted = marks.filter((mark) => asksPaidLeave(employee, mark)).slice(0, leaveLeft);

  function statusOf(date: Day, mark: DayMark | null): WorkDay['status'] {
    if (mark && mark !== 'paidLeave') return mark;
    if (isWeeklyOff(employee, date)) return 'weeklyOff';
    if (!mark) return 'present';
    return granted.some((leave) => leave.date === date) ? 'paidLeave' : 'unpaidLeave';
  }

  return dates
    .filter((date) => isEmployedOn(employee, date))
    .map((date) => {
      const marked = marks.find((mark) => mark.date === date);
      const status = statusOf(date, marked?.mark ?? null);
      return { date, status, overtime: marked && !AWAY.includes(status) ? marked.overtime : 0 };
    });
}

export function countDays(days: readonly WorkDay[], status: WorkDay['status']): number {
  return days.filter((day) => day.status === status).length;
}

export function overtimeOf(days: readonly WorkDay[]): Quantity {
  return sumOf(days, (day) => day.overtime);
}
