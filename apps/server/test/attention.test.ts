import { expect, test } from 'vitest';

import { findRecord, getRecord, listRecords, saveRecord } from '@bahi/core/books';
import {
  cancelDocument,
  issueBill,
  startConversion,
  startReturn,
  withReturned,
} from '@bahi/core/documents';
import { numberText } from '@bahi/core/records';
import { type Choice, listPending, settleConcern } from '@bahi/core/sync';
import { OWNER_PHONE, rupees, units } from '@bahi/core/test/shop';

import { draftOn, inCash, issueOn, saveUnguarded } from './bills';
import { BILLER_PHONE, openWorld, type Phone, syncAll } from './world';
import { HOUR } from '../src/durations';

async function settleFirst(phone: Phone, choice: Choice) {
  const [concern] = await phone.concerns();
  await settleConcern(phone.books, concern!, choice);
}

/** One draft was issued on both phones. A's version, with ₹118 in cash, has lost. */
async function clash() {
  const { a, bulb, customer, addPhone } = await openWorld();
  const bill = await draftOn(a, bulb, customer);
  await a.sync();
  const b = await addPhone(OWNER_PHONE, 'Home phone');
  b.device.clock.advance(HOUR);
  await issueOn(a, bill, inCash(a, rupees(118)));
  await issueOn(b, bill);
  await syncAll(b, a);
  return { a, b, bill };
}

test('throwing away the loser of a clash settles it on every phone', async () => {
  const { a, b } = await clash();

  await settleFirst(a, 'discard');
  await syncAll(a, b);

  expect(await b.concerns()).toEqual([]);
  expect(await b.shop.cash()).toBe(0);
});

test("using the loser of a clash brings back its cash under the bill's number", async () => {
  const { a, b, bill } = await clash();

  await settleFirst(a, 'useInstead');
  await syncAll(a, b);

  expect(await b.shop.cash()).toBe(rupees(118));
  expect(await b.numberOf(bill)).toBe('INV-0001');
});

test('keeping both sides of a clash makes the loser a bill of its own', async () => {
  const { a, b } = await clash();

  await settleFirst(a, 'saveAsNew');
  await syncAll(a, b);

  const bills = await listRecords(b.books, 'document');
  expect(bills.map(({ number }) => numberText(number))).toEqual(['INV-0001', 'INV-0002']);
});

test('a payment edited on two phones is a clash', async () => {
  const { a, customer, addPhone } = await openWorld();
  const payment = await getRecord(a.books, 'payment', await a.shop.pay(customer, rupees(100)));
  await a.sync();
  const b = await addPhone();
  b.device.clock.advance(HOUR);
  await saveRecord(a.books, 'payment', { ...payment, amount: rupees(150) }, payment.id);
  await saveRecord(b.books, 'payment', { ...payment, amount: rupees(120) }, payment.id);

  await syncAll(a, b);

  expect(await a.concerns()).toMatchObject([
    { subject: { amount: rupees(150) }, others: [{ amount: rupees(120) }] },
  ]);
});

test('an edit made after seeing the bill is no clash', async () => {
  const { a, bulb, addPhone } = await openWorld();
  const bill = await a.shop.sell(bulb, 1);
  await a.sync();
  const b = await addPhone();

  await issueOn(b, bill, { notes: 'Gift wrap' });
  await syncAll(b, a);

  expect(await a.concerns()).toEqual([]);
});

async function doubleConversion() {
  const { a, bulb, customer, addPhone } = await openWorld();
  const estimate = await a.shop.issue('estimate', [[bulb, 1]], { party: customer });
  await a.sync();
  const b = await addPhone();
  await issueBill(a.books, await startConversion(a.books, estimate.id));
  const second = await issueBill(b.books, await startConversion(b.books, estimate.id));
  await syncAll(a, b);
  return { a, b, second };
}

test('an estimate converted on two phones shows the owner both invoices', async () => {
  const { a } = await doubleConversion();

  expect(await a.concerns()).toMatchObject([
    {
      kind: 'doubleConversion',
      subject: { number: 'EST-0001' },
      others: [{ number: 'INV-0001' }, { number: 'INV-0002' }],
    },
  ]);
});

