import { expect, test } from 'vitest';

import { getRecord, listRecords, saveRecord } from '@bahi/core/books';
import { cancelDocument, deleteDocument, reopenBill, saveDraft } from '@bahi/core/documents';
import {
  listWaitingDrafts,
  makeDueDrafts,
  pauseRecurring,
  saveRecurring,
} from '@bahi/core/recurring';
import { OWNER_PHONE, rupees } from '@bahi/core/test/shop';

import { draftOn, inCash, issueOn, saveUnguarded } from './bills';
import { openWorld, syncAll } from './world';
import { DAY, HOUR } from '../src/durations';

/** Two of the owner's phones that both hold one draft. Whatever B does, it does later than A. */
async function sharedDraft() {
  const world = await openWorld();
  const draft = await draftOn(world.a, world.bulb, world.customer);
  await world.a.sync();
  const b = await world.addPhone();
  b.device.clock.advance(HOUR);
  return { ...world, b, draft };
}

/** Two of the owner's phones that both hold an invoice which repeats on the 1st from February. */
async function sharedSchedule() {
  const { a, bulb, customer, addPhone } = await openWorld();
  const template = await a.shop.sell(bulb, 1, { party: customer });
  const rhythm = { frequency: 'monthly', nextDate: '2027-02-01', endDate: null } as const;
  const scheduleId = await saveRecurring(a.books, template.id, rhythm);
  await a.sync();
  return { a, b: await addPhone(), scheduleId };
}

test('a draft issued on two phones is one bill, and the loser waits with its cash', async () => {
  const { a, b, draft } = await sharedDraft();
  await issueOn(a, draft, inCash(a, rupees(118)));
  await issueOn(b, draft);

  await syncAll(a, b);

  expect(await listRecords(a.books, 'document')).toMatchObject([{ money: [] }]);
  expect(await b.concerns()).toMatchObject([
    { kind: 'clash', subject: { moneyTaken: rupees(118) } },
  ]);
});

test('an issued bill beats a later edit of its draft', async () => {
  const { a, b, draft } = await sharedDraft();
  await issueOn(a, draft, { notes: 'Issued' });
  await saveDraft(b.books, { ...(await reopenBill(b.books, draft.id)), notes: 'Still a draft' });

  await syncAll(b, a);

  expect(await b.read(draft)).toMatchObject({ state: 'issued', notes: 'Issued' });
});

test('an issued bill beats a later delete of its draft', async () => {
  const { a, b, draft } = await sharedDraft();
  await issueOn(a, draft);
  await deleteDocument(b.books, draft.id);

  await syncAll(b, a);

  expect(await b.numberOf(draft)).toBe('INV-0001');
});

test('a cancelled bill stays cancelled though another phone edits it later', async () => {
  const { a, b, draft } = await sharedDraft();
  const bill = await issueOn(a, draft);
  await syncAll(a, b);
  await cancelDocument(a.books, bill.id);
  await issueOn(b, bill, { notes: 'Deliver on Monday' });

  await syncAll(a, b);

  expect((await b.read(bill)).state).toBe('cancelled');
});

test('a phone never proposes the same provisional number twice', async () => {
  const { a, b, bulb, draft } = await sharedDraft();
  await issueOn(a, draft);
  await b.shop.sell(bulb, 1);
  expect(await b.numberOf(await issueOn(b, draft))).toBe('INV-0002-B');
  await syncAll(a, b);

  const sale = await b.shop.sell(bulb, 1);
  expect(await b.numberOf(sale)).toBe('INV-0003-B');

  await b.sync();
  expect(await b.numberOf(sale)).toBe('INV-0003');
});

test('a stopped schedule stays stopped though another phone makes its next draft', async () => {
  const { a, b, scheduleId } = await sharedSchedule();
  await pauseRecurring(a.books, scheduleId);
  b.device.clock.setDay('2027-02-01');
  expect(await makeDueDrafts(b.books)).toBe(1);

  await syncAll(a, b);

  expect((await getRecord(b.books, 'schedule', scheduleId)).active).toBe(false);
});

