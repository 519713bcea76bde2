import { expect, test } from 'vitest';

import { freeCreditOf, getRecord, listRecords, saveRecord } from '@bahi/core/books';
import { cancelDocument, issueBill, startConversion } from '@bahi/core/documents';
import { OWNER_PHONE, rupees } from '@bahi/core/test/shop';

import { draftOn, issueOn, saveUnguarded } from './bills';
import { BILLER_PHONE, openWorld, type Phone, syncAll } from './world';

async function shopWithBiller() {
  const world = await openWorld();
  return { ...world, c: await world.addBiller() };
}

function bytesOn({ device }: Phone) {
  return [...device.files.values()].map((file) => file.serialize().toString()).join('');
}

test("a biller's stock follows the owner's trade, though they hold none of its bills", async () => {
  const { a, c, bulb } = await shopWithBiller();
  await a.shop.sell(bulb, 7);
  await a.shop.buy(bulb, 20, rupees(60), { party: await a.shop.addParty({ type: 'supplier' }) });

  await syncAll(a, c);

  expect(await c.shop.stockOf(bulb)).toBe(113);
  expect(await listRecords(c.books, 'document')).toEqual([]);
});

test("a biller proposes the number after the owner's last", async () => {
  const { a, c, bulb } = await shopWithBiller();
  await a.shop.sell(bulb, 1);
  await syncAll(a, c);

  expect(await c.numberOf(await c.shop.sell(bulb, 1))).toBe('INV-0002-B');
});

test('a biller adds a customer, drafts a bill for them and issues it', async () => {
  const { a, c, bulb } = await shopWithBiller();
  const customer = await c.shop.addParty({ name: 'New Light House' });
  const draft = await draftOn(c, bulb, customer);
  await c.sync();

  await issueOn(c, draft);
  await syncAll(c, a);

  expect(await a.shop.balanceOf(customer)).toBe(rupees(118));
});

test("a biller converts the owner's estimate", async () => {
  const { a, c, bulb, customer } = await shopWithBiller();
  const estimate = await a.shop.issue('estimate', [[bulb, 2]], { party: customer });
  await syncAll(a, c);

  const invoice = await issueBill(c.books, await startConversion(c.books, estimate.id));
  await syncAll(c, a);

  expect(await a.numberOf(invoice)).toBe('INV-0001');
});

test('a biller cannot convert an estimate that the owner has converted', async () => {
  const { a, c, bulb, customer } = await shopWithBiller();
  const estimate = await a.shop.issue('estimate', [[bulb, 2]], { party: customer });
  await issueBill(a.books, await startConversion(a.books, estimate.id));

  await syncAll(a, c);

  await expect(startConversion(c.books, estimate.id)).rejects.toThrow(/converted/i);
});

test("a biller's free credit counts the owner's bills and their own unsent ones", async () => {
  const { a, c, bulb } = await shopWithBiller();
  const party = await a.shop.addParty({ creditLimit: rupees(1000), openingBalance: rupees(300) });
  await a.shop.sell(bulb, 1, { party });
  await syncAll(a, c);

  await c.shop.sell(bulb, 2, { party });
  expect(await freeCreditOf(c.books, party.id)).toBe(rupees(1000 - 300 - 118 - 236));

  await c.sync();
  expect(await freeCreditOf(c.books, party.id)).toBe(rupees(346));
});

test('a party with no limit has no figure for free credit', async () => {
  const { c, customer } = await shopWithBiller();

  expect(await freeCreditOf(c.books, customer.id)).toBeNull();
});

test("a biller's phone refuses to change an item", async () => {
  const { c, bulb } = await shopWithBiller();

  const saving = saveRecord(c.books, 'item', { ...bulb, salePrice: rupees(1) }, bulb.id);

  await expect(saving).rejects.toThrow('common.ownerOnly');
});

test("a biller's phone refuses to cancel their own bill", async () => {
  const { c, bulb } = await shopWithBiller();
  const bill = await c.shop.sell(bulb, 1);

  await expect(cancelDocument(c.books, bill.id)).rejects.toThrow('common.ownerOnly');
});

