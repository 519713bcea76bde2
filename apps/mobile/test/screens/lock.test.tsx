import { countPending } from '@bahi/core/books';
import { rupees } from '@bahi/core/test/shop';

import { codeSentTo, freshNumber, ownersPhone } from '../phone';
import { see, seeFigure, seeNo, tap, type } from '../user';

async function enter(pin) {
  for (const digit of pin) await tap(digit);
}

async function enterWrongPins(triesLeftAfterEach) {
  for (const left of triesLeftAfterEach) {
    await enter('9876');
    await see(left > 0 ? new RegExp(`Wrong PIN. ${left} tr`) : 'Sign in with your mobile number');
  }
}

async function phoneWithPin() {
  const { phone, shop } = await ownersPhone();
  await phone.launch('/app-lock');
  await tap('Lock with a PIN');
  await enter('1234');
  await enter('1234');
  await see('Change PIN');
  return { phone, shop };
}

async function leaveFor(phone, seconds, { clockMoves = seconds } = {}) {
  await phone.setAppState('background');
  phone.handset.uptime += seconds * 1000;
  phone.clock.advance(clockMoves * 1000);
  await phone.setAppState('active');
}

async function signInAs(number) {
  await type('Mobile number', number);
  await tap('Get code');
  await see('Enter the code');
  await type('6-digit code', await codeSentTo(number));
  await tap('Sign in');
}

test('check 11: two minutes away brings the PIN screen, and five wrong PINs force a sign-in', async () => {
  const { phone } = await phoneWithPin();

  await leaveFor(phone, 120);
  await see('Enter your PIN');
  await enterWrongPins([4, 3, 2, 1, 0]);

  await phone.restart();
  await see('Sign in with your mobile number');
});

test('half a minute away does not lock', async () => {
  const { phone } = await phoneWithPin();

  await leaveFor(phone, 30);

  await seeNo('Enter your PIN');
});

test('setting the clock back does not skip the lock', async () => {
  const { phone } = await phoneWithPin();

  await leaveFor(phone, 20, { clockMoves: -3600 });

  await see('Enter your PIN');
});

test('a link that starts the app shows its screen only after the PIN', async () => {
  const { phone } = await phoneWithPin();

  await phone.restart('/settings');
  await see('Enter your PIN');
  await seeNo('Business details');

  await enter('1234');
  await see('Business details');
});

test('the count of wrong PINs survives a restart', async () => {
  const { phone } = await phoneWithPin();
  await phone.restart();
  await enterWrongPins([4, 3]);

  await phone.restart();

  await enter('9876');
  await see('Wrong PIN. 2 tries left.');
});

test('a fingerprint unlocks, and a wrong one does not', async () => {
  const { phone } = await phoneWithPin();
  await tap('Unlock with fingerprint or face');
  phone.handset.fingerMatches = false;
  await phone.restart();
  await see('Enter your PIN');

  phone.handset.fingerMatches = true;
  await tap('Unlock with fingerprint or face');

  await see("Today's sales");
});

test('with the lock on, the app is hidden in the task switcher', async () => {
  const { phone } = await phoneWithPin();

  expect(phone.handset.hiddenInTaskSwitcher).toBe(true);
});

test('a lock whose PIN stayed on the old phone is gone after signing in', async () => {
  const { phone } = await phoneWithPin();
  await phone.session.signOut();
  await phone.secrets.remove(`pin.${phone.number.replace('+', '')}`);
  await signInAs(phone.number);
  await see("Today's sales");

  await phone.restart();

  await see("Today's sales");
});

test('signing out and in again keeps the lock', async () => {
  const { phone } = await phoneWithPin();
  await phone.session.signOut();
  await signInAs(phone.number);
  await see("Today's sales");

  await phone.restart();

  await see('Enter your PIN');
});

async function lockedOutWithUnsentSale() {
  const { phone, shop } = await phoneWithPin();
  phone.link.goOffline();
  await shop.sell(await shop.addItem({ salePrice: rupees(870), gstRate: 0 }), 1);
  await phone.restart();
  await enterWrongPins([4, 3, 2, 1, 0]);
  phone.link.goOnline();
  return phone;
}

test('unsent bills outlive five wrong PINs, and are sent after the next sign-in', async () => {
  const phone = await lockedOutWithUnsentSale();

  await signInAs(phone.number);

  await seeFigure("Today's sales", '₹870');
  await phone.syncNow();
  expect(await countPending(phone.business().books)).toBe(0);
});

test('another account that signs in on the phone sees none of them', async () => {
  await lockedOutWithUnsentSale();

  await signInAs(freshNumber());

  await see('Set up your business');
});
