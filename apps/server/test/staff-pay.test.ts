import { expect, test } from 'vitest';

import { deleteRecord } from '@bahi/core/books';
import {
  addAdvance,
  deleteAdvance,
  finalisePayroll,
  paySalary,
  reopenPayroll,
  saveEmployee,
} from '@bahi/core/payroll';
import { settleConcern } from '@bahi/core/sync';
import { rupees } from '@bahi/core/test/shop';

import { openWorld, syncAll } from './world';

const DECEMBER = '2026-12';

/** Raju earns ₹12,000 and took ₹2,000 ahead, as both of the owner's devices know. */
async function twoComputers() {
  const { a, addPhone } = await openWorld();
  const accountId = a.shop.cashId;
  const employeeId = await saveEmployee(a.books, {
    name: 'Raju',
    paidPer: 'month',
    wage: rupees(12_000),
    joinedOn: '2026-01-01',
  });
  const advance = { employeeId, accountId, date: '2026-12-05', amount: rupees(2000) };
  const advanceId = await addAdvance(a.books, advance);
  await a.sync();
  return { a, b: await addPhone(), accountId, employeeId, advanceId };
}

async function paidTwice() {
  const { a, b, accountId, employeeId } = await twoComputers();
  const salary = { accountId, date: '2027-01-07', amount: rupees(10_000), note: '' };
  const paymentIds = [];
  for (const { books } of [a, b]) {
    await finalisePayroll(books, DECEMBER);
    paymentIds.push(await paySalary(books, DECEMBER, employeeId, salary));
  }
  await syncAll(a, b);
  return { a, b, paymentIds };
}

test('a salary paid on two computers needs attention until one payment is deleted', async () => {
  const { a, paymentIds } = await paidTwice();
  expect(await a.concerns()).toMatchObject([{ kind: 'excessSalary', subject: { name: 'Raju' } }]);

  await deleteRecord(a.books, paymentIds[0]!);

  expect(await a.concerns()).toEqual([]);
});

test('a salary that was really paid twice is accepted for every computer', async () => {
  const { a, b } = await paidTwice();
  const [concern] = await a.concerns();

  await settleConcern(a.books, concern!, 'accept');
  await syncAll(a, b);

  expect(await b.concerns()).toEqual([]);
});

test('an advance deleted here and recovered there needs attention until its month is reopened', async () => {
  const { a, b, advanceId } = await twoComputers();
  await deleteAdvance(a.books, advanceId);
  await finalisePayroll(b.books, DECEMBER);
  await syncAll(a, b);
  expect(await a.concerns()).toMatchObject([
    { kind: 'excessRecovery', subject: { name: 'Raju' }, others: [{ table: 'payslip' }] },
  ]);

  await reopenPayroll(a.books, DECEMBER);

  expect(await a.concerns()).toEqual([]);
});
