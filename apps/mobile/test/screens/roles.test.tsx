import { rupees } from '@bahi/core/test/shop';

import { billersPhone, ownersPhone } from '../phone';
import { see, seeNo, tap } from '../user';

async function shopWithBiller() {
  const { phone: owner, shop } = await ownersPhone();
  await shop.addParty({ openingBalance: rupees(7777) });
  return { owner, biller: await billersPhone(owner) };
}

test('an owner has the Reports and Cash & Bank tabs', async () => {
  const { phone } = await ownersPhone();
  await phone.launch();

  await tap('Books');

  await see('Reports');
  await see('Cash & Bank');
});

test('check 12: a biller has no Reports or Cash & Bank tab', async () => {
  const { biller } = await shopWithBiller();
  await biller.launch();

  await tap('Bills');

  await seeNo('Books');
  await seeNo('Reports');
  await seeNo('Cash & Bank');
});

test("a biller's Home has no balances", async () => {
  const { biller } = await shopWithBiller();

  await biller.launch();

  await see('Shree Electricals');
  await seeNo(/₹/);
});

test.each([
  '/report/trialBalance',
  '/books?tab=reports',
  '/expense/new',
  '/edit-business',
  '/edit-document?kind=purchaseBill',
])('a link to %s takes a biller to Home', async (link) => {
  const { biller } = await shopWithBiller();

  await biller.launch(link);

  await see('Shree Electricals');
});

test('a removed biller loses the business from the phone', async () => {
  const { owner, biller } = await shopWithBiller();
  await biller.launch();

  await owner.business().office.removeStaff(biller.number);
  await biller.syncNow();

  await see('The owner has removed you from the business.');
  await seeNo('Shree Electricals');
});

test('the owner reads the staff roles on the phone', async () => {
  const { owner } = await shopWithBiller();

  await owner.launch('/staff');

  await see('Biller');
});
