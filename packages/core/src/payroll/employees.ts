import {
  balanceOf,
  type Books,
  getRecord,
  inTransaction,
  listRecords,
  readVersions,
  type Saved,
  saveRecord,
} from '../books';
import { monthOf, today } from '../dates';
import { Problem } from '../problems';
import { wageOn } from './earnings';
import { leaveLeft, readLeaveYear } from './leave';

import type { Paise } from '../money';
import type { Account, Employee } from '../records';

export interface EmployeeRow extends Saved<Employee> {
  hasLeft: boolean;
  wageNow: Paise;
  leaveLeft: number;
  advanceOwed: Paise;
  salaryDue: Paise;
}

export async function employeesByName(books: Books): Promise<Saved<Employee>[]> {
  const employees = await listRecords(books, 'employee');
  return employees.sort((a, b) => a.name.localeCompare(b.name));
}

/** Everyone, as they stand today, with those who have left or are archived last. */
export async function listEmployees(books: Books): Promise<EmployeeRow[]> {
  const date = today(books.clock);
  const year = await readLeaveYear(books, monthOf(date));
  const balances = await books.db
    .selectFrom('balances')
    .selectAll()
    .where('account', 'in', ['staffAdvances', 'salariesPayable'])
    .execute();
  const balanceIn = (account: Account, id: string): Paise =>
    balances.find((row) => row.account === account && row.holderId === id)?.balance ?? 0;

  const rows = (await employeesByName(books)).map((employee) => ({
    ...employee,
    hasLeft: employee.leftOn !== null && employee.leftOn < date,
    wageNow: wageOn(employee, date),
    leaveLeft: leaveLeft(year, employee),
    advanceOwed: balanceIn('staffAdvances', employee.id),
    salaryDue: 0 - balanceIn('salariesPayable', employee.id),
  }));
  return rows.sort((a, b) => Number(a.hasLeft || a.archived) - Number(b.hasLeft || b.archived));
}

/** By the employee's own id, or by that of one of their advances, payslips or payments. */
export async function getEmployee(books: Books, id: string): Promise<EmployeeRow> {
  const data = (await readVersions(books, [id])).get(id)?.data;
  const employeeId = data && 'employeeId' in data ? data.employeeId : id;
  const employee = (await listEmployees(books)).find((row) => row.id === employeeId);
  if (!employee) throw new Problem('common.notFound');
  return employee;
}

/** An archived employee is in no open month's attendance or payroll. */
export function setEmployeeArchived(books: Books, id: string, archived: boolean): Promise<void> {
  return inTransaction(books, async (books) => {
    const owes = await balanceOf(books, 'staffAdvances', id);
    const isOwed = await balanceOf(books, 'salariesPayable', id);
    if (archived && (owes !== 0 || isOwed !== 0)) throw new Problem('payroll.notSettled');
    await saveRecord(
      books,
      'employee',
      { ...(await getRecord(books, 'employee', id)), archived },
      id,
    );
  });
}
