import { expect, test, vi } from 'vitest';

import { listRecords, readMedia, saveMedia, saveRecords } from '@bahi/core/books';
import { getBusiness, updateBusiness } from '@bahi/core/business';
import { memorySettings } from '@bahi/core/test/device';
import { OWNER_PHONE } from '@bahi/core/test/shop';

import { PNG } from './images';
import { openPhone, openWorld, serverForTest, syncAll } from './world';
import { DAY, HOUR } from '../src/durations';

test('a new account is asked to set up a business', async () => {
  const phone = await openPhone(await serverForTest());

  await phone.signIn('98000 00001');

  expect(phone.state).toMatchObject({ stage: 'needsBusiness', phone: OWNER_PHONE });
});

test('a wrong code tells how many tries are left', async () => {
  const server = await serverForTest();
  const phone = await openPhone(server);
  await phone.session.requestCode(OWNER_PHONE);
  const wrongCode = server.codeFor(OWNER_PHONE) === '000000' ? '111111' : '000000';

  await expect(phone.session.signIn(OWNER_PHONE, wrongCode)).rejects.toMatchObject({
    code: 'sync.wrongCode',
    details: { triesLeft: 4 },
  });
});

test('a new sign-in with no signal says so', async () => {
  const phone = await openPhone(await serverForTest());
  phone.link.goOffline();

  await expect(phone.session.requestCode(OWNER_PHONE)).rejects.toThrow('sync.unreachable');
});

test('an account whose businesses could not be fetched is not asked to make a new one', async () => {
  const { server } = await openWorld();
  const b = await openPhone(server);
  b.link.loseNextReply('/roles');

  await b.signIn(OWNER_PHONE);
  expect(b.state).toMatchObject({ stage: 'starting', problem: { code: 'sync.unreachable' } });

  await b.session.start();
  expect(b.state.stage).toBe('open');
});

test('a returning user opens the books with no signal', async () => {
  const { a, bulb } = await openWorld();
  a.link.goOffline();

  await a.restart();

  expect(await a.shop.stockOf(bulb)).toBe(100);
});

test('an offline invoice is pending, is sent on reconnecting, and reaches a second phone', async () => {
  const { a, bulb, addPhone } = await openWorld();
  a.link.goOffline();
  const invoice = await a.shop.sell(bulb, 2);
  await a.business.sync.noteLocalChange();
  expect(a.status.pending).toBe(1);
  expect(await a.numberOf(invoice)).toBe('INV-0001-A');

  a.link.goOnline();

  await vi.waitFor(() => expect(a.status.pending).toBe(0), 60_000);
  expect(await (await addPhone()).numberOf(invoice)).toBe('INV-0001');
});

test('a business made with no signal can bill at once, and is backed up later', async () => {
  const { a, addPhone } = await openWorld();
  a.link.goOffline();
  await a.addBusiness('Second shop');
  const invoice = await a.shop.sell(await a.shop.addItem(), 1);
  await a.restart();

  a.link.goOnline();
  await a.sync();

  const b = await addPhone();
  await b.session.switchTo(a.books.businessId);
  expect(await b.numberOf(invoice)).toBe('INV-0001');
});

test('a business whose set-up fails leaves nothing behind', async () => {
  const { a } = await openWorld();

  await expect(a.addBusiness('')).rejects.toThrow('common.required');

  expect(a.state.memberships).toHaveLength(1);
  expect(a.device.files.size).toBe(1);
});

test('nothing of one business shows in another', async () => {
  const { a } = await openWorld();

  await a.addBusiness('Second shop');
  await a.sync();

  expect(a.state.memberships.map(({ name }) => name)).toEqual(['Shree Electricals', 'Second shop']);
  expect(await listRecords(a.books, 'item')).toEqual([]);
});

test('unsent work is sent from a business that is not open', async () => {
  const { a, bulb, addPhone } = await openWorld();
  a.link.goOffline();
  const invoice = await a.shop.sell(bulb, 1);
  await a.addBusiness('Second shop');
  await a.restart();

  a.link.goOnline();

  await vi.waitFor(async () => expect(await a.session.countUnsent()).toBe(0), 60_000);
  expect(await (await addPhone()).numberOf(invoice)).toBe('INV-0001');
});

test('a renamed business is renamed in the switcher of every phone', async () => {
  const { a, addPhone } = await openWorld();
  const b = await addPhone();

  await updateBusiness(a.books, { name: 'Shree Lights' });
  await syncAll(a, b);

  expect(b.state.memberships).toMatchObject([{ name: 'Shree Lights' }]);
});

