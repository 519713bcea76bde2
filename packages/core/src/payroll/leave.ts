import { financialYearOf, financialYearPeriod, type Month, monthOf } from '../dates';
import { ofEmployee, readStaffRecords } from './read';
import { asksPaidLeave, countDays } from './work-days';
import { sumOf } from '../money';

import type { Books, Saved } from '../books';
import type { Attendance, Employee, Payslip } from '../records';

/** All that draws on the allowances of one financial year. */
export interface LeaveYear {
  payslips: Payslip[];
  marks: Attendance[];
}

export async function readLeaveYear(books: Books, month: Month): Promise<LeaveYear> {
  const period = financialYearPeriod(financialYearOf(`${month}-01`));
  const payslips = await readStaffRecords(books, 'payslip', { period });
  return {
    payslips: payslips.filter((payslip) => payslip.figures),
    marks: await readStaffRecords(books, 'attendance', { period, having: { mark: 'paidLeave' } }),
  };
}

/**
 * Days of the allowance that are free in the whole year, or free for an open month to use. Leave on
 * any finalised payslip is spent, even a later month's. Open months are served in their order.
 */
export function leaveLeft(year: LeaveYear, employee: Saved<Employee>, openMonth?: Month): number {
  const payslips = ofEmployee(year.payslips, employee);
  const spent = sumOf(payslips, ({ figures }) => countDays(figures?.days ?? [], 'paidLeave'));
  const asked = ofEmployee(year.marks, employee)
    .filter((mark) => asksPaidLeave(employee, mark))
    .map((mark) => monthOf(mark.date))
    .filter((month) => !payslips.some((payslip) => payslip.month === month))
    .filter((month) => !openMonth || month < openMonth);
  return Math.max(0, employee.leaveAllowance - spent - asked.length);
}
