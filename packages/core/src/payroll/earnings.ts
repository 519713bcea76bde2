import { type Day, type Month, monthPeriod } from '../dates';
import { divideRounded, ONE_UNIT, type Paise, type Quantity, sumOf } from '../money';
import { isWeeklyOff } from './work-days';

import type { Employee, PayBasis, PayFigures, WorkDay } from '../records';

const ONE_DAY = ONE_UNIT;
const HOURS_IN_A_SHIFT = 8;

/** The parts of a day that are paid and unpaid. A day of rest may be neither. */
interface Share {
  paid: Quantity;
  unpaid: Quantity;
}

const SHARES: Record<WorkDay['status'], Share> = {
  present: { paid: ONE_DAY, unpaid: 0 },
  paidLeave: { paid: ONE_DAY, unpaid: 0 },
  halfDay: { paid: ONE_DAY / 2, unpaid: ONE_DAY / 2 },
  absent: { paid: 0, unpaid: ONE_DAY },
  unpaidLeave: { paid: 0, unpaid: ONE_DAY },
  holiday: { paid: 0, unpaid: 0 },
  weeklyOff: { paid: 0, unpaid: 0 },
};

export interface WorkedMonth {
  employee: Employee;
  month: Month;
  basis: PayBasis;
  days: WorkDay[];
}

type Earnings = Pick<PayFigures, 'paidDays' | 'unpaidDays' | 'earned'>;

export function wageOn(employee: Employee, date: Day): Paise {
  return employee.raises.filter((raise) => raise.from <= date).at(-1)?.wage ?? employee.wage;
}

function lengthOf(month: Month): number {
  return Number(monthPeriod(month).to.slice(8));
}

/** How many days' work the employee's wage buys. */
function daysInWage({ employee, month, basis }: WorkedMonth): number {
  if (employee.paidPer === 'day') return 1;
  return { calendar: lengthOf(month), days30: 30, days26: 26 }[basis];
}

function shareOfDay({ employee, basis }: WorkedMonth, { date, status }: WorkDay): Share {
  const share = SHARES[status];
  const salaried = employee.paidPer === 'month';
  if (!isWeeklyOff(employee, date))
    return salaried && status === 'holiday' ? SHARES.present : share;

  // A daily wage and a 26-day salary do not pay for the weekly off, so it cannot be lost either.
  if (!salaried || basis === 'days26') return { paid: share.paid, unpaid: 0 };
  return share.unpaid === ONE_DAY ? share : SHARES.present;
}

/** The sum of each day's rate times its quantity, exact at any size. */
function weigh(
  days: WorkDay[],
  rateOn: (date: Day) => Paise,
  quantityOf: (day: WorkDay) => Quantity,
): bigint {
  return days.reduce((sum, day) => sum + BigInt(rateOn(day.date)) * BigInt(quantityOf(day)), 0n);
}

/**
 * A salary loses one part in 30, or in 26, for each unpaid day. Real months are longer or shorter
 * than that, so counting down alone would pay nothing for one day's work in January, and three
 * days' pay for it in February. Up to half a month, the paid days are therefore counted up.
 */
function salariedDays(worked: WorkedMonth, { paid, unpaid }: Share): Quantity {
  const neverCame = worked.days.every((day) => SHARES[day.status].paid === 0);
  if (neverCame && unpaid > 0) return 0;

  const whole = daysInWage(worked) * ONE_DAY;
  if (paid <= whole / 2) return paid;

  const isPartMonth = worked.days.length < lengthOf(worked.month);
  const employed = isPartMonth ? Math.min(whole, paid + unpaid) : whole;
  return Math.max(whole / 2, employed - unpaid);
}

export function earningsOf(worked: WorkedMonth): Earnings {
  const { employee, days } = worked;
  const paidOn = (day: WorkDay): Quantity => shareOfDay(worked, day).paid;
  const paid = sumOf(days, paidOn);
  const unpaid = sumOf(days, (day) => shareOfDay(worked, day).unpaid);
  const paidDays = employee.paidPer === 'day' ? paid : salariedDays(worked, { paid, unpaid });
  if (paidDays === 0) return { paidDays, unpaidDays: unpaid, earned: 0 };

  // With a raise inside the month, the wage is its average over the paid days: `wages ÷ paid`.
  const wages = weigh(days, (date) => wageOn(employee, date), paidOn);
  const earned = divideRounded(
    wages * BigInt(paidDays),
    BigInt(paid * daysInWage(worked) * ONE_DAY),
  );
  return { paidDays, unpaidDays: unpaid, earned };
}

export function overtimePayOf(worked: WorkedMonth): Paise {
  const { employee, days } = worked;
  const hoursInRate = employee.overtimeRate === null ? daysInWage(worked) * HOURS_IN_A_SHIFT : 1;
  const rateOn = (date: Day): Paise => employee.overtimeRate ?? wageOn(employee, date);
  const pay = weigh(days, rateOn, (day) => day.overtime);
  return divideRounded(pay, BigInt(hoursInRate * ONE_UNIT));
}
