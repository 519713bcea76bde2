import { catchUpInBackground } from '@/features/recurring/catch-up';
import { listWaitingDrafts, pauseRecurring, saveRecurring } from '@bahi/core/recurring';
import { createSession } from '@bahi/core/session';

import { ownersPhone, signedInPhone } from '../phone';
import { pickDate, see, tap } from '../user';

async function withInvoice() {
  const { phone, shop } = await ownersPhone();
  const invoice = await shop.sell(await shop.addItem(), 1, { party: await shop.addParty() });
  return { phone, shop, invoice };
}

async function repeatingOnThe1st() {
  const { phone, shop, invoice } = await withInvoice();
  const monthly = { frequency: 'monthly', nextDate: '2027-02-01', endDate: null };
  return { phone, shop, id: await saveRecurring(shop.books, invoice.id, monthly) };
}

test('an invoice is chosen and set to repeat every week', async () => {
  const { phone } = await withInvoice();
  await phone.launch('/recurring');

  await tap('Choose an invoice to repeat');
  await tap('Ganesh Stores');
  await tap('Every week');
  await tap('Save');

  await see('Next 14/01/2027');
});

test('an end date before the next date is refused beside its field', async () => {
  const { phone, invoice } = await withInvoice();
  await phone.launch(`/edit-recurring?templateId=${invoice.id}`);

  await pickDate('End date', '2027-01-20');
  await tap('Save');

  await see('The end date cannot be before the next date.');
});

test('opening the app makes the missed drafts, and Home leads to them', async () => {
  const { phone } = await repeatingOnThe1st();
  phone.clock.setDay('2027-03-04');
  await phone.launch();

  await tap('2 recurring invoices are ready to check');

  await see('01/02/2027');
  await see('Next 01/04/2027');
});

test('coming back to the app on a later day makes the draft', async () => {
  const { phone } = await repeatingOnThe1st();
  await phone.launch();
  await phone.setAppState('background');

  phone.clock.setDay('2027-02-01');
  await phone.setAppState('active');

  await see('1 recurring invoice is ready to check');
});

test('the background task makes the draft with no screen open', async () => {
  const { phone } = await repeatingOnThe1st();
  await phone.session.stop();
  phone.session = createSession(phone);
  phone.clock.setDay('2027-02-01');

  await catchUpInBackground(phone.session);

  expect(await listWaitingDrafts(phone.business().books)).toMatchObject([{ date: '2027-02-01' }]);
});

test('two phones that catch up with no signal end with one draft for each date', async () => {
  const { phone } = await repeatingOnThe1st();
  await phone.syncNow();
  const second = await signedInPhone(phone.number);
  for (const each of [phone, second]) {
    each.link.goOffline();
    each.clock.setDay('2027-03-04');
    await catchUpInBackground(each.session);
  }

  for (const each of [phone, second, phone]) {
    each.link.goOnline();
    await each.syncNow();
  }

  expect(await listWaitingDrafts(phone.business().books)).toHaveLength(2);
  expect(await listWaitingDrafts(second.business().books)).toHaveLength(2);
});

test('a phone hears of a pause on another before it makes any draft', async () => {
  const { phone, shop, id } = await repeatingOnThe1st();
  await phone.syncNow();
  const second = await signedInPhone(phone.number);
  await pauseRecurring(shop.books, id);
  await phone.syncNow();

  second.clock.setDay('2027-03-04');
  await catchUpInBackground(second.session);

  expect(await listWaitingDrafts(second.business().books)).toEqual([]);
});

test('a paused schedule says so in the list', async () => {
  const { phone } = await repeatingOnThe1st();
  await phone.launch('/recurring');

  await tap('Ganesh Stores');
  await tap('Pause');
  await tap('Close');

  await see('Paused');
});
