import { act, screen, waitFor } from '@testing-library/react-native';

import { rupees, units } from '@bahi/core/test/shop';

import { countStock } from '../chores';
import { ownersPhone } from '../phone';
import { onItemPage } from '../shops';
import { see, seeFigure, tap, type } from '../user';

async function setReorderLevel(level) {
  await tap('Edit');
  await type('Reorder level', level);
  await tap('Save');
}

async function alerted() {
  const { phone } = await onItemPage();
  await setReorderLevel('10');
  await waitFor(() => expect(phone.dailyAlert.scheduled).not.toBeNull());
  return phone;
}

test('permission is asked for when a reorder level is set, and not before', async () => {
  const { phone } = await onItemPage();
  expect(phone.dailyAlert.timesAsked).toBe(0);

  await setReorderLevel('5');

  expect(phone.dailyAlert.timesAsked).toBe(1);
});

test('the daily alert names what is low', async () => {
  expect((await alerted()).dailyAlert.scheduled).toMatchObject({
    title: '1 item is running low',
    body: 'Shree Electricals: LED bulb',
  });
});

test('the alert is cancelled once nothing is low', async () => {
  const phone = await alerted();

  await countStock('11');

  await waitFor(() => expect(phone.dailyAlert.scheduled).toBeNull());
});

test('the alert outlives closing the app', async () => {
  const phone = await alerted();

  screen.unmount();

  expect(phone.dailyAlert.scheduled).not.toBeNull();
});

test('signing out cancels the alert', async () => {
  const phone = await alerted();

  await act(() => phone.session.signOut());

  await waitFor(() => expect(phone.dailyAlert.scheduled).toBeNull());
});

test('a tap on the alert opens the low-stock list', async () => {
  const phone = await alerted();

  act(() => phone.dailyAlert.tap());

  await see('Draft purchase orders');
});

test('refusing the permission breaks nothing', async () => {
  const { phone } = await onItemPage();
  phone.dailyAlert.allows = false;

  await setReorderLevel('10');
  await setReorderLevel('12');

  await seeFigure('Reorder level', '12 pcs');
  expect(phone.dailyAlert).toMatchObject({ timesAsked: 1, scheduled: null });
});

test("after a refusal, the low-stock list leads to the phone's settings", async () => {
  const { phone } = await onItemPage();
  phone.dailyAlert.allows = false;
  await setReorderLevel('10');
  await phone.restart('/items?filter=low');

  await tap('Remind me of low stock every morning');

  expect(phone.openSystemSettings).toHaveBeenCalled();
});

test('one tap drafts an order to the last supplier', async () => {
  const { phone, shop } = await ownersPhone();
  const bulb = await shop.addItem({ reorderLevel: units(5) });
  const party = await shop.addParty({ type: 'supplier', name: 'Mehta Traders' });
  await shop.buy(bulb, 4, rupees(60), { party });
  await phone.launch('/items?filter=low');

  await tap('Draft purchase orders');

  await see('Mehta Traders');
});