test("a biller whose edit of an issued bill is refused holds the server's copy again", async () => {
  const { c, bulb } = await shopWithBiller();
  const bill = await c.shop.sell(bulb, 1, { notes: 'As issued' });
  await c.sync();
  await saveUnguarded(c, { table: 'document', id: bill.id, data: { ...bill, notes: 'Edited' } });

  await c.sync();

  expect((await c.read(bill)).notes).toBe('As issued');
  expect(await c.concerns()).toMatchObject([{ kind: 'refusal', reason: 'common.ownerOnly' }]);
});

test('a removed role takes the business off the phone', async () => {
  const { a, c } = await shopWithBiller();
  await a.office.removeStaff(BILLER_PHONE);

  await c.sync();

  expect(c.state).toMatchObject({ stage: 'needsBusiness', problem: { code: 'sync.roleRemoved' } });
  expect(c.device.files.size).toBe(0);
});

test('a removed biller keeps only an unsent bill, which goes out if they are taken back', async () => {
  const { a, c, bulb } = await shopWithBiller();
  const bill = await c.shop.sell(bulb, 1);
  await a.office.removeStaff(BILLER_PHONE);
  await c.sync();
  expect(bytesOn(c).includes('Ganesh Stores')).toBe(false);

  await a.office.saveStaff({ phone: BILLER_PHONE, name: 'Counter staff', role: 'biller' });
  await c.restart();
  await syncAll(c, a);

  expect(await a.numberOf(bill)).toBe('INV-0001');
});

test('a biller who is made an owner gets the whole books', async () => {
  const { a, c, bulb } = await shopWithBiller();
  await a.office.saveStaff({ phone: BILLER_PHONE, name: 'Partner', role: 'owner' });

  await c.sync();
  await c.session.start();

  expect((await getRecord(c.books, 'item', bulb.id)).purchasePrice).toBe(rupees(60));
});

test('an owner who is made a biller loses what billers may not see', async () => {
  const { a, customer, addPhone } = await openWorld();
  await a.shop.pay(customer, rupees(100), { note: 'For the owners only' });
  await a.sync();
  await a.office.saveStaff({ phone: BILLER_PHONE, name: 'Partner', role: 'owner' });
  const partner = await addPhone(BILLER_PHONE);
  await a.office.saveStaff({ phone: BILLER_PHONE, name: 'Partner', role: 'biller' });

  await partner.sync();
  await partner.session.start();

  expect(partner.books.user.role).toBe('biller');
  expect(bytesOn(partner).includes('For the owners only')).toBe(false);
});

test('one person is an owner in their own business and a biller in another', async () => {
  const { c } = await shopWithBiller();

  await c.addBusiness('Side business');

  expect(c.state.memberships.map(({ role }) => role)).toEqual(['biller', 'owner']);
});

test('the last owner can neither go nor step down', async () => {
  const { a } = await shopWithBiller();

  await expect(a.office.removeStaff(OWNER_PHONE)).rejects.toThrow('sync.lastOwner');
  await expect(
    a.office.saveStaff({ phone: OWNER_PHONE, name: '', role: 'biller' }),
  ).rejects.toThrow('sync.lastOwner');
  expect(await a.office.listStaff()).toMatchObject([{ role: 'owner' }, { role: 'biller' }]);
});

test('a removed device is signed out, and has its old suffix when it signs in again', async () => {
  const { a, c } = await shopWithBiller();
  await a.office.removeDevice(c.books.device.id);

  await c.sync();
  expect(c.state.stage).toBe('signedOut');

  await c.signIn(BILLER_PHONE);
  await c.sync();
  expect(await a.office.listDevices()).toMatchObject([{ suffix: 'A' }, { suffix: 'B' }]);
});

test("a removed device's suffix is never given to another", async () => {
  const { a, c, addPhone } = await shopWithBiller();
  await a.office.removeDevice(c.books.device.id);

  expect((await addPhone()).books.device.suffix).toBe('C');
});
