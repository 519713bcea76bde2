import { z } from 'zod';

import { type Books, findRecords, inTransaction, type Saved, saveRecords } from '../books';
import { type Day, daysBetween, type Month, monthOf, monthPeriod, type Period } from '../dates';
import { quantityText, typedQuantityOrZero } from '../money';
import { Problem } from '../problems';
import {
  type Attendance,
  attendanceId,
  DAY_STATUSES,
  type Employee,
  field,
  overtimeHours,
  type PayFigures,
  payslipId,
  type WorkDay,
} from '../records';
import { employeesByName } from './employees';
import { leaveLeft, readLeaveYear } from './leave';
import { ofEmployee, readStaffRecords } from './read';
import { daysOf, isEmployedOn, workDaysOf } from './work-days';

const MOST_DAYS_AT_ONCE = 366;

export interface AttendanceRow {
  employee: Saved<Employee>;
  /** Only the days of the employment. */
  days: WorkDay[];
  /** In the month's financial year. */
  leaveLeft: number;
  /** Set once the month is finalised, which locks its days. */
  payslip: PayFigures | null;
}

export interface AttendanceMonth {
  dates: Day[];
  rows: AttendanceRow[];
}

/** A row for every employee there has ever been, without days if they were not at work that month. */
export async function readEveryonesMonth(books: Books, month: Month): Promise<AttendanceMonth> {
  const period = monthPeriod(month);
  const dates = daysOf(period);
  const marks = await readStaffRecords(books, 'attendance', { period });
  const year = await readLeaveYear(books, month);

  function openDays(employee: Saved<Employee>): WorkDay[] {
    if (employee.archived) return [];
    return workDaysOf(
      employee,
      dates,
      ofEmployee(marks, employee),
      leaveLeft(year, employee, month),
    );
  }

  const rows = (await employeesByName(books)).map((employee) => {
    const payslips = ofEmployee(year.payslips, employee);
    const payslip = payslips.find((payslip) => payslip.month === month)?.figures ?? null;
    return {
      employee,
      payslip,
      days: payslip?.days ?? openDays(employee),
      leaveLeft: leaveLeft(year, employee),
    };
  });
  return { dates, rows };
}

export async function getAttendance(books: Books, month: Month): Promise<AttendanceMonth> {
  const { dates, rows } = await readEveryonesMonth(books, month);
  return { dates, rows: rows.filter((row) => row.days.length > 0) };
}

/** What is left out stays as it is. A null mark makes the day an ordinary one again. */
export type DayChange = Partial<Pick<Attendance, 'mark' | 'overtime'>>;

/** Changes these employees' days in a period, as far as they were employed in it. */
export function markAttendance(
  books: Books,
  employeeIds: readonly string[],
  period: Period,
  change: DayChange,
): Promise<void> {
  return inTransaction(books, async (books) => {
    if (daysBetween(period.from, period.to) >= MOST_DAYS_AT_ONCE)
      throw new Problem('payroll.tooManyDays', { field: 'to' });

    const employees = await findRecords(books, 'employee', employeeIds);
    const days = [...employees.values()].flatMap((employee) =>
      daysOf(period)
        .filter((date) => isEmployedOn(employee, date))
        .map((date) => ({ id: attendanceId(employee.id, date), employeeId: employee.id, date })),
    );

    const payslipIds = days.map((day) => payslipId(day.employeeId, monthOf(day.date)));
    const payslips = await findRecords(books, 'payslip', payslipIds);
    if ([...payslips.values()].some((payslip) => payslip.figures))
      throw new Problem('payroll.finalised');

    const dayIds = days.map((day) => day.id);
    const marked = await findRecords(books, 'attendance', dayIds);
    await saveRecords(
      books,
      days.map(({ id, ...day }) => ({
        table: 'attendance',
        id,
        data: { ...marked.get(id), ...day, ...change },
      })),
    );
  });
}

export const dayFormSchema = z
  .object({
    status: z.enum(DAY_STATUSES),
    from: field.day,
    to: field.day,
    overtime: typedQuantityOrZero.pipe(overtimeHours),
    forEveryone: z.boolean(),
  })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: 'common.notADate' });

export type DayForm = z.output<typeof dayFormSchema>;

export function dayFormValues({ date, status, overtime }: WorkDay): z.input<typeof dayFormSchema> {
  return {
    status,
    from: date,
    to: date,
    overtime: overtime === 0 ? '' : quantityText(overtime),
    forEveryone: false,
  };
}

/** Overtime is only ever typed for one employee's one day. */
export function isSingleDay({
  from,
  to,
  forEveryone,
}: Pick<DayForm, 'from' | 'to' | 'forEveryone'>): boolean {
  return from === to && !forEveryone;
}

/** Everyone but those whose month, where the period starts, is already settled. */
async function everyoneFrom(books: Books, from: Day): Promise<string[]> {
  const { rows } = await readEveryonesMonth(books, monthOf(from));
  return rows.filter((row) => !row.payslip && !row.employee.archived).map((row) => row.employee.id);
}

export async function saveDayForm(books: Books, employeeId: string, form: DayForm): Promise<void> {
  const mark = form.status === 'weeklyOff' ? null : form.status;
  if (isSingleDay(form))
    return markAttendance(books, [employeeId], form, { mark, overtime: form.overtime });

  // "Present" over many days or people must not put them to work on their weekly off.
  const employeeIds = form.forEveryone ? await everyoneFrom(books, form.from) : [employeeId];
  return markAttendance(books, employeeIds, form, { mark: mark === 'present' ? null : mark });
}
