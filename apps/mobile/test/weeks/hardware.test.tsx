import { waitFor } from '@testing-library/react-native';

import { GSTINS } from '@bahi/core/test/shop';

import {
  addItem,
  addParty,
  addPurchaseLine,
  addSaleLine,
  changeLine,
  describeShop,
  enterOpeningBalance,
  fromHome,
  openReport,
  paySupplier,
  save,
  signIn,
  spendCash,
  startReturnOf,
  takePayment,
  tapAll,
  workDay,
} from '../chores';
import { newPhone } from '../phone';
import { choose, see, seeFigure, tap, type } from '../user';

test('a week of a hardware wholesaler with two godowns and an accountant', async () => {
  const phone = await newPhone();

  await workDay('2027-01-25', phone, [setsUpWithASecondGodown, listsItsGoods, listsItsParties]);
  await workDay('2027-01-26', phone, [
    ordersALoadAndReceivesItInTheYard,
    bringsThirtyBagsToTheShop,
  ]);
  await workDay('2027-01-27', phone, [quotesABuilderAndWinsTheOrder]);
  await workDay('2027-01-28', phone, [sendsPipeToAnotherStateWithFreight]);
  await workDay('2027-01-29', phone, [letsTheBuilderPassTheCreditLimit]);
  await workDay('2027-01-30', phone, [takesBackTenBags, collectsAndPays]);
  await workDay('2027-02-01', phone, [
    countsMoneyAndDues,
    matchesTheBankStatement,
    readsStockAndProfit,
    suppliesTheMissingHsn,
    sendsJanuaryToTheAccountant,
    filesGstr1,
  ]);
});

async function setsUpWithASecondGodown(phone) {
  await signIn(phone);
  await describeShop('Deccan Hardware', 'Hardware');
  await tap('Create business');
  await see('Create your first invoice');
  await enterOpeningBalance('Cash', '5000');
  await enterOpeningBalance('Bank', '100000');
  await fromHome('Items', 'More', 'Keep stock in another place', 'Add godown');
  await type('Name', 'Yard');
  await save();
}

async function listsItsGoods() {
  await addItem({
    'Item name': 'Cement',
    Unit: 'bag',
    'GST rate': '18%',
    'HSN or SAC': '2523',
    'Sale price': '350',
    'Purchase price': '300',
    'Opening stock': '20',
  });
  await addItem({
    'Item name': 'PVC pipe',
    Unit: 'metre',
    'GST rate': '18%',
    'HSN or SAC': '3917',
    'Sale price': '100',
    'Purchase price': '70',
  });
}

async function listsItsParties() {
  await addParty('Customer', {
    Name: 'Patil Builders',
    GSTIN: GSTINS.maharashtra,
    Address: 'Baner, Pune',
    'Credit limit': '50000',
  });
  await addParty('Customer', { Name: 'Hubli Traders', GSTIN: GSTINS.karnataka, Address: 'Hubli' });
  await addParty('Supplier', { Name: 'Shivalik Depot', GSTIN: GSTINS.chandigarh });
}

async function chooseTheYard() {
  await tap('More details');
  await choose('Godown', 'Yard');
  await tap('Done');
}

async function ordersALoadAndReceivesItInTheYard() {
  await fromHome('Books', 'New bill', 'Purchase order');
  await choose('Supplier', 'Shivalik Depot');
  await addPurchaseLine('Cement', { Quantity: '200', 'Rate per bag': '310' });
  await addPurchaseLine('PVC pipe', { Quantity: '100' });
  await chooseTheYard();
  // 62,000 + 7,000, at 18%
  await seeFigure('IGST', '₹12,420.00');
  await save();
  await tap('Convert to purchase bill');
  await tap('Keep old prices');
  await see('Unpaid');
}

async function bringsThirtyBagsToTheShop() {
  await fromHome('Items', 'Cement', 'Move');
  await choose('From godown', '200 bags');
  await type('Quantity', '30');
  await save();
  await seeFigure('Shop', '50 bags');
  await seeFigure('Yard', '170 bags');
}

async function quotesABuilderAndWinsTheOrder() {
  await fromHome('Books', 'New bill', 'Estimate');
  await choose('Customer', 'Patil Builders');
  await addSaleLine('Cement', { Quantity: '100' });
  await chooseTheYard();
  await save();
  await tap('Convert to invoice');
  await see('Unpaid');
  await seeFigure('Total', '₹41,300.00');
}

