import { type Books, deleteRecord } from '../books';
import { type Day, type Month, monthPeriod } from '../dates';
import { netPay } from '../records';
import { deleteAdvance } from './advances';
import { readStaffRecords } from './read';

import type { Paise } from '../money';

/** A line of an employee's account. */
export interface StaffEntry {
  id: string;
  kind: 'given' | 'returned' | 'payslip' | 'payment';
  date: Day;
  month?: Month;
  note: string;
  /** What it added to the advance that the employee owes. */
  advance: Paise;
  /** What it added to the salary that the shop owes. */
  salary: Paise;
}

/** An employee's advances, payslips and payments, newest first. */
export async function listStaffEntries(books: Books, employeeId: string): Promise<StaffEntry[]> {
  const theirs = { having: { employeeId } };
  const entries: StaffEntry[] = [];

  for (const { id, direction, date, note, amount } of await readStaffRecords(
    books,
    'salaryAdvance',
    theirs,
  )) {
    const advance = direction === 'given' ? amount : -amount;
    entries.push({ id, kind: direction, date, note, advance, salary: 0 });
  }
  for (const { id, month, figures } of await readStaffRecords(books, 'payslip', theirs)) {
    if (!figures) continue;
    const amounts = { advance: 0 - figures.recovery, salary: netPay(figures) };
    entries.push({
      id,
      kind: 'payslip',
      date: monthPeriod(month).to,
      month,
      note: figures.note,
      ...amounts,
    });
  }
  for (const { id, date, month, note, amount } of await readStaffRecords(
    books,
    'salaryPayment',
    theirs,
  )) {
    entries.push({ id, kind: 'payment', date, month, note, advance: 0, salary: -amount });
  }
  return entries.sort((a, b) => a.date.localeCompare(b.date)).reverse();
}

/** A payslip is not deleted but reopened. */
export function deleteStaffEntry(books: Books, { id, kind }: StaffEntry): Promise<void> {
  return kind === 'given' ? deleteAdvance(books, id) : deleteRecord(books, id);
}
