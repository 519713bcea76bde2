import {
  addParty,
  addSaleLine,
  changeLine,
  describeShop,
  enterOpeningBalance,
  fromHome,
  openCounter,
  openReport,
  paySupplier,
  save,
  showBarcode,
  signIn,
  spendCash,
  startReturnOf,
  takePayment,
  tapAll,
  workDay,
} from '../chores';
import { newPhone } from '../phone';
import { choose, see, seeFigure, seeNo, tap, type } from '../user';

const BISCUITS_CODE = '8901030000011';

test('a week of a composition kirana that never enters stock, with a biller on a second phone', async () => {
  const owner = await newPhone();
  const biller = await newPhone();

  await workDay('2027-01-11', owner, [
    setsUpFromTheCatalogue,
    bringsInTheDrawerAndAnOldKhata,
    namesPricesOnTheFirstSale,
  ]);
  await workDay('2027-01-12', owner, [givesBiscuitsTheirBarcode, sellsTwentyRupeesOfSugar]);
  await takesOn(biller, owner);
  await workDay('2027-01-13', biller, [signIn, billerSellsWithNoSignal]);
  await workDay('2027-01-13', owner, [checksTheDrawerAfterTheBiller]);
  await workDay('2027-01-14', owner, [billsRiceOnUdhaar, notesGoodsInTheKhataWithNoBill]);
  await workDay('2027-01-15', owner, [letsFiveRupeesGoAtTheCounter, takesBackTwoKilosOfRice]);
  await workDay('2027-01-16', owner, [remindsRameshAndIsPaid, paysTheSupplierAndTheLightBill]);
  await workDay('2027-01-17', owner, [countsMoneyAndDues, readsStockProfitAndTax]);
});

async function setsUpFromTheCatalogue(owner) {
  await signIn(owner);
  await describeShop('Laxmi Kirana', 'Kirana');
  await tapAll('Composition scheme', 'Add ready-made items for my type of shop', 'Create business');
  await tapAll('Rice (loose)', 'Sugar', 'Soya oil', 'Biscuits', 'Add 4 items');
  await see('Create your first invoice');
}

async function bringsInTheDrawerAndAnOldKhata() {
  await enterOpeningBalance('Cash', '2000');
  await addParty('Customer', { Name: 'Ramesh', Phone: '9812345678', 'Opening balance': '500' });
}

async function namePrice(unit, price) {
  await type(`Price per ${unit}`, price);
  await tap('Add to bill');
  await seeNo('Add to bill');
}

async function namesPricesOnTheFirstSale() {
  await fromHome();
  await openCounter();
  await tap('Rice (loose)');
  await namePrice('kg', '60');
  await changeLine('Rice (loose)', { Quantity: '5' });
  await tap('Sugar');
  await namePrice('kg', '46');
  await tapAll('One more Sugar', 'Got cash');
  await see('Sale of ₹392 saved');
}

async function givesBiscuitsTheirBarcode() {
  await openCounter();
  await tap('Soya oil');
  await namePrice('litre', '130');
  await tap('Scan barcode');
  await showBarcode(BISCUITS_CODE);
  await tapAll(/No item has the barcode/, 'It is already in my items', 'Biscuits');
  await namePrice('packet', '10');
  await changeLine('Biscuits', { Quantity: '6' });
  await tapAll('UPI & more', 'UPI', 'Save sale');
  await see('Sale of ₹190 saved');
}

async function sellsTwentyRupeesOfSugar() {
  await tapAll('Show items', 'Sugar');
  await changeLine('Sugar', { 'Or sell by amount': '20' });
  await tap('Got cash');
  await see('Sale of ₹20 saved');
}

/** The one step that the phone has no screen for: this is the call that the desktop app makes. */
async function takesOn(biller, owner) {
  await owner.syncNow();
  await owner
    .business()
    .office.saveStaff({ phone: biller.number, name: 'Counter', role: 'biller' });
}

async function billerSellsWithNoSignal(biller) {
  await openCounter();
  await tapAll('Soya oil', 'One more Soya oil');
  biller.link.goOffline();
  await tapAll('UPI & more', 'Udhaar');
  await choose('Customer', 'Ramesh');
  await tap('Save sale');
  await see('Sale of ₹260 saved');

  await tapAll('Rice (loose)', 'One more Rice (loose)', 'Scan barcode');
  await showBarcode(BISCUITS_CODE);
  await tap('Got cash');
  await see('Sale of ₹130 saved');

  await fromHome('Bills');
  await see('2 changes waiting to be backed up');
  biller.link.goOnline();
  await seeNo(/waiting to be backed up/);
}

async function checksTheDrawerAfterTheBiller() {
  await fromHome('Books', 'Cash & Bank', 'Day close');
  await seeFigure('Counter', '₹130');
  // 2,000 + 392 + 20 + 130
  await type('Cash you counted', '2542');
  await see('The cash matches.');
}

async function billsRiceOnUdhaar() {
  await tapAll('New sale', 'Ramesh');
  await addSaleLine('Rice (loose)', { Quantity: '10' });
  await save();
  await see(/Bill of Supply/i);
  await seeFigure('Total', '₹600.00');
}

async function notesGoodsInTheKhataWithNoBill() {
  await fromHome('Parties', 'Ramesh', '4', '0', 'You gave');
  await seeFigure('You will get', '₹1,400');

  await addParty('Supplier', { Name: 'Gupta Traders' });
  await tapAll('9', '0', '0', 'You got');
  await seeFigure('You will give', '₹900');
}

async function letsFiveRupeesGoAtTheCounter() {
  await openCounter();
  await tap('Sugar');
  await changeLine('Sugar', { Quantity: '5' });
  await tap('Discount on the bill');
  await type('Discount', '5');
  await tapAll('Done', 'Got cash');
  await see('Sale of ₹225 saved');
}

async function takesBackTwoKilosOfRice() {
  await startReturnOf('INV-0001');
  await changeLine('Rice (loose)', { Quantity: '2' });
  await seeFigure('Total', '₹120');
  await save();
}

async function remindsRameshAndIsPaid(owner) {
  await fromHome('Parties', 'Ramesh', 'Remind');
  expect(owner.sharing.messages[0].text).toMatch(/Ramesh, ₹1,280 is due to Laxmi Kirana/);
  await takePayment('Ramesh', '1000', 'Cash');
}

async function paysTheSupplierAndTheLightBill() {
  await paySupplier('Gupta Traders', '600', 'Cash');
  await spendCash('150', 'Electricity');
}

async function countsMoneyAndDues() {
  // 2,542 + 225 − 150 + 1,000 − 600
  await seeFigure('Cash', '₹3,017');
  await seeFigure('Bank', '₹190');
  // 500 + 260 + 600 + 40 − 120 − 1,000
  await seeFigure('You will get', '₹280');
  await seeFigure('You will give', '₹300');
}

async function readsStockProfitAndTax() {
  await openReport('Stock');
  await seeFigure('Stock value', '₹0');
  // Rice: 5 + 2 + 10 sold, and 2 back.
  await see(/[-−]15 kg/);

  // Bills of 392 + 190 + 20 + 260 + 130 + 600 + 225 − 120, of which 15 kg of rice is exempt.
  await openReport('Turnover for CMP-08');
  await tap('This quarter');
  await seeFigure('Turnover', '₹1,697');
  await seeFigure('Taxable sales', '₹797.00');
  await seeFigure('Composition tax at 1%', '₹7.98');

  // 1,697 + 40 with no bill − 900 of goods − 150 of electricity
  await openReport('Profit and Loss');
  await seeFigure('Net profit', '₹687');
}