async function sendsPipeToAnotherStateWithFreight() {
  await tap('New sale');
  await choose('Customer', 'Hubli Traders');
  await addSaleLine('PVC pipe', { Quantity: '40', Discount: '5' });
  await see('0 metres in stock');
  await chooseTheYard();
  await changeLine('Charge or other item', { Name: 'Freight', Rate: '200' });
  // 3,800 + 200, at 18%
  await seeFigure('IGST', '₹720.00');
  await tap('UPI');
  await save();
  await see('Paid');
}

async function letsTheBuilderPassTheCreditLimit() {
  await tapAll('New sale', 'Patil Builders');
  await addSaleLine('Cement', { Quantity: '30' });
  await tap('Save');
  // 41,300 + 12,390 − 50,000
  await see('Patil Builders will be ₹3,690 over the credit limit.');
  await tap('Save anyway');
  await see('Unpaid');
}

async function takesBackTenBags() {
  await startReturnOf('INV-0003');
  await changeLine('Cement', { Quantity: '10' });
  await seeFigure('Total', '₹4,130');
  await save();
}

async function collectsAndPays() {
  await takePayment('Patil Builders', '40000', 'Bank transfer');
  await paySupplier('Shivalik Depot', '50000', 'Bank transfer');
  await spendCash('1500', 'Transport');
}

async function countsMoneyAndDues() {
  await seeFigure('Cash', '₹3,500');
  // 1,00,000 + 4,720 + 40,000 − 50,000
  await seeFigure('Bank', '₹94,720');
  // 41,300 + 12,390 − 4,130 − 40,000
  await seeFigure('You will get', '₹9,560');
  // 81,420 − 50,000
  await seeFigure('You will give', '₹31,420');
}

async function matchesTheBankStatement(phone) {
  const statement = [
    'Date,Description,Debit,Credit',
    '28/01/2027,UPI HUBLI TRADERS,,4720',
    '30/01/2027,NEFT PATIL BUILDERS,,40000',
    '31/01/2027,NEFT SHIVALIK DEPOT,50000,',
  ];
  phone.files.nextPick = { name: 'january.csv', bytes: Buffer.from(statement.join('\n')) };
  await fromHome('Books', 'Cash & Bank', 'Bank', 'Match bank statement', 'Import statement');
  await tapAll('Import', 'Confirm', 'Confirm', 'Confirm');
  await see('Every line is done');
}

async function readsStockAndProfit() {
  await fromHome('Items');
  await see('Yard: 70 · Shop: 30');

  // 100 bags at the newer cost of ₹310, and 60 metres at ₹70.
  await openReport('Stock');
  await seeFigure('Stock value', '₹35,200');

  // Sales of 35,000 + 4,000 + 10,500 − 3,500, less goods of 6,000 + 69,000 − 35,200, less 1,500.
  await openReport('Profit and Loss');
  await tap('Last month');
  await seeFigure('Net profit', '₹4,700');

  // The 1,11,000 that the books began with, and the profit.
  await openReport('Balance Sheet');
  await seeFigure('Your share in the business', '₹1,15,700');
}

async function suppliesTheMissingHsn() {
  await fromHome('Books', 'Reports', 'Send to accountant');
  await see('Freight on INV-0002 has no HSN code. Add it under GSTR-1.');
  await tapAll('GSTR-1', 'Freight');
  await type('HSN', '9965');
  await save();
  await see('Nothing needs fixing.');
}

async function sendsJanuaryToTheAccountant(phone) {
  await fromHome('Books', 'Reports', 'Send to accountant');
  await waitFor(() =>
    expect(phone.sharing.sharedFiles[0]?.name).toBe('2027-01-01-to-2027-01-31-Deccan-Hardware.zip'),
  );
}

async function filesGstr1(phone) {
  await openReport('GSTR-1');
  // 18% of 46,000
  await seeFigure('Tax on sales', '₹8,280');

  await tapAll('Share', 'Share JSON for the GST portal');
  await waitFor(() => expect(phone.sharing.sharedFiles).toHaveLength(2));
  expect(JSON.parse(phone.sharing.sharedFiles[1].content)).toMatchObject({
    b2b: [
      { ctin: GSTINS.maharashtra, inv: [{ val: 41300 }, { val: 12390 }] },
      { ctin: GSTINS.karnataka, inv: [{ val: 4720 }] },
    ],
    cdnr: [{ ctin: GSTINS.maharashtra, nt: [{ val: 4130 }] }],
  });

  await tapAll('Mark as filed', 'Mark as filed');
  await see('Filed. Bills of these dates are locked.');
}
