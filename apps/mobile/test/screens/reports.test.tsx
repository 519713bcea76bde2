import { fireEvent, screen } from 'expo-router/testing-library';

import { GSTINS, shopOver } from '@bahi/core/test/shop';

import { addItem, addParty, addSaleLine, fromHome, openReport, save, takePayment } from '../chores';
import { billersPhone, ownersPhone, signedInPhone } from '../phone';
import { choose, pickDate, see, seeFigure, seeNo, tap, type } from '../user';

async function shopWithASale(date, item = {}) {
  const { phone, shop } = await ownersPhone();
  phone.clock.setDay(date);
  const bulb = await shop.addItem({ openingStock: 10, ...item });
  const party = await shop.addParty({ gstin: GSTINS.maharashtra });
  const bill = await shop.sell(bulb, 2, { party });
  phone.clock.setDay('2027-01-07');
  return { phone, shop, bulb, party, bill };
}

async function sharedFile(phone) {
  await seeNo('Preparing the file');
  expect(phone.sharing.sharedFiles).toHaveLength(1);
  return phone.sharing.sharedFiles[0];
}

async function writeBulbs(kind, customer, quantity) {
  await fromHome('Books', 'New bill', kind);
  await choose('Customer', customer);
  await addSaleLine('LED bulb', { Quantity: quantity });
  await save();
}

test('check 10: after sales in and out of the state, a conversion, a cash sale and a payment, debits equal credits', async () => {
  const { phone } = await ownersPhone();
  await phone.launch();
  await addItem({
    'Item name': 'LED bulb',
    Unit: 'pcs',
    'GST rate': '18%',
    'Sale price': '100',
    'Purchase price': '60',
    'Opening stock': '10',
  });
  await addParty('Customer', { Name: 'Ganesh Stores', 'Opening balance': '900' });
  await addParty('Customer', { Name: 'Hubli Traders', GSTIN: GSTINS.karnataka, Address: 'Hubli' });
  await writeBulbs('Invoice', 'Ganesh Stores', '2');
  await writeBulbs('Invoice', 'Hubli Traders', '2');
  await writeBulbs('Estimate', 'Ganesh Stores', '1');
  await tap('Convert to invoice');
  await see('Unpaid');
  await takePayment('Ganesh Stores', '236', 'Cash');
  await fromHome('Cash sale', 'LED bulb', 'Got cash');

  await openReport('Trial Balance');

  await seeFigure('Cash', 'Debit ₹354.00');
  await seeFigure('Sales', 'Credit ₹600.00');
  // Cash 354, debtors 1,254 and stock 600, against capital 1,500, sales 600 and tax 108.
  await seeFigure('Total', 'Debit ₹2,208.00 Credit ₹2,208.00');
});

test('a preset or any dates change what a report covers', async () => {
  const { phone } = await shopWithASale('2026-12-10');
  await phone.launch('/report/salesByBill');
  await see('Nothing for these dates');

  await tap('Last month');
  await seeFigure('Net sales', '₹236');

  await tap('Choose dates');
  await pickDate('To', '2026-12-09');
  await seeFigure('Net sales', '₹0');
});

test("a day's row opens its bills, and a bill's row opens the bill", async () => {
  const { phone, bill } = await shopWithASale('2027-01-05');
  await phone.launch('/report/salesByBill');

  await tap('Days');
  await tap(/^05\/01\/2027 ₹236/);
  await tap(/^Ganesh Stores ₹236/);

  expect(screen).toHavePathname(`/document/${bill.id}`);
});

test('a link with nonsense for dates opens the usual ones', async () => {
  const { phone } = await shopWithASale('2027-01-05');

  await phone.launch('/report/profitAndLoss?from=soon&to=2027-13-45');

  await seeFigure('Net profit', '₹80');
});

test.each([
  ['Share PDF', 'Balance-Sheet-2027-01-07.pdf'],
  ['Share Excel', 'Balance-Sheet-2027-01-07.xlsx'],
])('%s hands the report to the share sheet', async (button, name) => {
  const { phone } = await shopWithASale('2027-01-05');
  await phone.launch('/report/balanceSheet');

  await tap(button);

  expect(await sharedFile(phone)).toMatchObject({ name });
});

test('a cancelled export shares nothing', async () => {
  const { phone } = await shopWithASale('2026-12-10');
  await phone.launch('/report/salesByBill');

  fireEvent.press(await screen.findByRole('button', { name: 'Share Excel' }));
  fireEvent.press(screen.getByLabelText('Cancel'));

  await see('Share Excel');
  expect(phone.sharing.sharedFiles).toEqual([]);
});

test('one tap sends last month to the accountant', async () => {
  const { phone } = await shopWithASale('2026-12-10');
  await phone.launch('/books?tab=reports');

  await tap('Send to accountant');

  expect((await sharedFile(phone)).name).toBe('2026-12-01-to-2026-12-31-Shree-Electricals.zip');
});

test('a missing HSN code is typed once, and the GSTR-1 then carries it', async () => {
  const { phone } = await shopWithASale('2026-12-10', { hsn: '' });
  await phone.launch('/gst-return');
  await see('HSN code missing');

  await tap(/LED bulb/);
  await type('HSN', '853');
  await tap('Save');
  await see('An HSN code has 4, 6 or 8 digits.');
  await type('HSN', '8539');
  await tap('Save');
  await see('Nothing needs fixing.');
  await tap('Share');
  await tap('Share JSON for the GST portal');

  expect(JSON.parse((await sharedFile(phone)).content).hsn.hsn_b2b).toMatchObject([
    { hsn_sc: '8539', txval: 200 },
  ]);
});

test('a filed month is locked until the owner reopens it', async () => {
  const { phone, shop, bulb } = await shopWithASale('2026-12-10');
  await phone.launch('/gst-return');

  await tap('Mark as filed');
  await tap('Mark as filed');
  await see('Filed. Bills of these dates are locked.');
  await expect(shop.sell(bulb, 1, { date: '2026-12-11' })).rejects.toThrow('common.periodFiled');

  await tap('Reopen');
  await tap('Reopen');
  await seeNo('Filed. Bills of these dates are locked.');
});

test('a month that is not over cannot be marked as filed', async () => {
  const { phone } = await shopWithASale('2027-01-05');

  await phone.launch('/gst-return?from=2027-01-01&to=2027-01-31');

  await see('Share');
  await seeNo('Mark as filed');
});

test("a second phone's bill that syncs after filing is kept and flagged", async () => {
  const { phone, bulb } = await shopWithASale('2026-12-10');
  await phone.launch('/gst-return');
  const second = await signedInPhone(phone.number);
  await second.business().sync.idle();
  await shopOver(second.business().books).sell(bulb, 1, { date: '2026-12-31' });
  await tap('Mark as filed');
  await tap('Mark as filed');
  await see('Filed. Bills of these dates are locked.');

  await second.syncNow();
  await phone.syncNow();
  await phone.open('/books?tab=reports');
  await tap(/changed after filing/);

  await see('INV-0002');
  await seeFigure('Tax on sales', '₹54');
});

test('an unregistered shop is offered no GST report, and a link to one leads Home', async () => {
  const { phone } = await ownersPhone({ gstin: '', scheme: 'unregistered' });
  await phone.launch('/books?tab=reports');
  await see('Trial Balance');
  await seeNo(/GST|HSN/);

  await phone.open('/report/gstr3b');

  await see('Create your first invoice');
});

test("a biller's link to a report leads Home", async () => {
  const biller = await billersPhone((await ownersPhone()).phone);

  await biller.launch('/report/profitAndLoss');

  expect(screen).toHavePathname('/');
});
