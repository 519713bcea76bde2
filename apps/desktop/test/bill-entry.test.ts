import { expect, test } from 'vitest';

import { getRecord } from '@bahi/core/books';
import { listBills } from '@bahi/core/documents';
import { findItemByBarcode } from '@bahi/core/items';
import { rupees, units } from '@bahi/core/test/shop';

import { BILLER_PHONE, openShop } from './desk';
import { ITEM_BOX, keyboardAt } from './keyboard';

const SWITCH = {
  name: 'Switch',
  barcode: '8901234567890',
  salePrice: rupees(50),
  openingStock: 20,
};

test('a bill typed without the mouse reaches the phone', async () => {
  const { phone, bulb, openDesk, onPhone } = await openShop();
  const desk = await openDesk();
  const keys = keyboardAt(desk);

  await keys.press('F2');
  await keys.type('Customer', 'gan', 'Enter');
  await keys.type(ITEM_BOX, 'bulb', 'Enter');
  await keys.type('Quantity: LED bulb', '2', 'Enter');
  await keys.type('Rate: LED bulb', '200', 'Enter');
  await keys.type('Discount: LED bulb', '50', 'Enter');
  await keys.type(ITEM_BOX, '', 'Enter');
  await keys.type('Udhaar', '', 'ArrowRight', 'Enter', 'Enter');

  await onPhone(() => listBills(phone.books)).toMatchObject([
    { number: 'INV-0001', partyName: 'Ganesh Stores', total: rupees(236), status: 'paid' },
  ]);
  expect(await phone.shop.stockOf(bulb)).toBe(98);
  expect(await phone.shop.cash()).toBe(rupees(236));
});

test('with the server stopped, the app reopens on its unfinished bill and bills on', async () => {
  const { server, phone, bulb, openDesk } = await openShop();
  await phone.shop.sell(bulb, 1);
  const first = await openDesk();
  await first.page.evaluate(() => navigator.serviceWorker.ready);
  await keyboardAt(first).press('F2');
  await keyboardAt(first).type('Customer', 'gan', 'Enter');
  await keyboardAt(first).type(ITEM_BOX, 'bulb', 'Enter');
  await keyboardAt(first).type('Quantity: LED bulb', '3', 'Enter');

  server.stop();
  await first.page.close();
  const desk = await first.openWindow();
  await desk.press('Bills');
  await desk.press('Keep editing');
  await keyboardAt(desk).shortcut('Save');
  await desk.see('Invoice INV-0002-B');
  await desk.press('Bills');

  await expect
    .poll(() => desk.rows('Bills'))
    .toEqual(
      expect.arrayContaining([
        ['07/01/2027', 'INV-0002-B', 'Ganesh Stores', 'Invoice', 'Unpaid', '₹354.00', '₹354.00'],
        ['07/01/2027', 'INV-0001', 'Walk-in customer', 'Invoice', 'Paid', '', '₹118.00'],
      ]),
    );
  expect(await desk.page.getByText('Unfinished bill').count()).toBe(0);
});

test('each scan adds one, whichever box has the focus', async () => {
  const { phone, openDesk, onPhone } = await openShop();
  const item = await phone.shop.addItem(SWITCH);
  const desk = await openDesk();
  const keys = keyboardAt(desk);

  await desk.goTo('/edit-document?kind=cashSale');
  await keys.type(ITEM_BOX, 'bulb', 'Enter');
  await keys.type('Quantity: LED bulb', '5');
  await keys.scan(SWITCH.barcode, SWITCH.barcode);
  await keys.shortcut('Customer');
  await keys.scan(SWITCH.barcode);
  await expect.poll(() => desk.figure('Total')).toBe('₹767.00');
  await keys.shortcut('Save');

  await onPhone(() => phone.shop.stockOf(item)).toBe(17);
  await expect.poll(() => desk.figure('Total')).toBe('₹0.00');
});

test('an unknown code becomes a new item, whose price is then asked for', async () => {
  const { phone, openDesk, onPhone } = await openShop();
  const desk = await openDesk();
  const keys = keyboardAt(desk);
  await keys.press('F2');
  await keys.focusIsOn('Customer');

  await keys.scan('FAN-48');
  await keys.type('Item name', 'Fan');
  await desk.choose('GST rate', '18%');
  await desk.save();
  await keys.type('Price per pc', '1000', 'Enter');

  await expect.poll(() => desk.figure('Total')).toBe('₹1,180.00');
  await keys.focusIsOn(ITEM_BOX);
  await onPhone(() => findItemByBarcode(phone.books, 'FAN-48')).toMatchObject({
    salePrice: rupees(1000),
  });
});

test('a scan does not answer a warning', async () => {
  const { phone, customer, openDesk, onPhone } = await openShop();
  const desk = await openDesk();
  const keys = keyboardAt(desk);
  await desk.goTo(`/edit-document?partyId=${customer.id}`);
  await keys.type(ITEM_BOX, 'bulb', 'Enter');
  await keys.type('Quantity: LED bulb', '101', 'Control+s');
  await desk.see('only 100 pcs in stock');

  await keys.scan(SWITCH.barcode);

  await desk.see('Finish this first');
  await desk.press('Save anyway');
  await onPhone(() => listBills(phone.books)).toMatchObject([{ total: rupees(11_918) }]);
});

