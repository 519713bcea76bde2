import { expect, test } from 'vitest';

import { BILLER_PHONE, openPhone, openShop } from './desk';

const rowOf = (desk, text) => desk.page.getByRole('row').filter({ hasText: text }).first();

async function remove(desk, text) {
  await rowOf(desk, text).getByRole('button', { name: 'Remove' }).click();
  await desk.save('Remove');
}

async function openShopWithBiller() {
  const shop = await openShop();
  await shop.phone.sync();
  await shop.phone.office.saveStaff({ phone: BILLER_PHONE, name: 'Raju', role: 'biller' });
  const biller = await openPhone(shop.server, 'Counter phone');
  await biller.signIn(BILLER_PHONE);
  const desk = await shop.openDesk();
  await desk.press('Staff logins');
  return { biller, desk };
}

test('a biller added here gets that role on a phone, and is refused once removed', async () => {
  const { server, openDesk } = await openShop();
  const desk = await openDesk();
  await desk.press('Staff logins');

  await desk.press('Add a login');
  await desk.fill({ 'Mobile number': '98000 00002', Name: 'Raju' });
  await desk.save();

  const biller = await openPhone(server);
  await biller.signIn(BILLER_PHONE);
  expect(biller.state.memberships).toMatchObject([{ role: 'biller' }]);

  await remove(desk, 'Raju');
  await rowOf(desk, 'Raju').waitFor({ state: 'detached' });

  await biller.sync();
  expect(biller.state).toMatchObject({ business: null, problem: { code: 'sync.roleRemoved' } });
});

test('a biller can be made an owner', async () => {
  const { biller, desk } = await openShopWithBiller();

  await desk.openRow('Raju');
  await desk.tick('Owner');
  await desk.save();

  await biller.sync();
  expect(biller.state.memberships).toMatchObject([{ role: 'owner' }]);
});

test('a device that is removed is signed out', async () => {
  const { biller, desk } = await openShopWithBiller();

  await remove(desk, 'Counter phone');
  await rowOf(desk, 'Counter phone').waitFor({ state: 'detached' });

  await biller.sync();
  expect(biller.state.stage).toBe('signedOut');
});

test('the last owner cannot be removed', async () => {
  const { phone, openDesk } = await openShop();
  const desk = await openDesk();
  await desk.press('Staff logins');

  await remove(desk, 'Owner');

  await desk.see('A business needs an owner.');
  expect(await phone.office.listStaff()).toMatchObject([{ role: 'owner' }]);
});

test('a login that cannot reach the server stays in its form, with the reason', async () => {
  const { server, openDesk } = await openShop();
  const desk = await openDesk();
  await desk.press('Staff logins');
  await desk.press('Add a login');
  await desk.fill({ 'Mobile number': '9800000002' });
  server.stop();

  await desk.press('Save');

  const reason = desk.page.getByRole('dialog').getByRole('alert');
  expect(await reason.innerText()).toContain('No connection.');
  expect(await desk.field('Mobile number').inputValue()).toBe('9800000002');
});
