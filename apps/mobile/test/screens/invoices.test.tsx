import { screen, waitFor } from '@testing-library/react-native';

import { getRecord, listRecords, saveRecord } from '@bahi/core/books';
import { GSTINS, rupees, units } from '@bahi/core/test/shop';

import { billersPhone, ownersPhone, signedInPhone } from '../phone';
import { choose, countTaps, see, seeFigure, seeNo, tap, type } from '../user';

/** Ten ₹100 bulbs at 18%, and Ganesh Stores of Maharashtra unless told. */
async function stockedShop(customer = {}) {
  const { phone, shop } = await ownersPhone();
  const bulb = await shop.addItem({ openingStock: 10 });
  return { phone, shop, bulb, party: await shop.addParty(customer) };
}

async function writeTwoBulbs() {
  await tap('New sale');
  await choose('Customer', /Ganesh Stores/);
  await choose('Add item', /LED bulb/);
  await tap('One more LED bulb');
}

test('check 2: an invoice within the state charges CGST and SGST, and takes the stock', async () => {
  const { phone, shop, bulb } = await stockedShop();
  await phone.launch();

  await writeTwoBulbs();

  await seeFigure('Taxable value', '₹200.00');
  await seeFigure('CGST', '₹18.00');
  await seeFigure('SGST', '₹18.00');
  await seeFigure('Total', '₹236');
  await tap('Save');
  await see('Unpaid');
  await seeFigure('Total', '₹236.00');
  expect(await shop.stockOf(bulb)).toBe(8);
});

test('check 3: an invoice to another state charges IGST alone', async () => {
  const { phone } = await stockedShop({ stateCode: '29' });
  await phone.launch();

  await writeTwoBulbs();

  await seeFigure('IGST', '₹36.00');
  await seeNo(/[CS]GST/);
  await tap('Save');
  await seeFigure('IGST 18%', '36.00');
  await seeNo(/[CS]GST/);
});

test('check 6: a credit sale past the limit warns before it is saved, and the owner may go on', async () => {
  const { phone, shop } = await ownersPhone();
  await shop.addItem({ openingStock: 10, gstRate: 0 });
  const party = await shop.addParty({ creditLimit: rupees(1000), openingBalance: rupees(900) });
  await phone.launch();
  await writeTwoBulbs();

  await tap('Save');

  await see('Ganesh Stores will be ₹100 over the credit limit.');
  expect(await shop.balanceOf(party)).toBe(rupees(900));
  await tap('Save anyway');
  await see('Unpaid');
  expect(await shop.balanceOf(party)).toBe(rupees(1100));
});

test('a biller is held to the credit limit, and can save once the bill is paid', async () => {
  const { phone } = await stockedShop({ creditLimit: rupees(1000), openingBalance: rupees(900) });
  await (await billersPhone(phone)).launch();
  await writeTwoBulbs();

  await tap('Save');

  await see(/would be ₹136 over the credit limit/);
  await seeNo('Save anyway');
  await tap('Cash');
  await tap('Save');
  await see('Paid');
});

test('an invoice made offline waits, syncs, and is on a second phone with its confirmed number', async () => {
  const { phone } = await stockedShop();
  await phone.launch();
  await phone.syncNow();
  phone.link.goOffline();
  await writeTwoBulbs();
  await tap('Save');
  await see('INV-0001-A');
  await tap('Back');
  await see('1 change waiting to be backed up');

  phone.link.goOnline();

  await seeNo(/waiting to be backed up/);
  await (await signedInPhone(phone.number)).launch('/books');
  await tap(/Ganesh Stores/);
  await see('INV-0001');
  await seeFigure('Total', '₹236.00');
});

test('a one-line credit invoice to a recent customer reaches the share sheet in 5 taps', async () => {
  const { phone, shop, bulb, party } = await stockedShop();
  await shop.sell(bulb, 1, { party });
  await phone.launch();

  const taps = await countTaps(async () => {
    await tap('New sale');
    await tap('Ganesh Stores');
    await tap('LED bulb');
    await tap('Save');
    await tap('Share');
  });

  expect(taps).toBe(5);
  await waitFor(() => expect(phone.sharing.sharedFiles[0]?.html).toContain('INV-0002'));
  expect(await shop.balanceOf(party)).toBe(rupees(236));
});

