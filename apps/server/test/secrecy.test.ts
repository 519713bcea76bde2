import { expect, test } from 'vitest';

import { type Books, saveRecord, versionFromRow } from '@bahi/core/books';
import { getBusiness } from '@bahi/core/business';
import {
  addAdvance,
  adjustPay,
  finalisePayroll,
  paySalary,
  saveEmployee,
} from '@bahi/core/payroll';
import { type Version } from '@bahi/core/records';
import { TEST_DAY as date } from '@bahi/core/test/clock';
import { shopOver } from '@bahi/core/test/shop';

import { callerIn } from './caller';
import { BILLER_PHONE, openWorld } from './world';
import { billerView } from '../src/sync/biller-view';

/** The payslip repeats the wage, the bonus and the recovery. */
async function plantInPayroll(books: Books, accountId: string, mark: () => number) {
  const month = '2027-01';
  const paid = mark();
  const employeeId = await saveEmployee(books, {
    name: 'Raju',
    phone: BILLER_PHONE,
    paidPer: 'month',
    wage: mark(),
    overtimeRate: mark(),
    joinedOn: '2026-01-01',
  });
  const advance = mark();
  await addAdvance(books, { employeeId, accountId, date, amount: advance });
  await adjustPay(books, month, employeeId, {
    bonus: mark(),
    deduction: 0,
    recovery: advance,
    note: '',
  });
  await finalisePayroll(books, month);
  await paySalary(books, month, employeeId, { accountId, date, amount: paid, note: '' });
}

/** Puts an amount that occurs nowhere else into each thing that a biller may not see. */
async function plantMarks(books: Books) {
  const marks: number[] = [];
  function mark() {
    marks.push(731_700_000 + 100 * marks.length);
    return marks.at(-1)!;
  }

  const shop = shopOver(books);
  const { cashId: accountId, bankId } = shop;
  const item = await shop.addItem({ purchasePrice: mark(), gstRate: 0 });
  const party = await shop.addParty({ openingBalance: mark(), creditLimit: mark() });
  const supplier = await shop.addParty({ type: 'supplier', openingBalance: -mark() });
  const goods = {
    itemId: item.id,
    godownId: (await getBusiness(books)).defaultGodownId,
    qty: 1000,
  };
  const noTax = { cgst: 0, sgst: 0, igst: 0 };

  await shop.issue('cashSale', [[item, 1, { rate: mark() }]], { party });
  await shop.issue('invoice', [[item, 1, { rate: mark() }]], { party });
  await shop.issue('creditNote', [[item, 1, { rate: mark() }]], { party });
  for (const kind of ['purchaseOrder', 'purchaseBill', 'purchaseReturn'] as const) {
    await shop.issue(kind, [[item, 1, { rate: mark() }]], { party: supplier });
  }
  await shop.pay(party, mark());
  await saveRecord(books, 'khataEntry', { date, dueDate: date, partyId: party.id, amount: mark() });

  await saveRecord(books, 'openingStock', { date, ...goods, cost: mark() });
  await saveRecord(books, 'stockAdjustment', { date, ...goods, reason: 'count', cost: mark() });
  await saveRecord(books, 'manufacture', { date, output: goods, materials: [goods], cost: mark() });

  const categoryId = await saveRecord(books, 'expenseCategory', {
    name: 'Rent',
    monthlyBudget: mark(),
  });
  await saveRecord(books, 'expense', { date, categoryId, accountId, amount: mark() });
  await saveRecord(books, 'moneyAccount', {
    kind: 'bank',
    name: 'Savings',
    openingDate: date,
    openingBalance: mark(),
  });
  await saveRecord(books, 'transfer', {
    date,
    fromAccountId: accountId,
    toAccountId: bankId,
    amount: mark(),
  });
  await saveRecord(books, 'moneyEntry', { date, purpose: 'loanTaken', accountId, amount: mark() });
  await saveRecord(books, 'gstPayment', {
    date,
    accountId,
    outputTax: noTax,
    creditUsed: noTax,
    charges: mark(),
  });
  await saveRecord(books, 'statementLine', { date, accountId, description: '', amount: mark() });

  await plantInPayroll(books, accountId, mark);

  const snapshot = { totals: [mark()], runs: [], lastSave: 0 };
  await saveRecord(books, 'filing', { from: '2026-12-01', to: '2026-12-31', snapshot });
  return marks.map(String);
}

async function markedShop() {
  const world = await openWorld();
  const marks = await plantMarks(world.a.books);
  await world.a.sync();
  const marksIn = (text: string) => marks.filter((mark) => text.includes(mark));
  return { ...world, marks, marksIn };
}

test("every marked amount reaches an owner's new phone, and none reaches a biller's", async () => {
  const { addPhone, addBiller, marks, marksIn } = await markedShop();

  const b = await addPhone();
  const c = await addBiller();

  expect(marksIn(b.link.received())).toEqual(marks);
  expect(marksIn(c.link.received())).toEqual([]);
});

test.each([
  ['a sound customer', { type: 'customer', name: 'Guess', stateCode: '27', openingDate: date }],
  ['a broken one', {}],
])("a biller who pushes %s under each record's id is told no marked amount", async (_, data) => {
  const { server, a, addBiller, marksIn } = await markedShop();
  await addBiller();
  const call = await callerIn(server, a.books.businessId, BILLER_PHONE);
  const records = await a.books.db.selectFrom('records').select('id').execute();
  const changes = records.map(({ id }) => ({ table: 'party', id, updatedAt: 1, data }));

  const reply = await call('POST /sync/push', { changes });

  expect(reply.json().results).toMatchObject(changes.map(() => ({ outcome: 'refused' })));
  expect(marksIn(reply.body)).toEqual([]);
});

test('a kind of record that nobody has named for billers is hidden from them', async () => {
  const { a } = await openWorld();
  const row = await a.books.db.selectFrom('records').selectAll().executeTakeFirstOrThrow();
  const future = { ...versionFromRow(row), table: 'addedLater' } as unknown as Version;

  expect(billerView(future, BILLER_PHONE)).toBeNull();
});
