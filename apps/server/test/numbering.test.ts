import { expect, test } from 'vitest';

import { updateBusiness } from '@bahi/core/business';
import { deleteDocument } from '@bahi/core/documents';
import {
  listCopiesToSend,
  noteCopySent,
  waitForConfirmedNumber,
  wentOutProvisional,
} from '@bahi/core/sync';
import { GSTINS } from '@bahi/core/test/shop';

import { draftOn, issueOn } from './bills';
import { openWorld, syncAll } from './world';

test('two phones that propose one number get it and the next', async () => {
  const { a, bulb, addPhone } = await openWorld();
  const b = await addPhone();
  const first = await a.shop.sell(bulb, 1);
  const second = await b.shop.sell(bulb, 1);

  await syncAll(a, b);

  expect(await b.numberOf(first)).toBe('INV-0001');
  expect((await a.read(second)).number).toMatchObject({ sequence: 2, provisional: 'INV-0001-B' });
});

test('each kind of document has its own sequence', async () => {
  const { a, bulb } = await openWorld();
  await a.shop.sell(bulb, 1);
  const cashSale = await a.shop.issue('cashSale', [[bulb, 1]]);

  await a.sync();

  expect(await a.numberOf(cashSale)).toBe('CS-0001');
});

test('numbers start where the owner says', async () => {
  const { a, bulb } = await openWorld();
  const invoice = { prefix: 'A/', width: 3, start: 250, startYear: 2026 };
  await updateBusiness(a.books, { series: { invoice } });
  const bill = await a.shop.sell(bulb, 1);

  await a.sync();

  expect(await a.numberOf(bill)).toBe('A/250');
});

test("a deleted bill's number is never given again", async () => {
  const { a, bulb, customer, addPhone } = await openWorld();
  const b = await addPhone();
  await deleteDocument(a.books, (await a.shop.sell(bulb, 1, { party: customer })).id);
  const next = await b.shop.sell(bulb, 1);

  await syncAll(a, b);

  expect(await b.numberOf(next)).toBe('INV-0002');
});

test('a sale just after midnight on 1 April is the first of the new year on every device', async () => {
  const { a, bulb, addPhone } = await openWorld();
  await a.shop.sell(bulb, 1);
  a.device.clock.setDay('2027-04-01', '00:20');
  const bill = await a.shop.sell(bulb, 5);

  await a.sync();

  const b = await addPhone();
  expect(await b.read(bill)).toMatchObject({
    date: '2027-04-01',
    number: { sequence: 1, confirmed: true },
  });
});

test('a numbered bill cannot be moved to another year by a phone that issued the same draft', async () => {
  const { a, bulb, customer, addPhone } = await openWorld();
  const draft = await draftOn(a, bulb, customer);
  await a.sync();
  const b = await addPhone();
  await issueOn(a, draft);
  b.device.clock.setDay('2027-04-01');
  await issueOn(b, draft, { date: '2027-04-01' });

  await syncAll(a, b);

  expect((await b.read(draft)).date).toBe('2027-01-07');
  expect(await b.concerns()).toMatchObject([{ reason: 'sync.yearChanged' }]);
});

test('with a signal, waiting gives the confirmed number', async () => {
  const { a, bulb } = await openWorld();
  const bill = await a.shop.sell(bulb, 1);

  const { number } = await waitForConfirmedNumber(a.business, bill.id);

  expect(number?.confirmed).toBe(true);
});

test('waiting for a number gives up while the server is still silent', async () => {
  const { a, bulb } = await openWorld();
  const bill = await a.shop.sell(bulb, 1);
  a.link.holdNextReply('/sync/push');

  const { number } = await waitForConfirmedNumber(a.business, bill.id);

  expect(number?.confirmed).toBe(false);
});

async function shareOffline(gstin: string) {
  const { a, bulb } = await openWorld();
  const bill = await a.shop.sell(bulb, 1, {
    party: await a.shop.addParty({ gstin, address: 'Pune' }),
  });
  await noteCopySent(a.books, bill);
  await a.sync();
  return { a, bill };
}

test('a GSTIN buyer who got a provisional number is to be sent the confirmed copy', async () => {
  const { a } = await shareOffline(GSTINS.maharashtra);

  expect(await listCopiesToSend(a.books)).toMatchObject([
    { number: 'INV-0001', provisionalNumber: 'INV-0001-A' },
  ]);
});

test('sending the confirmed copy ends the reminder, and the first number is remembered', async () => {
  const { a, bill } = await shareOffline(GSTINS.maharashtra);

  await noteCopySent(a.books, await a.read(bill));

  expect(await listCopiesToSend(a.books)).toEqual([]);
  expect(await wentOutProvisional(a.books, bill.id)).toBe(true);
});

test('a buyer with no GSTIN needs no second copy', async () => {
  const { a } = await shareOffline('');

  expect(await listCopiesToSend(a.books)).toEqual([]);
});