test('an unfinished bill survives the app being killed', async () => {
  const { phone } = await stockedShop();
  await phone.launch();
  await writeTwoBulbs();

  await phone.restart();

  await tap('Unfinished bill: Ganesh Stores');
  await seeFigure('Total', '₹236');
  await tap('Save');
  await see('Unpaid');
  await tap('Back');
  await seeNo(/Unfinished bill/);
});

test('a bill that was left on purpose does not come back', async () => {
  const { phone } = await stockedShop();
  await phone.launch();
  await writeTwoBulbs();

  await tap('Close');
  await tap('Leave');

  await tap('New sale');
  await seeFigure('Total', '₹0');
});

test('a customer and an item are added without leaving the bill', async () => {
  const { phone } = await ownersPhone({ scheme: 'unregistered', gstin: '' });
  await phone.launch('/edit-document?kind=invoice');

  await choose('Customer', 'Add customer');
  await type('Name', 'Asha Patil');
  await tap('Add');
  await choose('Add item', 'New item');
  await type('Item name', 'Torch');
  await type('Sale price', '150');
  await tap('Add to bill');

  await see('Asha Patil');
  await seeFigure('Total', '₹150');
});

test('a discount on the bill shows what it came off', async () => {
  const { phone } = await stockedShop();
  await phone.launch();
  await writeTwoBulbs();

  await tap('Discount on the bill');
  await type('Discount', '30');
  await tap('Done');

  await seeFigure('Subtotal', '₹200.00');
  await seeFigure('Taxable value', '₹170.00');
});

test('discounts, a charge and a part payment all reach the books', async () => {
  const { phone, shop, party } = await stockedShop();
  await phone.launch();
  await writeTwoBulbs();

  await tap('LED bulb');
  await type('Discount', '10');
  await tap('Done');
  await tap('Charge or other item');
  await type('Name', 'Freight');
  await type('Rate', '50');
  await tap('Done');
  await tap('Discount on the bill');
  await type('Discount', '30');
  await tap('Done');
  await tap('Part / other');
  await type('Amount', '100');
  await tap('Done');
  await tap('Save');

  await see('Part paid');
  expect([await shop.cash(), await shop.balanceOf(party)]).toEqual([rupees(100), rupees(136)]);
});

test('the place of supply can differ from the state of the buyer', async () => {
  const { phone } = await stockedShop({ gstin: GSTINS.maharashtra });
  await phone.launch();
  await writeTwoBulbs();

  await tap(/More details/);
  await choose('Place of supply', 'Goa');
  await tap('Done');

  await seeFigure('IGST', '₹36.00');
});

test('a shop with one godown never sees the word', async () => {
  const { phone } = await stockedShop();
  await phone.launch();
  await writeTwoBulbs();

  await tap('LED bulb');

  await see('Rate per pc');
  await seeNo(/godown/i);
});

test('a line can take its goods from another godown', async () => {
  const { phone, shop } = await stockedShop();
  const godownId = await saveRecord(shop.books, 'godown', { name: 'Back room' });
  await phone.launch();
  await writeTwoBulbs();

  await tap('LED bulb');
  await choose('Godown', 'Back room');
  await tap('Done');
  await tap('Save');

  await see('LED bulb: only 0 pcs in stock.');
  await tap('Save anyway');
  await see('Unpaid');
  expect(await listRecords(shop.books, 'document')).toMatchObject([{ lines: [{ godownId }] }]);
});

test('an item that never had stock entered says so on its line, and saves with no question', async () => {
  const { phone, shop } = await ownersPhone();
  await shop.addItem();
  await shop.addParty();
  await phone.launch();

  await writeTwoBulbs();
  await see('0 pcs in stock');
  await tap('Save');

  await see('Unpaid');
});

test('a bill of 1,000 lines is edited and saved, with only its first lines drawn', async () => {
  const { phone, shop, party } = await stockedShop();
  const screw = await shop.addItem({ openingStock: 2000, salePrice: rupees(1), gstRate: 0 });
  const lines = Array.from({ length: 1000 }, (_, size) => [screw, 1, { name: `Screw ${size}` }]);
  const { id } = await shop.issue('invoice', lines, { party });
  await phone.launch(`/edit-document?id=${id}`);

  await tap('One more Screw 0');

  await seeFigure('Total', '₹1,001');
  expect(screen.queryByText('Screw 999')).toBeNull();
  await tap('Save');
  await see('Unpaid');
  const saved = await getRecord(shop.books, 'document', id);
  expect([saved.lines.length, saved.lines[0].qty]).toEqual([1000, units(2)]);
});
