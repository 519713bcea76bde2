import { waitFor } from '@testing-library/react-native';

import { billersPhone, ownersPhone } from '../phone';
import { choose, see, seeFigure, seeNo, tap, type } from '../user';

async function stockedShop() {
  const { phone, shop } = await ownersPhone();
  const bulb = await shop.addItem({ openingStock: 10 });
  return { phone, shop, bulb, party: await shop.addParty({ address: '4 FC Road, Pune' }) };
}

test('check 4: an estimate converts to an invoice in one tap, and only once', async () => {
  const { phone, shop, bulb, party } = await stockedShop();
  const estimate = await shop.issue('estimate', [[bulb, 2]], { party });
  await phone.launch(`/document/${estimate.id}`);

  await tap('Convert to invoice');

  await see('Unpaid');
  await see('LED bulb');
  await seeFigure('Total', '₹236.00');
  await tap(/EST-0001/);
  await see('Converted');
  await seeNo('Convert to invoice');
  await phone.open(`/edit-document?convertId=${estimate.id}`);
  await see('This has already been converted to a bill.');
  expect(await shop.stockOf(bulb)).toBe(8);
});

test('a return starts from its bill, lessens the due, and the next offers what is left', async () => {
  const { phone, shop, bulb, party } = await stockedShop();
  const { id } = await shop.sell(bulb, 5, { party });
  await phone.launch(`/document/${id}`);

  await choose('More', 'Return');
  await tap('One more LED bulb');
  await tap('Save');

  await tap(/INV-0001/);
  await see('₹472 due by 07/01/2027');
  await choose('More', 'Return');
  await see('Up to 4 pcs');
});

test('a return of a bill that is not in the books takes its number as typed', async () => {
  const { phone, shop, bulb } = await stockedShop();
  await phone.launch('/books');

  await choose('New bill', 'Credit note');
  await tap('Ganesh Stores');
  await tap('Original bill no.');
  await type('Number', 'OLD/17');
  await tap('Done');
  await tap('LED bulb');
  await tap('Save');

  await see('Returned');
  await see(/OLD\/17/);
  expect(await shop.stockOf(bulb)).toBe(11);
});

test("a line can be counted in its item's second unit", async () => {
  const { phone, shop } = await ownersPhone();
  await shop.addItem({ gstRate: 0, altUnit: { unit: 'box', factor: 12_000 } });
  await phone.launch('/edit-document?kind=estimate');
  await choose('Add item', /LED bulb/);

  await choose('LED bulb', 'box');
  await tap('Done');

  await see('₹1,200 / box');
  await seeFigure('Total', '₹1,200');
});

test('a draft waits in the list, and gets its number when it is saved', async () => {
  const { phone } = await stockedShop();
  await phone.launch('/books');
  await choose('New bill', 'Invoice');
  await tap('LED bulb');
  await tap('Save as draft');

  await tap(/₹118/);
  await tap('Edit');
  await tap('Save');

  await see('Paid');
  await see(/INV-0001/);
});

test('cancelling a paid bill says how much to hand back', async () => {
  const { phone, shop, bulb } = await stockedShop();
  const { id } = await shop.sell(bulb, 2);
  await phone.launch(`/document/${id}`);

  await choose('More', 'Cancel bill');

  await see(/Hand back the ₹236/);
  await tap('Cancel bill');
  await waitFor(async () => expect(await shop.cash()).toBe(0));
  await see('Cancelled');
});

test('a deleted bill stays in the list as cancelled', async () => {
  const { phone, shop, bulb, party } = await stockedShop();
  await shop.sell(bulb, 2, { party });
  await phone.launch('/books');
  await tap(/Ganesh Stores/);

  await choose('More', 'Delete');
  await tap('Delete');

  await tap('Unpaid');
  await seeNo('Ganesh Stores');
  await tap('Cancelled');
  await see(/INV-0001/);
});

test('the list is searched by name and by number', async () => {
  const { phone, shop, bulb, party } = await stockedShop();
  await shop.sell(bulb, 1, { party });
  await shop.sell(bulb, 1, { party: await shop.addParty({ name: 'Asha Patil' }) });
  await phone.launch('/books');

  await type('Name or no.', 'asha');
  await seeNo('Ganesh Stores');
  await see('Asha Patil');

  await type('Name or no.', '1');
  await seeNo('Asha Patil');
  await see('Ganesh Stores');
});

test('the owner sets the prefix and the next number of a kind', async () => {
  const { phone } = await stockedShop();
  await phone.launch('/numbering');

  await tap(/INV-0001/);
  await type('Prefix', 'A/{FY}/');
  await type('Next number', '0500');
  await tap('Save');

  await seeNo('Prefix');
  await see('A/26-27/0500');
});

test('a biller who follows a link to a purchase lands on Home', async () => {
  const { phone } = await stockedShop();
  const biller = await billersPhone(phone);
  await biller.launch();

  await biller.open('/edit-document?kind=purchaseBill');

  await see('Shree Electricals');
  await seeNo('Supplier');
});
