import { Text } from '@/components';
import { getRecord } from '@bahi/core/books';
import { rupees } from '@bahi/core/test/shop';

import { tapAll } from '../chores';
import { billersPhone, signedInPhone } from '../phone';
import { kirana } from '../shops';
import { choose, countTaps, see, seeFigure, seeNo, tap, type } from '../user';

// Every word on a screen is drawn by Text, so its calls tell what a tap has drawn again.
jest.mock('@/components/Text', () => {
  const real = jest.requireActual('@/components/Text');
  return { ...real, Text: jest.fn(real.Text) };
});

test('check 8: a cash sale made offline is pending, then reaches a second phone', async () => {
  const { phone } = await kirana();
  await phone.launch();
  phone.link.goOffline();

  await tapAll('Cash sale', 'Tea', 'Got cash');
  await see('Sale of ₹150 saved');
  await tap('Back');
  await see('1 change waiting to be backed up');

  phone.link.goOnline();
  await seeNo(/waiting to be backed up/);

  const second = await signedInPhone(phone.number);
  await second.launch('/books?tab=bills');
  await see(/CS-0001/);
  await see('₹150');
});

test('a three-item cash sale takes five taps from Home, and the next takes four', async () => {
  const { phone, shop } = await kirana();
  await phone.launch();

  async function sellThree() {
    await tapAll('Soap', 'Tea', 'Sugar', 'Got cash');
    await see('Sale of ₹236 saved');
  }
  const first = await countTaps(() => tap('Cash sale').then(sellThree));
  const next = await countTaps(sellThree);

  expect([first, next]).toEqual([5, 4]);
  expect(await shop.cash()).toBe(rupees(472));
});

test('a stepper tap redraws its own line and the total, and nothing else', async () => {
  const { phone } = await kirana();
  await phone.launch('/cash-sale');
  await tapAll('Soap', 'Tea');
  await seeFigure('Total', '₹190');
  jest.mocked(Text).mockClear();

  await tap('One more Soap');

  const drawn = new Set(jest.mocked(Text).mock.calls.map(([props]) => props.children));
  expect(drawn).toEqual(new Set(['Soap', '₹80', '2', 'Total', '₹230', 'UPI & more', 'Got cash']));
});

test('short stock is marked on its line and does not stop the sale', async () => {
  const { phone, shop } = await kirana();
  await shop.addItem({ name: 'Matches' });
  await phone.launch('/cash-sale');

  await tap('Matches');
  await see('0 pcs in stock');
  await tap('Got cash');

  await see('Sale of ₹118 saved');
});

test('a note button works out the change, which stays in sight after the sale', async () => {
  const { phone, shop } = await kirana();
  await phone.launch('/cash-sale');

  await tapAll('Tea', 'UPI & more', '₹500', 'Save sale');

  await see('Sale of ₹150 saved');
  await seeFigure('Change to give', '₹350');
  expect(await shop.cash()).toBe(rupees(150));
});

test('a shop with a UPI ID shows its QR code in one tap', async () => {
  const { phone, shop } = await kirana({ upiId: 'shree@examplebank' });
  await phone.launch('/cash-sale');

  await tapAll('Tea', 'UPI & more');
  await see('₹150 · shree@examplebank');
  await tap('Save sale');

  await see('Sale of ₹150 saved');
  expect(await shop.bank()).toBe(rupees(150));
});

test('a split shows a QR for the UPI part and puts the rest on udhaar', async () => {
  const { phone, shop } = await kirana({ upiId: 'shree@examplebank' });
  const customer = await shop.addParty();
  await phone.launch('/cash-sale');
  await tapAll('Tea', 'UPI & more', 'Split');

  await type('Cash given', '20');
  await type('UPI', '100');
  await tap('UPI QR code · ₹100');
  await see('₹100 · shree@examplebank');
  await tap('Done');
  await choose('Customer', 'Ganesh Stores');
  await tap('Save sale');

  await see('Sale of ₹150 saved');
  expect(await shop.bank()).toBe(rupees(100));
  expect(await shop.balanceOf(customer)).toBe(rupees(30));
});

test('udhaar past a credit limit asks first', async () => {
  const { phone, shop } = await kirana();
  const customer = await shop.addParty({ creditLimit: rupees(100) });
  await phone.launch('/cash-sale');
  await tapAll('Tea', 'UPI & more', 'Udhaar');
  await choose('Customer', 'Ganesh Stores');

  await tap('Save sale');

  await see(/credit limit/);
  expect(await shop.balanceOf(customer)).toBe(0);
});

test.each([
  ['Quantity', '0.5', '₹23'],
  ['Or sell by amount', '20', '₹20'],
])('loose sugar with "%s" set to %s comes to %s', async (field, typed, total) => {
  const { phone } = await kirana();
  await phone.launch('/cash-sale');
  await tapAll('Sugar', '1 kg');

  await type(field, typed);
  await tap('Done');

  await seeFigure('Total', total);
});

test('a discount on the bill lessens that sale, and not the next', async () => {
  const { phone, shop } = await kirana();
  await phone.launch('/cash-sale');

  await tapAll('Tea', 'Soap', 'Discount on the bill', '%');
  await type('Discount', '10');
  await tap('Done');
  await see('Discount: ₹19');
  await tapAll('Got cash', 'Tea');

  await seeFigure('Total', '₹150');
  expect(await shop.cash()).toBe(rupees(171));
});

test('a line keeps its own price beside a discount on the bill', async () => {
  const { phone } = await kirana();
  await phone.launch('/cash-sale');
  await tapAll('Tea', 'Soap', 'One more Soap', 'Discount on the bill');

  await type('Discount', '30');
  await tap('Done');

  await seeFigure('Total', '₹200');
  await see('₹80');
});

test('the cart and a held bill are still there after the app is killed', async () => {
  const { phone } = await kirana();
  await phone.launch('/cash-sale');
  await tapAll('Tea', 'Hold', 'Soap');

  await phone.restart('/cash-sale');

  await seeFigure('Total', '₹40');
  await tapAll('On hold: 1', '1 item');
  await seeFigure('Total', '₹150');
});

async function sellJaggeryAt55() {
  await tap('Jaggery');
  await type('Price per pc', '55');
  await tap('Add to bill');
}

test('the first sale of an unpriced item asks its price and remembers it', async () => {
  const { phone, shop } = await kirana();
  const jaggery = await shop.addItem({ name: 'Jaggery', salePrice: null, taxIncluded: true });
  await phone.launch('/cash-sale');

  await sellJaggeryAt55();

  await seeFigure('Total', '₹55');
  expect((await getRecord(shop.books, 'item', jaggery.id)).salePrice).toBe(rupees(55));
});

test("a biller's price holds for that sale alone", async () => {
  const { phone, shop } = await kirana();
  await shop.addItem({ name: 'Jaggery', salePrice: null, taxIncluded: true });
  const biller = await billersPhone(phone);
  await biller.launch('/cash-sale');

  await sellJaggeryAt55();
  await tap('Got cash');

  await see('Sale of ₹55 saved');
  await see('No price yet');
});

test('a misspelt name is found once typing pauses', async () => {
  const { phone } = await kirana();
  await phone.launch('/cash-sale');
  await see('Tea');

  await type('Search name or barcode', 'suger');

  await seeNo('Tea');
  await see('Sugar');
});
