import { getRecord } from '@bahi/core/books';
import { GSTINS, rupees } from '@bahi/core/test/shop';

import { ownersPhone } from '../phone';
import { see, seeFigure, seeNo, tap, type } from '../user';

test('a purchase makes a batch and offers its price, and the next sale takes that batch', async () => {
  const { phone, shop } = await ownersPhone();
  const ghee = await shop.addItem({ name: 'Ghee', batchTracked: true });
  await shop.addParty({
    type: 'supplier',
    name: 'Nandini Dairy',
    stateCode: '29',
    gstin: GSTINS.karnataka,
  });
  await phone.launch('/edit-document?kind=purchaseBill');

  await tap('Nandini Dairy');
  await tap('Ghee');
  await type('Quantity', '10');
  await type('Rate per pc', '70');
  await type('Batch number', 'G-77');
  await type('Expiry', '08/27');
  await tap('Done');
  await seeFigure('IGST', '₹126.00');
  await tap('Save');
  await see(/₹60 → ₹70/);
  await tap('Update prices');

  await phone.open('/edit-document?kind=invoice');
  await tap('Ghee');
  await see('G-77 · Expiry 08/2027');
  expect((await getRecord(shop.books, 'item', ghee.id)).purchasePrice).toBe(rupees(70));
});

describe('a purchase order converted in one tap', () => {
  /** Ten bulbs, which have cost ₹60 until now. */
  async function convertedOrder(rate = rupees(60)) {
    const { phone, shop } = await ownersPhone();
    const bulb = await shop.addItem();
    const party = await shop.addParty({ type: 'supplier', gstin: GSTINS.maharashtra });
    const order = await shop.issue('purchaseOrder', [[bulb, 10, { rate }]], { party });
    await phone.launch(`/document/${order.id}`);
    await tap('Convert to purchase bill');
    return { shop, bulb, party };
  }

  async function addSupplierNumber(number) {
    await tap(/Add the supplier's bill no/);
    await type('Number', number);
    await tap('Done');
  }

  test("then takes the supplier's bill number, and counts its goods once", async () => {
    const { shop, bulb } = await convertedOrder();

    await addSupplierNumber('S/701');

    await see('S/701 (07/01/2027)');
    await seeNo("Add the supplier's bill no.");
    expect(await shop.stockOf(bulb)).toBe(10);
  });

  test('warns of a number that was already entered', async () => {
    const { shop, bulb, party } = await convertedOrder();
    await see('Unpaid');
    const supplierBill = { number: 'S/701', date: '2027-01-07' };
    await shop.buy(bulb, 10, rupees(60), { party, supplierBill });

    await addSupplierNumber('S/701');

    await see("This supplier's bill S/701 was already entered on 07/01/2027.");
  });

  test('offers its new price, as any purchase does', async () => {
    await convertedOrder(rupees(70));

    await see(/₹60 → ₹70/);
  });
});