test('cancelling one of the invoices settles a double conversion', async () => {
  const { a, second } = await doubleConversion();

  await cancelDocument(a.books, second.id);

  expect(await a.concerns()).toEqual([]);
});

test('a double conversion that the owner accepts is settled on every phone', async () => {
  const { a, b } = await doubleConversion();

  await settleFirst(a, 'accept');
  await syncAll(a, b);

  expect(await b.concerns()).toEqual([]);
});

test('when two phones each take back 3 of 5, both returns stand and the excess of 1 is shown', async () => {
  const { a, bulb, customer, addPhone } = await openWorld();
  const bill = await a.shop.sell(bulb, 5, { party: customer });
  await a.sync();
  const b = await addPhone();
  for (const { books } of [a, b]) {
    await issueBill(books, withReturned(await startReturn(books, bill.id), 1, units(3)));
  }

  await syncAll(a, b);

  expect(await a.shop.stockOf(bulb)).toBe(101);
  expect(await a.concerns()).toMatchObject([
    { kind: 'excessReturn', excess: [{ name: 'LED bulb', qty: units(1) }] },
  ]);
});

/** A biller's phone holds a sale that the server refused, since it is in the owner's name. */
async function refusedSale() {
  const { a, bulb, addBiller } = await openWorld();
  const c = await addBiller();
  const sale = await c.shop.sell(bulb, 1);
  await saveUnguarded(c, {
    table: 'document',
    id: sale.id,
    data: { ...sale, madeBy: OWNER_PHONE },
  });
  await c.sync();
  return { a, c, bulb, sale };
}

test('a refused bill that is thrown away leaves the books', async () => {
  const { c, bulb, sale } = await refusedSale();

  await settleFirst(c, 'discard');

  expect(await findRecord(c.books, 'document', sale.id)).toBeNull();
  expect(await c.shop.stockOf(bulb)).toBe(100);
});

test('a refused bill goes out once its sender has the right', async () => {
  const { a, c, sale } = await refusedSale();
  await a.office.saveStaff({ phone: BILLER_PHONE, name: 'Partner', role: 'owner' });

  await c.sync();
  await c.session.start();
  await syncAll(c, a);

  expect(await a.numberOf(sale)).toBe('INV-0001');
});

test('a refused bill can be queued again', async () => {
  const { c, sale } = await refusedSale();

  await settleFirst(c, 'retry');

  expect(await listPending(c.books)).toMatchObject([{ id: sale.id }]);
});

test('the pending list names what is waiting, newest first', async () => {
  const { a, bulb, customer } = await openWorld();
  await a.shop.addItem({ name: 'Switch' });
  await a.shop.sell(bulb, 2, { party: customer });

  expect(await listPending(a.books)).toMatchObject([
    { kind: 'invoice', number: 'INV-0001-A', name: 'Ganesh Stores', amount: rupees(236) },
    { table: 'item', name: 'Switch' },
  ]);
});

test("a bill's history tells who changed what", async () => {
  const { a, bulb, customer, addBiller } = await openWorld();
  const c = await addBiller();
  const bill = await c.shop.sell(bulb, 1, { party: customer });
  await syncAll(c, a);
  await issueOn(a, bill, inCash(a, rupees(50)));
  await a.sync();
  await cancelDocument(a.books, bill.id);
  await a.sync();

  expect(await a.office.historyOf(bill.id)).toMatchObject([
    { action: 'issued', author: BILLER_PHONE, deviceName: 'Staff phone' },
    { action: 'edited', author: OWNER_PHONE, changed: ['money'] },
    { action: 'cancelled', author: OWNER_PHONE, changed: [] },
  ]);
});

test("a bill's history keeps the version that lost", async () => {
  const { a, bill } = await clash();

  expect(await a.office.historyOf(bill.id)).toMatchObject([
    { outcome: 'stored', action: 'drafted' },
    { outcome: 'stored', deviceName: 'Home phone' },
    { outcome: 'stale', deviceName: 'Counter phone' },
  ]);
});