test('an expired token is refreshed without the user noticing', async () => {
  const { server, a, bulb } = await openWorld();
  await a.shop.sell(bulb, 1);
  server.clock.advance(2 * HOUR);

  await a.sync();

  expect(a.status).toMatchObject({ pending: 0, problem: null });
});

test('a refresh whose reply is lost does not sign the user out', async () => {
  const { server, a } = await openWorld();
  server.clock.advance(2 * HOUR);
  a.link.loseNextReply('/auth/refresh');
  await a.sync();

  await a.sync();

  expect(a.status.problem).toBeNull();
});

test('a lapsed login asks for sign-in, and the unsent bill goes out afterwards', async () => {
  const { server, a, bulb } = await openWorld();
  const invoice = await a.shop.sell(bulb, 1);
  server.clock.advance(200 * DAY);

  await a.sync();
  expect(a.state).toMatchObject({ stage: 'signedOut', problem: { code: 'sync.signedOut' } });

  await a.signIn(OWNER_PHONE);
  await a.sync();
  expect(await a.numberOf(invoice)).toBe('INV-0001');
});

test("another account on the same phone sees nothing of the first one's books", async () => {
  const { a } = await openWorld();
  await a.session.signOut();

  await a.signIn('9800000009');

  expect(a.state).toMatchObject({ stage: 'needsBusiness', memberships: [], business: null });
});

test('a login left in the keychain by an earlier install is not used', async () => {
  const { a } = await openWorld();
  await a.session.stop();
  a.device.settings = memorySettings();
  a.device.files.clear();

  await a.restart();

  expect(a.state.stage).toBe('signedOut');
});

test('a device that lost its database file pulls everything again', async () => {
  const { a, bulb } = await openWorld();
  await a.session.stop();
  a.device.files.clear();

  await a.restart();

  expect(await a.shop.stockOf(bulb)).toBe(100);
});

test('a restore shows its progress, and resumes where it was cut off', async () => {
  const { server, a } = await openWorld();
  const godowns = Array.from({ length: 2493 }, () => ({
    table: 'godown' as const,
    id: a.books.newId(),
    data: { name: 'Shelf' },
  }));
  await saveRecords(a.books, godowns);
  await a.sync();
  const b = await openPhone(server);
  const stopWatching = b.session.state.subscribe(({ restore }) => {
    if (restore?.done) b.link.goOffline();
  });

  await b.signIn(OWNER_PHONE);
  expect(b.state).toMatchObject({
    stage: 'restoring',
    restore: { done: 2000, total: 2500 },
    problem: { code: 'sync.unreachable' },
  });

  stopWatching();
  await b.session.stop();
  b.link.goOnline();
  await b.restart();
  expect(await listRecords(b.books, 'godown')).toHaveLength(2494);
  expect(b.link.calls.filter((call) => call === 'GET /sync/pull')).toHaveLength(2);
});

test('a new phone restores the logo', async () => {
  const { a, addPhone } = await openWorld();
  await updateBusiness(a.books, { logoKey: await saveMedia(a.books, { base64: PNG }) });
  await a.sync();

  const b = await addPhone();

  const { logoKey } = await getBusiness(b.books);
  expect(await readMedia(b.books, logoKey)).toBe(`data:image/png;base64,${PNG}`);
});

test('an image whose upload failed stays pending, and goes with the next sync', async () => {
  const { a } = await openWorld();
  await updateBusiness(a.books, { signatureKey: await saveMedia(a.books, { base64: PNG }) });
  a.link.loseNextReply('/media');

  await a.sync();
  expect(a.status.pending).toBe(1);

  await a.sync();
  expect(a.status.pending).toBe(0);
});

test('a logo that was never uploaded does not hold up a restore', async () => {
  const { a, addPhone } = await openWorld();
  await updateBusiness(a.books, { logoKey: 'on-a-lost-phone.png' });
  await a.sync();

  expect((await addPhone()).state.stage).toBe('open');
});

test('signing out of a shared computer sends its work and leaves no books or device', async () => {
  const { a, bulb, addPhone } = await openWorld();
  const computer = await addPhone();
  const invoice = await computer.shop.sell(bulb, 1);

  await computer.session.signOutAndWipe();

  expect(computer.state).toMatchObject({ stage: 'signedOut', phone: null });
  expect(computer.device.files.size).toBe(0);
  expect(await a.office.listDevices()).toHaveLength(1);
  await a.sync();
  expect(await a.numberOf(invoice)).toBe('INV-0001');
});

test('a shared computer is not wiped while it holds unsent work', async () => {
  const { a, bulb } = await openWorld();
  a.link.goOffline();
  await a.shop.sell(bulb, 1);

  await expect(a.session.signOutAndWipe()).rejects.toThrow('sync.unsentWork');

  expect(await a.shop.stockOf(bulb)).toBe(99);
});