test("February's bill stands though another phone drafts February again", async () => {
  const { a, b } = await sharedSchedule();
  a.device.clock.setDay('2027-02-01');
  await makeDueDrafts(a.books);
  const [february] = await listWaitingDrafts(a.books);
  await issueOn(a, february!);
  b.device.clock.setDay('2027-02-02');
  await makeDueDrafts(b.books);

  await syncAll(b, a);

  expect((await b.read(february!)).state).toBe('issued');
  expect(await listWaitingDrafts(b.books)).toEqual([]);
});

test('two phones that both catch up on a schedule make each draft once', async () => {
  const { a, b } = await sharedSchedule();
  for (const phone of [a, b]) {
    phone.device.clock.setDay('2027-03-04');
    await makeDueDrafts(phone.books);
  }

  await syncAll(a, b);

  const dates = (await listWaitingDrafts(a.books)).map(({ date }) => date);
  expect(dates.sort()).toEqual(['2027-02-01', '2027-03-01']);
});

test('a bill edited while its first push is in flight is sent again, and has its number', async () => {
  const { a, bulb, addPhone } = await openWorld();
  const bill = await a.shop.sell(bulb, 1);
  const reply = a.link.holdNextReply('/sync/push');
  const syncing = a.sync();
  await reply.held;

  await issueOn(a, bill, { notes: 'Gift wrap' });
  reply.release();
  await syncing;

  expect(await a.numberOf(bill)).toBe('INV-0001');
  expect((await (await addPhone()).read(bill)).notes).toBe('Gift wrap');
});

test('a bill whose reply was lost is counted once', async () => {
  const { a, bulb, addPhone } = await openWorld();
  await a.shop.sell(bulb, 2);
  a.link.loseNextReply('/sync/push');
  await a.sync();
  expect(a.status.pending).toBe(1);

  await a.sync();

  const b = await addPhone();
  expect(a.status.pending).toBe(0);
  expect(await b.shop.stockOf(bulb)).toBe(98);
  expect(await b.shop.cash()).toBe(rupees(236));
});

test('a cancellation that reaches the server twice puts the goods back once', async () => {
  const { a, bulb, customer, addPhone } = await openWorld();
  const bill = await a.shop.sell(bulb, 6, { party: customer });
  await a.sync();
  const b = await addPhone();
  await cancelDocument(a.books, bill.id);
  a.link.loseNextReply('/sync/push');

  await syncAll(a, b);

  expect(await b.shop.stockOf(bulb)).toBe(100);
  expect(await b.shop.balanceOf(customer)).toBe(0);
});

test('one refused bill holds up none of the others, and stays with its reason', async () => {
  const { a, bulb, addBiller } = await openWorld();
  const c = await addBiller();
  await c.shop.sell(bulb, 1);
  const second = await c.shop.sell(bulb, 1);
  await saveUnguarded(c, {
    table: 'document',
    id: second.id,
    data: { ...second, madeBy: OWNER_PHONE },
  });
  for (let more = 0; more < 3; more += 1) await c.shop.sell(bulb, 1);

  await syncAll(c, a);

  expect(await a.shop.cash()).toBe(4 * rupees(118));
  expect(await c.concerns()).toMatchObject([
    { reason: 'common.ownerOnly', subject: { id: second.id }, choices: ['retry', 'discard'] },
  ]);
});

test('offline bills survive the app being killed and a forced sign-in', async () => {
  const { a, bulb, addPhone } = await openWorld();
  a.link.goOffline();
  for (let bills = 0; bills < 3; bills += 1) await a.shop.sell(bulb, 1);
  await a.restart();
  await a.session.signOut();

  a.link.goOnline();
  await a.signIn(OWNER_PHONE);
  await a.sync();

  expect(await (await addPhone()).shop.cash()).toBe(3 * rupees(118));
});

test('a correction beats the price set by a phone whose clock runs a day fast', async () => {
  const { a, bulb, addPhone } = await openWorld();
  const b = await addPhone();
  b.device.clock.advance(DAY);
  await saveRecord(b.books, 'item', { ...bulb, salePrice: rupees(48) }, bulb.id);
  await syncAll(b, a);

  await saveRecord(a.books, 'item', { ...bulb, salePrice: rupees(50) }, bulb.id);
  await syncAll(a, b);

  expect((await getRecord(a.books, 'item', bulb.id)).salePrice).toBe(rupees(50));
  expect((await getRecord(b.books, 'item', bulb.id)).salePrice).toBe(rupees(50));
});