test('a purchase asks for its batch, and a sale by the tablet takes from it', async () => {
  const { phone, openDesk, onPhone } = await openShop();
  await phone.shop.addParty({ type: 'supplier', name: 'Pune Pharma' });
  const tablets = await phone.shop.addItem({
    name: 'Paracetamol',
    unit: 'tablet',
    altUnit: { unit: 'strip', factor: units(10) },
    pricedPerAltUnit: true,
    batchTracked: true,
  });
  const desk = await openDesk();
  const keys = keyboardAt(desk);

  await desk.goTo('/edit-document?kind=purchaseBill');
  await keys.type('Supplier', 'pune', 'Enter');
  await keys.type("Supplier's bill no.", 'P-7', 'Enter', 'Enter');
  await keys.type(ITEM_BOX, 'para', 'Enter');
  await keys.type('Quantity', '3', 'Tab', 'Tab');
  await keys.type('Batch number', 'B1', 'Enter');
  await keys.type(ITEM_BOX, '', 'Control+s');
  await desk.see('Unpaid');

  await desk.goTo('/edit-document?kind=cashSale');
  await keys.type(ITEM_BOX, 'para', 'Enter');
  await keys.type('Quantity: Paracetamol', '4', 'Enter');
  await keys.type('Unit: Paracetamol', 't', 'Control+s');

  await onPhone(() => phone.shop.stockOf(tablets)).toBe(26);
  const [sale] = await listBills(phone.books, { kinds: ['cashSale'] });
  expect((await phone.read(sale)).lines).toMatchObject([
    { batch: { code: 'B1' }, taxable: rupees(40) },
  ]);
});

test('a biller over a credit limit must take the difference now', async () => {
  const { phone, openDesk, onPhone } = await openShop();
  const party = await phone.shop.addParty({ name: 'Kiran Hotel', creditLimit: rupees(100) });
  await phone.sync();
  await phone.office.saveStaff({ phone: BILLER_PHONE, name: 'Counter staff', role: 'biller' });
  const desk = await openDesk(BILLER_PHONE);
  const keys = keyboardAt(desk);

  await desk.goTo(`/edit-document?partyId=${party.id}`);
  await keys.type(ITEM_BOX, 'bulb', 'Enter');
  await keys.type('Quantity: LED bulb', '1', 'Control+s');
  await desk.see('would be ₹18 over the credit limit');
  await keys.press('F8', 'ArrowLeft');
  await keys.type('Amount', '18', 'Enter');
  await desk.see('₹18 paid');
  await keys.shortcut('Save');

  await onPhone(() => phone.shop.balanceOf(party)).toBe(rupees(100));
  await desk.see('Make a copy');
  expect(await desk.page.getByRole('button', { name: /Edit|Cancel bill|Delete/ }).count()).toBe(0);
});

/** An open purchase of one bulb at ₹70, from a supplier who charges no tax. */
async function openPurchase() {
  const shop = await openShop();
  const supplier = await shop.phone.shop.addParty({ type: 'supplier', name: 'Pune Lights' });
  const desk = await shop.openDesk();
  const keys = keyboardAt(desk);

  await desk.goTo('/edit-document?kind=purchaseBill');
  await keys.type('Supplier', 'pune', 'Enter');
  await keys.type("Supplier's bill no.", 'P-8', 'Enter', 'Enter');
  await keys.type(ITEM_BOX, 'bulb', 'Enter');
  await desk.fill({ 'Rate: LED bulb': '70' });
  return { ...shop, supplier, desk };
}

test("a purchase takes the total printed on the supplier's bill", async () => {
  const { phone, supplier, desk, onPhone } = await openPurchase();

  await desk.press("Total on the supplier's bill");
  await desk.fill({ Amount: '70.40' });
  await desk.save('Done');
  await desk.press('Save');

  await onPhone(() => phone.shop.balanceOf(supplier)).toBe(-rupees(70.4));
});

test("a purchase at a new rate offers to update the item's price", async () => {
  const { phone, bulb, desk, onPhone } = await openPurchase();

  await desk.press('Save');
  await desk.press('Update prices');

  await onPhone(() => getRecord(phone.books, 'item', bulb.id)).toMatchObject({
    purchasePrice: rupees(70),
  });
});

test('why a bill was refused stands by Save until the bill is changed', async () => {
  const { openDesk } = await openShop();
  const desk = await openDesk();
  const keys = keyboardAt(desk);
  const refusal = desk.page.getByRole('main').getByRole('alert');
  await desk.goTo('/edit-document?kind=cashSale');

  await keys.type(ITEM_BOX, '', 'Control+s');
  expect(await refusal.innerText()).toBe('Add at least one item.');
  await keys.type(ITEM_BOX, 'bulb', 'Enter');

  await expect.poll(() => refusal.count()).toBe(0);
});

test('a small window shows every column of a bill', async () => {
  const { openDesk } = await openShop();
  const desk = await openDesk();
  await desk.page.setViewportSize({ width: 1024, height: 640 });

  await desk.press('New sale (F2)');

  const frame = desk.page.getByRole('table', { name: 'Items' }).locator('..');
  expect(await frame.evaluate((box) => box.scrollWidth - box.clientWidth)).toBe(0);
});
