import { v7 } from 'uuid';
import { expect, test } from 'vitest';

import { listRecords } from '@bahi/core/books';
import { LIMITS } from '@bahi/core/problems';
import { idFromCause, RECORD_FORMAT } from '@bahi/core/records';
import { HEADERS } from '@bahi/core/sync';
import { OWNER_PHONE, rupees } from '@bahi/core/test/shop';

import { callerIn } from './caller';
import { BILLER_PHONE, openWorld } from './world';

function change(table: string, data: object, more: object = {}) {
  return { table, id: v7(), updatedAt: 1, data, ...more };
}

/** A script that pushes to the shop as this person, and a sale of theirs that it can send. */
async function scriptAs(phone: string) {
  const world = await openWorld();
  const { server, a, bulb } = world;
  await a.office.saveStaff({ phone: BILLER_PHONE, name: '', role: 'biller' });
  const call = await callerIn(server, a.books.businessId, phone);
  const sale = { ...(await a.shop.sell(bulb, 1)), madeBy: phone };
  return {
    ...world,
    call,
    sale,
    push: (...changes: object[]) => call('POST /sync/push', { changes }),
  };
}

test('a change needs only its table, id, updatedAt and data', async () => {
  const { a, push } = await scriptAs(OWNER_PHONE);

  await push(change('godown', { name: 'Back room' }));

  await a.sync();
  expect(await listRecords(a.books, 'godown')).toContainEqual(
    expect.objectContaining({ name: 'Back room' }),
  );
});

test('a proposed number that is taken gets a 409 with the confirmed number', async () => {
  const { push, sale } = await scriptAs(OWNER_PHONE);

  const first = await push(change('document', sale));
  const second = await push(change('document', sale));

  expect([first.statusCode, second.statusCode]).toEqual([200, 409]);
  expect(second.json().results).toMatchObject([{ outcome: 'stored', number: { sequence: 2 } }]);
});

test('each change of a push gets its own result', async () => {
  const { push, bulb, sale } = await scriptAs(OWNER_PHONE);

  const reply = await push(
    change('document', { ...sale, grandTotal: rupees(1) }),
    change('item', { ...bulb, name: 'Old name' }, { id: bulb.id }),
    change('document', sale),
  );

  expect(reply.json().results).toMatchObject([
    { outcome: 'refused', reason: 'common.doesNotAddUp', copy: null },
    { outcome: 'stale', copy: { data: { name: 'LED bulb' } } },
    { outcome: 'stored' },
  ]);
});

test('the server refuses a biller all that their phone would', async () => {
  const { push, bulb, customer, sale } = await scriptAs(BILLER_PHONE);
  const forbidden = [
    change('item', bulb),
    change('party', { ...customer, openingBalance: rupees(1) }),
    change('party', { ...customer, creditLimit: rupees(1) }),
    change('party', { ...customer, type: 'supplier' }),
    change('party', customer, { id: customer.id, updatedAt: 2 ** 45 }),
    change('document', { ...sale, kind: 'purchaseBill' }),
    change('document', { ...sale, state: 'cancelled' }),
    change('document', sale, { deleted: true }),
  ];

  const { results } = (await push(...forbidden)).json();

  expect(results).toMatchObject(forbidden.map(() => ({ reason: 'common.ownerOnly' })));
});

test('a biller cannot sign as someone else, or get in the way of what the owner saves next', async () => {
  const { a, push, sale } = await scriptAs(BILLER_PHONE);
  const forged = [
    change('document', sale, { author: OWNER_PHONE }),
    change('document', sale, { deviceId: a.books.device.id }),
    change('document', sale, { updatedAt: Number.MAX_SAFE_INTEGER }),
    change('document', sale, { id: idFromCause(a.books.businessId, 'printSetup') }),
  ];

  const { results } = (await push(...forged)).json();

  expect(results).toMatchObject(forged.map(() => ({ reason: 'common.ownerOnly' })));
});

test('a biller cannot confirm a number of their own choosing', async () => {
  const { push, sale } = await scriptAs(BILLER_PHONE);
  const number = { ...sale.number, sequence: 5000, confirmed: true };

  const reply = await push(change('document', { ...sale, number }));

  expect(reply.json().results).toMatchObject([{ number: { sequence: 1 } }]);
});

test('a push of more than 500 changes is refused by name', async () => {
  const { push } = await scriptAs(OWNER_PHONE);

  const reply = await push(
    ...Array.from({ length: 501 }, () => change('godown', { name: 'Shelf' })),
  );

  expect([reply.statusCode, reply.json().code]).toEqual([413, 'sync.pushTooLarge']);
});

test('a push of more than 5 MB is refused by name', async () => {
  const { push } = await scriptAs(OWNER_PHONE);

  const reply = await push(change('godown', { name: 'x'.repeat(LIMITS.pushBytes) }));

  expect([reply.statusCode, reply.json().code]).toEqual([413, 'sync.pushTooLarge']);
});

test('long bills in Hindi are split by size, going up and coming down', async () => {
  const { a, bulb, addPhone } = await openWorld();
  const line = { name: 'क'.repeat(200), note: 'ख'.repeat(200) };
  for (let bills = 0; bills < 10; bills += 1) {
    await a.shop.issue(
      'invoice',
      Array.from({ length: 400 }, () => [bulb, 1, line]),
    );
  }

  await a.sync();

  const b = await addPhone();
  expect(await b.shop.stockOf(bulb)).toBe(100 - 4000);
  expect(b.link.calls.filter((call) => call === 'GET /sync/pull')).toHaveLength(2);
});

test.each([
  ['older', RECORD_FORMAT - 1, 'common.appTooOld'],
  ['newer', RECORD_FORMAT + 1, 'sync.serverTooOld'],
])('an app whose format is %s is told which side must update', async (_, format, code) => {
  const { call } = await scriptAs(OWNER_PHONE);

  const reply = await call('GET /sync/pull', undefined, { [HEADERS.format]: String(format) });

  expect(reply.json().code).toBe(code);
});
