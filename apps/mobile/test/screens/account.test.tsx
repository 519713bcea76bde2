import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { businessFormValues } from '@bahi/core/business';
import { GSTINS, rupees } from '@bahi/core/test/shop';

import { ONE_PIXEL } from '../fakes/account';
import { codeSentTo, newPhone, ownersPhone, signedInPhone } from '../phone';
import { choose, see, seeFigure, tap, type } from '../user';

async function askForCode(phone) {
  await phone.launch();
  await tap('Continue');
  await type('Mobile number', phone.number.replace('+91', ''));
  await tap('Get code');
}

async function enterCode(phone) {
  await see('Enter the code');
  await type('6-digit code', await codeSentTo(phone.number));
  await tap('Sign in');
}

async function createBusiness(name) {
  await type('Business name', name);
  await choose('Type of shop', /Hardware/);
  await type('GSTIN', GSTINS.shop);
  await type('Address', '12 Market Road, Pune');
  await tap('Create business');
}

test('check 1: a fresh install signs in, sets up a business and shows an empty Home', async () => {
  const phone = await newPhone();

  await askForCode(phone);
  await enterCode(phone);
  await createBusiness('Shree Electricals');

  for (const label of ["Today's sales", 'You will get', 'You will give', 'Cash', 'Bank']) {
    await seeFigure(label, '₹0');
  }
  await see('No items are running low');
  await see('Create your first invoice');
});

test('a GSTIN fills in the state', async () => {
  const phone = await signedInPhone();
  await phone.launch();

  await type('GSTIN', GSTINS.karnataka);

  await see('Karnataka');
});

test('a mistyped GSTIN is refused beside its field', async () => {
  const phone = await signedInPhone();
  await phone.launch();

  await type('GSTIN', '27ZZZPZ0001Z1Z0');
  await tap('Create business');

  await see('This GSTIN is not right. Check all 15 characters.');
});

test('a wrong code shows how many tries are left', async () => {
  const phone = await newPhone();
  await askForCode(phone);
  await see('Enter the code');

  await type('6-digit code', (await codeSentTo(phone.number)) === '111111' ? '222222' : '111111');
  await tap('Sign in');

  await see('Wrong code. Tries left: 4');
});

test('changing the number starts from the one that was typed', async () => {
  const phone = await newPhone();
  await askForCode(phone);

  await tap('Change number');

  expect(screen.getByDisplayValue(phone.number.replace('+91', ''))).toBeOnTheScreen();
});

test("Android's back button goes from the number back to the languages", async () => {
  const phone = await newPhone();
  await phone.launch();
  await tap('Continue');

  act(() => DeviceEventEmitter.emit('hardwareBackPress'));

  await see('Choose your language');
});

test('a link to no page leaves a half-filled form on the screen', async () => {
  const { phone } = await ownersPhone();
  await phone.launch('/edit-business');
  await type('Business name', 'Shree Lights');

  await phone.open('/no-such-page');

  expect(await screen.findByDisplayValue('Shree Lights')).toBeOnTheScreen();
});

test('a link to no page that starts the app leads to Home', async () => {
  const { phone } = await ownersPhone();

  await phone.launch('/no-such-page');

  await see("Today's sales");
});

test('a link to no page leads a new phone to its first screen', async () => {
  const phone = await newPhone();

  await phone.launch('/no-such-page');

  await see('Choose your language');
});

test('signing in with no signal can be tried again once it is back', async () => {
  const phone = await newPhone();
  phone.link.goOffline();
  await askForCode(phone);
  await see('Try again');

  phone.link.goOnline();
  await tap('Try again');

  await see('Enter the code');
});

test('the code can be sent again after half a minute', async () => {
  const phone = await newPhone();
  await askForCode(phone);
  await see('Send again in 30 s');

  phone.clock.advance(30_000);
  await tap('Send the code again');

  await see('A new code is on its way');
});

test('a returning owner opens the app with no signal', async () => {
  const { phone, shop } = await ownersPhone();
  await shop.addParty({ openingBalance: rupees(500) });
  phone.link.goOffline();

  await phone.restart();

  await seeFigure('You will get', '₹500');
});

test('a new phone restores the books after the code', async () => {
  const { phone: oldPhone, shop } = await ownersPhone();
  await shop.addParty({ openingBalance: rupees(500) });
  await oldPhone.syncNow();
  const phone = await newPhone(oldPhone.number);

  await askForCode(phone);
  await enterCode(phone);

  await seeFigure('You will get', '₹500');
});

test('a logo chosen with no signal reaches a new phone once the signal is back', async () => {
  const { phone } = await ownersPhone();
  phone.link.goOffline();
  await phone.launch('/edit-business');
  await tap('Logo');
  await tap('Save');
  await see('Saved');

  phone.link.goOnline();
  await phone.syncNow();
  const second = await signedInPhone(phone.number);

  expect((await businessFormValues(second.business().books)).logo.dataUri).toBe(ONE_PIXEL);
});

test('a second business shows nothing of the first', async () => {
  const { phone, shop } = await ownersPhone();
  await shop.addParty({ openingBalance: rupees(500) });
  await phone.launch();

  await choose('Switch business', 'Add a business');
  await createBusiness('Shree Paints');
  await seeFigure('You will get', '₹0');

  await choose('Switch business', 'Shree Electricals');
  await seeFigure('You will get', '₹500');
});

test('leaving a changed form asks first', async () => {
  const { phone } = await ownersPhone();
  await phone.launch('/edit-business');
  await type('Business name', 'Shree Lights');

  await tap('Close');
  await tap('Keep editing');

  expect(screen.getByDisplayValue('Shree Lights')).toBeOnTheScreen();
});

test('signing out warns of work that is not backed up', async () => {
  const { phone, shop } = await ownersPhone();
  await phone.syncNow();
  phone.link.goOffline();
  await shop.addParty();
  await phone.launch('/settings');

  await tap('Sign out');

  await see(/1 change is not backed up yet/);
});
