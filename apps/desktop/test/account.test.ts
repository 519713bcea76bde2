import { expect, test } from 'vitest';

import { businessFormValues } from '@bahi/core/business';
import { GSTINS, OWNER_PHONE, rupees } from '@bahi/core/test/shop';
import { draftOn, inCash, issueOn } from '@bahi/server/test/bills';
import { syncAll } from '@bahi/server/test/world';

import { BILLER_PHONE, openComputer, openPhone, openServer, openShop } from './desk';
import { ITEM_BOX, keyboardAt } from './keyboard';

/** Whether the text is anywhere in the files or settings that the browser keeps for the app. */
function keeps({ page }, text: string) {
  return page.evaluate(async (text) => {
    async function read(entry) {
      if (entry.kind === 'file') return (await entry.getFile()).text();
      return (await Array.fromAsync(entry.values(), read)).join();
    }
    const files = await read(await navigator.storage.getDirectory());
    return (files + JSON.stringify(localStorage)).includes(text);
  }, text);
}

/** ₹500 was given on credit with no connection, and then Sign out was confirmed. */
async function signOutWithUnsentWork() {
  const shop = await openShop();
  const desk = await shop.openDesk();
  await desk.page.context().setOffline(true);
  await desk.goTo(`/party/${shop.customer.id}`);
  await desk.press('You gave');
  await desk.fill({ Amount: '500' });
  await desk.save();
  await desk.press('Settings');
  await desk.press('Sign out');
  await desk.save('Sign out');
  return { ...shop, desk };
}

test('a wrong code says how many tries are left', async () => {
  const server = await openServer();
  const desk = await openComputer(server);
  await desk.fill({ 'Mobile number': OWNER_PHONE });
  await desk.press('Get code');
  await desk.see('Enter the code');

  await desk.fill({
    '6-digit code': server.codeFor(OWNER_PHONE) === '000000' ? '111111' : '000000',
  });
  await desk.press('Sign in');

  await desk.see('Wrong code. Tries left: 4');
});

test('a new account sets up its business, with the state taken from the GSTIN', async () => {
  const desk = await openComputer(await openServer());
  await desk.signIn();

  await desk.fill({
    'Business name': 'Kaveri Traders',
    GSTIN: GSTINS.karnataka,
    Address: 'Mysuru',
  });
  await desk.choose('Type of shop', 'Hardware');
  await desk.press('Create business');

  await desk.see('Create your first invoice');
  await desk.press('Settings');
  await desk.see('Karnataka');
});

test('the switcher opens each business on its own books', async () => {
  const desk = await (await openShop()).openDesk();
  await desk.press(/Shree Electricals/);
  await desk.press('Add a business');
  await desk.fill({ 'Business name': 'Shree Bakery' });
  await desk.choose('Type of shop', 'Bakery');
  await desk.choose('State', 'Goa');
  await desk.save('Create business');
  await desk.see('Shree Bakery');
  await desk.press('Parties');
  await desk.see('Nobody here yet');

  await desk.press(/Shree Bakery/);
  await desk.press('Shree Electricals');
  await desk.page.getByRole('button', { name: 'Shree Electricals' }).waitFor();
  await desk.press('Parties');

  await desk.see('Ganesh Stores');
});

test('a UPI ID and a logo added here reach the phone', async () => {
  const { phone, openDesk, onPhone } = await openShop();
  const desk = await openDesk();
  await desk.press('Settings');
  await desk.press('Edit');

  await desk.fill({ 'UPI ID': 'shree@bank' });
  await desk.upload('Choose', 'public/icon-512.png');
  await desk.page.getByAltText('Logo').waitFor();
  await desk.save();

  await onPhone(() => businessFormValues(phone.books)).toMatchObject({
    upiId: 'shree@bank',
    logo: { dataUri: expect.stringContaining('image/png') },
  });
});

test('the chosen theme is kept when the app is opened again', async () => {
  const desk = await (await openShop()).openDesk();
  await desk.press('Settings');

  await desk.choose('Theme', 'Dark');
  await desk.page.reload();

  await desk.see('This computer');
  expect(await desk.page.evaluate(() => getComputedStyle(document.body).backgroundColor)).toBe(
    'rgb(7, 11, 20)',
  );
});

test('signing out leaves nothing of the books or the person on the computer', async () => {
  const desk = await (await openShop()).openDesk();
  expect(await keeps(desk, 'Ganesh Stores')).toBe(true);
  await desk.press('New sale');
  await keyboardAt(desk).type('Customer', 'gan', 'Enter');
  await keyboardAt(desk).type(ITEM_BOX, 'bulb', 'Enter');
  await expect.poll(() => keeps(desk, 'unfinishedBill')).toBe(true);
  await desk.press('Settings');

  await desk.press('Sign out');
  await desk.save('Sign out');

  await desk.see('Sign in with your mobile number');
  expect(await keeps(desk, 'Ganesh Stores')).toBe(false);
  expect(await keeps(desk, '9800000001')).toBe(false);
});

test('signing out refuses to remove work that is not sent', async () => {
  const { desk } = await signOutWithUnsentWork();

  await desk.see('Some work here is not backed up');
  await desk.save('Cancel');

  await desk.press('Home');
  expect(await desk.figure('You will get')).toBe('₹500');
});

test('work left here at sign-out is sent after the next sign-in', async () => {
  const { desk, phone, customer, onPhone } = await signOutWithUnsentWork();
  await desk.save('Sign out and leave them here');
  await desk.see('Sign in with your mobile number');

  await desk.page.context().setOffline(false);
  await desk.signIn();

  await onPhone(() => phone.shop.balanceOf(customer)).toBe(rupees(500));
});

test('a biller gets billing only, whatever address they type', async () => {
  const { phone, customer, openDesk } = await openShop();
  await phone.sync();
  await phone.office.saveStaff({ phone: BILLER_PHONE, name: 'Counter staff', role: 'biller' });

  const desk = await openDesk(BILLER_PHONE);

  const links = desk.page.getByRole('navigation').getByRole('link');
  expect(await links.allInnerTexts()).toEqual(['Bills', 'Everything is backed up', 'Settings']);
  for (const route of [
    '/',
    `/party/${customer.id}`,
    '/items/import',
    '/report/dayBook',
    '/payroll',
    '/staff',
  ]) {
    await desk.goTo(route);
    await expect.poll(() => desk.page.evaluate(() => location.hash)).toBe('#/bills');
  }
});

test('a bill that two phones issued is settled under "Needs attention"', async () => {
  const { server, phone, bulb, customer, openDesk, onPhone } = await openShop();
  const bill = await draftOn(phone, bulb, customer);
  await phone.sync();
  const other = await openPhone(server);
  await other.signIn(OWNER_PHONE);
  other.device.clock.advance(60_000);
  await issueOn(phone, bill, inCash(phone, rupees(118)));
  await issueOn(other, bill);
  await syncAll(other, phone);
  const desk = await openDesk();

  await desk.press('1 thing needs your attention');
  await desk.press('Use this one instead');

  await onPhone(() => phone.shop.cash()).toBe(rupees(118));
});
