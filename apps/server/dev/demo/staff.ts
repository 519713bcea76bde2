import { starterAccountId } from '@bahi/core/business';
import { type Day, monthOf, plusDays, plusMonths, today } from '@bahi/core/dates';
import {
  addAdvance,
  adjustPay,
  type DayChange,
  finalisePayroll,
  getPayroll,
  markAttendance,
  payEveryone,
  saveEmployee,
} from '@bahi/core/payroll';

import type { Books } from '@bahi/core/books';

interface Staff {
  counter: string;
  packer: string;
  rider: string;
}

async function hire(books: Books, joinedOn: Day): Promise<Staff> {
  const salaried = { paidPer: 'month', joinedOn, weeklyOff: 0, leaveAllowance: 12 } as const;
  const raises = [{ from: plusMonths(joinedOn, 2), wage: 950_000 }];
  return {
    counter: await saveEmployee(books, {
      ...salaried,
      name: 'Ramesh Jadhav',
      job: 'Counter',
      wage: 900_000,
      raises,
    }),
    packer: await saveEmployee(books, {
      ...salaried,
      name: 'Sunita More',
      job: 'Packing, mornings',
      wage: 450_000,
    }),
    rider: await saveEmployee(books, {
      name: 'Imran Shaikh',
      job: 'Delivery, evenings',
      paidPer: 'day',
      wage: 15_000,
      overtimeRate: 5000,
      joinedOn,
      weeklyOff: 5,
    }),
  };
}

async function keepAttendance(books: Books, staff: Staff, first: Day): Promise<void> {
  const changes: [employeeIds: string[], dayOfMonth: number, change: DayChange][] = [
    [[staff.counter], 2, { overtime: 2000 }],
    [[staff.packer], 4, { mark: 'paidLeave' }],
    [[staff.rider], 5, { mark: 'absent' }],
    [[staff.counter], 6, { mark: 'halfDay' }],
    [[staff.rider], 12, { overtime: 3000 }],
    [[staff.packer], 18, { mark: 'absent' }],
    [Object.values(staff), 26, { mark: 'holiday' }],
  ];
  for (const [employeeIds, dayOfMonth, change] of changes) {
    const date = plusDays(first, dayOfMonth - 1);
    if (date <= today(books.clock))
      await markAttendance(books, employeeIds, { from: date, to: date }, change);
  }
}

async function runPayroll(books: Books, first: Day): Promise<void> {
  const month = monthOf(first);
  await finalisePayroll(books, month);
  await payEveryone(books, month, {
    amount: (await getPayroll(books, month)).totals.due,
    date: plusMonths(first, 1),
    accountId: starterAccountId(books, 'bank'),
    note: '',
  });
}

/** Three employees, with two months paid, this month open and an advance half recovered. */
export async function employStaff(books: Books): Promise<void> {
  const thisMonth = `${monthOf(today(books.clock))}-01`;
  const lastMonth = plusMonths(thisMonth, -1);
  const firstMonth = plusMonths(thisMonth, -2);

  const staff = await hire(books, firstMonth);
  for (const first of [firstMonth, lastMonth, thisMonth]) await keepAttendance(books, staff, first);
  await addAdvance(books, {
    employeeId: staff.counter,
    date: plusDays(firstMonth, 9),
    accountId: starterAccountId(books, 'bank'),
    amount: 400_000,
    instalment: 100_000,
    note: 'School fees',
  });
  await adjustPay(books, monthOf(lastMonth), staff.packer, {
    bonus: 50_000,
    deduction: 0,
    recovery: null,
    note: 'Festival bonus',
  });
  for (const first of [firstMonth, lastMonth]) await runPayroll(books, first);
}
