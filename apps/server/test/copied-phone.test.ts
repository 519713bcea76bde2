import { expect, test } from 'vitest';

import { copyStorage } from '@bahi/core/test/device';
import { OWNER_PHONE } from '@bahi/core/test/shop';

import { issueOn } from './bills';
import { openPhone, openWorld, type Phone, syncAll } from './world';

async function worldWithCopies() {
  const world = await openWorld();

  /** A new phone, set up from the old one's backup. */
  async function copyOf(old: Phone) {
    const copy = await openPhone(world.server, 'New phone');
    copyStorage(old.device, copy.device);
    await copy.restart();
    return copy;
  }

  async function signedInCopyOf(old: Phone) {
    const copy = await copyOf(old);
    await copy.signIn(old.books.user.phone);
    return copy;
  }
  return { ...world, copyOf, signedInCopyOf };
}

test("a phone set up from another's backup asks for a code", async () => {
  const { a, copyOf } = await worldWithCopies();

  expect((await copyOf(a)).state).toMatchObject({ stage: 'signedOut', phone: OWNER_PHONE });
});

test('a phone and its copy print different provisional numbers', async () => {
  const { a, bulb, signedInCopyOf } = await worldWithCopies();

  const copy = await signedInCopyOf(a);

  expect(await a.numberOf(await a.shop.sell(bulb, 1))).toBe('INV-0001-A');
  expect(await copy.numberOf(await copy.shop.sell(bulb, 1))).toBe('INV-0001-B');
});

test('a copy cannot bill until it has a suffix of its own', async () => {
  const { a, copyOf } = await worldWithCopies();
  const copy = await copyOf(a);
  copy.link.loseNextReply('/devices');
  await copy.signIn(OWNER_PHONE);
  copy.link.goOffline();

  await copy.restart();

  expect(copy.state.stage).toBe('restoring');
});

test('a copy that has joined opens with no signal', async () => {
  const { a, signedInCopyOf } = await worldWithCopies();
  const copy = await signedInCopyOf(a);
  copy.link.goOffline();

  await copy.restart();

  expect(copy.books.device.suffix).toBe('B');
});

test('a copy sends the bill that the old phone never did', async () => {
  const { a, bulb, addPhone, signedInCopyOf } = await worldWithCopies();
  const bill = await a.shop.sell(bulb, 1);

  await signedInCopyOf(a);

  expect(await (await addPhone()).numberOf(bill)).toBe('INV-0001');
});

test('a bill that a phone and its copy both send counts once', async () => {
  const { a, bulb, signedInCopyOf } = await worldWithCopies();
  await a.shop.sell(bulb, 1);
  const copy = await signedInCopyOf(a);

  await syncAll(a, copy);

  expect(await copy.shop.stockOf(bulb)).toBe(99);
  expect(await copy.concerns()).toEqual([]);
});

test('an old backup does not undo an edit that was made since', async () => {
  const { a, bulb, copyOf } = await worldWithCopies();
  const bill = await a.shop.sell(bulb, 1);
  const copy = await copyOf(a);
  await issueOn(a, bill, { notes: 'Edited' });
  await a.sync();

  await copy.signIn(OWNER_PHONE);

  expect((await copy.read(bill)).notes).toBe('Edited');
  expect(await copy.concerns()).toEqual([]);
});

test('a bill edited on a phone and on its copy is a clash', async () => {
  const { a, bulb, signedInCopyOf } = await worldWithCopies();
  const bill = await a.shop.sell(bulb, 1);
  const copy = await signedInCopyOf(a);
  await issueOn(a, bill, { notes: 'On the old phone' });
  await issueOn(copy, bill, { notes: 'On the new phone' });

  await syncAll(a, copy);

  expect(await a.concerns()).toMatchObject([{ kind: 'clash' }]);
});

test("a biller's copy sends the bill that their old phone never did", async () => {
  const { a, bulb, addBiller, signedInCopyOf } = await worldWithCopies();
  const old = await addBiller();
  const bill = await old.shop.sell(bulb, 1);

  await signedInCopyOf(old);

  await a.sync();
  expect(await a.numberOf(bill)).toBe('INV-0001');
});

test("a biller's copy sends the old phone's bill again to a restored server", async () => {
  const { server, a, bulb, addBiller, signedInCopyOf } = await worldWithCopies();
  const old = await addBiller();
  const backup = await server.backUp();
  const bill = await old.shop.sell(bulb, 1);
  const copy = await signedInCopyOf(old);
  await server.restore(backup);

  await syncAll(copy, a);

  expect(await a.numberOf(bill)).toBe('INV-0001');
});

test('the copy of a business that the server has never met leaves the old phone its suffix', async () => {
  const { a, signedInCopyOf } = await worldWithCopies();
  a.link.goOffline();
  await a.addBusiness('Second shop');

  const copy = await signedInCopyOf(a);
  a.link.goOnline();
  await a.sync();

  expect([a.books.device.suffix, copy.books.device.suffix]).toEqual(['A', 'B']);
});
