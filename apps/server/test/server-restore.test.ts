import { expect, test } from 'vitest';

import { readMedia, saveMedia } from '@bahi/core/books';
import { updateBusiness } from '@bahi/core/business';
import { OWNER_PHONE, rupees } from '@bahi/core/test/shop';

import { PNG } from './images';
import { BILLER_PHONE, openWorld, syncAll } from './world';

/** The owner's two phones and a biller's, all in step at the time of the backup. */
async function backedUpWorld() {
  const world = await openWorld();
  const b = await world.addPhone(OWNER_PHONE, 'Home phone');
  const c = await world.addBiller();
  const backup = await world.server.backUp();
  return { ...world, b, c, restore: () => world.server.restore(backup) };
}

test('a number confirmed before a restore is kept, though another phone syncs first', async () => {
  const { a, b, c, bulb, restore } = await backedUpWorld();
  const billersSale = await c.shop.sell(bulb, 1);
  await c.sync();
  await restore();
  const ownersSale = await b.shop.sell(bulb, 1);

  await syncAll(b, a, c);

  expect(await a.numberOf(billersSale)).toBe('INV-0001');
  expect(await a.numberOf(ownersSale)).toBe('INV-0002');
});

test("a biller's copy of a party never takes the place of the owner's", async () => {
  const { a, b, c, restore } = await backedUpWorld();
  const party = await b.shop.addParty({ openingBalance: rupees(500) });
  await syncAll(b, c);
  await restore();

  await syncAll(c, a, b);

  expect(await a.shop.balanceOf(party)).toBe(rupees(500));
});

test('a bill whose reply arrives only after the restore is sent again', async () => {
  const { a, c, bulb, restore } = await backedUpWorld();
  const bill = await c.shop.sell(bulb, 1);
  const reply = c.link.holdNextReply('/sync/push');
  const syncing = c.sync();
  await reply.held;

  await restore();
  reply.release();
  await syncing;

  await a.sync();
  expect(await a.numberOf(bill)).toBe('INV-0001');
});

test('a reply that the phone gave up on before a restore clears nothing', async () => {
  const { a, c, bulb, restore } = await backedUpWorld();
  await c.shop.sell(bulb, 1);
  const reply = c.link.holdNextReply('/sync/push');
  void c.business.sync.syncNow();
  await reply.held;
  await restore();

  await c.restart();
  await c.sync();
  reply.release();

  await syncAll(c, a);
  expect(await a.shop.stockOf(bulb)).toBe(99);
});

test('a sale survives the same backup being restored twice', async () => {
  const { a, b, bulb, restore } = await backedUpWorld();
  await restore();
  await a.shop.sell(bulb, 1);
  await a.sync();
  await restore();

  await syncAll(a, b);

  expect(await b.shop.stockOf(bulb)).toBe(99);
});

test('new numbers wait for a missing phone until the owner removes it', async () => {
  const { a, b, c, bulb, restore } = await backedUpWorld();
  await restore();
  const bill = await a.shop.sell(bulb, 1);
  await syncAll(a, c);
  const awaited = (await a.office.listDevices()).filter((device) => device.awaited);
  expect(awaited).toMatchObject([{ name: 'Home phone' }]);
  expect([a.status.numbersHeld, await a.numberOf(bill)]).toEqual([true, 'INV-0001-A']);

  await a.office.removeDevice(b.books.device.id);
  await a.sync();

  expect([a.status.numbersHeld, await a.numberOf(bill)]).toEqual([false, 'INV-0001']);
});

test('a restore does not let a removed biller back in', async () => {
  const { a, c, restore } = await backedUpWorld();
  await a.office.removeStaff(BILLER_PHONE);
  await restore();

  await c.sync();

  expect(c.state.memberships).toEqual([]);
});

test('a logo that the restore lost is uploaded again', async () => {
  const { a, b, restore } = await backedUpWorld();
  const logoKey = await saveMedia(a.books, { base64: PNG });
  await updateBusiness(a.books, { logoKey });
  await a.sync();
  await restore();

  await syncAll(a, b);

  expect(await readMedia(b.books, logoKey)).toContain(PNG);
});

test("a business that the server has lost altogether is rebuilt from its owner's phone", async () => {
  const { server, a, addPhone } = await openWorld();
  const backup = await server.backUp();
  await a.addBusiness('Second shop');
  const bill = await a.shop.sell(await a.shop.addItem(), 1);
  await a.sync();
  await server.restore(backup, { diskLost: true });

  await a.sync();

  const b = await addPhone();
  await b.session.switchTo(a.books.businessId);
  expect(await b.numberOf(bill)).toBe('INV-0001');
});

test('a phone whose suffix a forgetful server gave away takes its new one at once', async () => {
  const { server, addPhone } = await openWorld();
  const backup = await server.backUp();
  const b = await addPhone();
  await server.restore(backup, { diskLost: true });
  await addPhone();

  await b.signIn(OWNER_PHONE);
  await b.sync();

  expect(b.books.device.suffix).toBe('C');
});
