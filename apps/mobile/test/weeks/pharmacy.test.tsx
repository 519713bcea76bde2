import { screen } from '@testing-library/react-native';

import { GSTINS } from '@bahi/core/test/shop';

import {
  addPurchaseLine,
  changeLine,
  describeShop,
  enterOpeningBalance,
  fill,
  fromHome,
  openCounter,
  openReport,
  paySupplier,
  save,
  signIn,
  startReturnOf,
  tapAll,
  workDay,
} from '../chores';
import { newPhone } from '../phone';
import { choose, see, seeFigure, seeNo, tap, type } from '../user';

const TABLETS = 'Paracetamol tablets';
const SYRUP = 'Cough syrup';

test('a week of a pharmacy with batches and loose tablets', async () => {
  const phone = await newPhone();

  await workDay('2027-01-11', phone, [
    setsUpFromTheCatalogue,
    makesAStripFifteenTablets,
    entersTheFirstDelivery,
  ]);
  await workDay('2027-01-12', phone, [
    sellsFourLooseTabletsFromTheOlderBatch,
    sellsTwoBottlesByUpi,
  ]);
  await workDay('2027-01-13', phone, [sellsThreeStripsAcrossTwoBatches]);
  await workDay('2027-01-14', phone, [refundsOneBottle]);
  await workDay('2027-01-15', phone, [
    isStoppedFromSellingExpiredSyrup,
    sendsThreeBottlesBackAndWritesOffOne,
  ]);
  await workDay('2027-01-16', phone, [reordersWhatIsLow, paysPartOfTheDelivery]);
  await workDay('2027-01-17', phone, [countsMoneyAndDues, readsStockProfitAndTax]);
});

async function setsUpFromTheCatalogue(phone) {
  await signIn(phone);
  await describeShop('Jeevan Medical', 'Pharmacy');
  await tapAll('Add ready-made items for my type of shop', 'Create business');
  await tapAll(TABLETS, SYRUP, 'Add 2 items');
  await see('Create your first invoice');
  await enterOpeningBalance('Cash', '1000');
}

async function makesAStripFifteenTablets() {
  await fromHome('Items', TABLETS, 'Edit');
  await fill({ '1 strip holds': '15', 'Reorder level': '150' });
  await save();
}

async function entersTheFirstDelivery() {
  await fromHome('Purchase', 'Supplier', 'Add supplier');
  await fill({ Name: 'Medico Agencies', GSTIN: GSTINS.maharashtra });
  await tap('Add');
  await tap("Supplier's bill no.");
  await type('Number', 'MA/881');
  await tap('Done');
  for (const [name, unit, Quantity, rate, batch, Expiry, MRP] of [
    [TABLETS, 'strip', '2', '20', 'P1', '03/27', '33.70'],
    [TABLETS, 'strip', '10', '22', 'P2', '12/28', '35'],
    [SYRUP, 'bottle', '5', '60', 'C1', '14/01/27', '105'],
  ]) {
    await addPurchaseLine(name, {
      Quantity,
      [`Rate per ${unit}`]: rate,
      'Batch number': batch,
      Expiry,
      MRP,
    });
  }
  // 40 + 220 + 300, and 5%
  await seeFigure('Total', '₹588');
  await save();
  await tap('Update prices');
}

async function acceptMrpAsPrice() {
  await tap('Add to bill');
  await seeNo('Add to bill');
}

async function sellsFourLooseTabletsFromTheOlderBatch() {
  await openCounter();
  await tap(TABLETS);
  await acceptMrpAsPrice();
  await tapAll('1 strip', 'tablet');
  await type('Quantity', '4');
  await tap('Done');
  // 4 × 33.70 ÷ 15
  await see('₹8.99 · P1');
  await tap('Got cash');
  await see('Sale of ₹9 saved');
}

async function sellsTwoBottlesByUpi() {
  await tap(SYRUP);
  await acceptMrpAsPrice();
  await tapAll(`One more ${SYRUP}`, 'UPI & more', 'UPI', 'Save sale');
  await see('Sale of ₹210 saved');
}

async function sellsThreeStripsAcrossTwoBatches() {
  await openCounter();
  await tap(TABLETS);
  await changeLine(TABLETS, { Quantity: '3' });
  // The last 26 tablets at ₹33.70 a strip, and 19 at ₹35.
  await see('₹58.41 · P1');
  await see('₹44.33 · P2');
  await tap('Got cash');
  await see('Sale of ₹103 saved');
}

async function refundsOneBottle() {
  await startReturnOf('CS-0002');
  await tapAll(`One more ${SYRUP}`, 'Save');
  await see("GST rules want the buyer's name and address on this bill.");
  await tap('Save anyway');
  await seeNo('Save');
  await seeFigure('Total', '₹105.00');
}

async function isStoppedFromSellingExpiredSyrup() {
  await openCounter();
  await tapAll(SYRUP, 'Got cash');
  await see('Choose a batch for Cough syrup.');
  await tap(SYRUP);
  await choose('Batch number', /C1/);
  await tapAll('Done', 'Got cash');
  await see('Cough syrup: batch C1 expired on 14/01/2027.');
  await tapAll('Cancel', 'Clear bill', 'Clear bill');
}

async function sendsThreeBottlesBackAndWritesOffOne() {
  await startReturnOf('Medico Agencies');
  await changeLine(SYRUP, { Quantity: '3' });
  await seeFigure('Total', '₹189');
  await save();

  await fromHome('Items', 'Expiring', SYRUP, 'Write off', 'Expired');
  await type('Quantity', '1');
  await save();
  await seeFigure('In stock', '0 bottles');
}

async function reordersWhatIsLow() {
  await tapAll('1 item is running low', 'Draft purchase orders');
  await see('Medico Agencies');
}

function paysPartOfTheDelivery() {
  return paySupplier('Medico Agencies', '300', 'Cash');
}

async function countsMoneyAndDues() {
  // 1,000 + 9 + 103 − 300
  await seeFigure('Cash', '₹812');
  await seeFigure('Bank', '₹105');
  await seeFigure('You will get', '₹0');
  // 588 − 189 − 300
  await seeFigure('You will give', '₹99');
}

async function readsStockProfitAndTax() {
  // 180 − 4 − 45 tablets, all from the 150 that cost ₹220.
  await openReport('Stock');
  await see(/131 tablets/);
  await seeFigure('Stock value', '₹192.13');

  // Before tax, 8.57 + 200 + 55.63 + 42.21 − 100 was sold, out of goods of 560 − 180 − 192.13.
  // Rounding the bills gained 0.01 + 0.26.
  await openReport('Profit and Loss');
  await seeFigure('Net sales', '₹206.41');
  await seeFigure('Cost of goods sold', '₹187.87');
  await seeFigure('Net profit', '₹18.81');

  // Tax of 0.42 + 10 + 2.78 + 2.12 − 5, against credit of 28 − 9.
  await openReport('GSTR-3B summary');
  await tap('This month');
  expect(await screen.findByLabelText(/^Credit used ₹10.32/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Credit carried forward ₹8.68/)).toBeOnTheScreen();
  await seeFigure('Tax to pay', '₹0');
}
