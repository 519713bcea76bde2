import { expect, test } from 'vitest';

import { listRecords } from '@bahi/core/books';
import { updateBusiness } from '@bahi/core/business';
import { listBills } from '@bahi/core/documents';
import { GSTINS, rupees } from '@bahi/core/test/shop';

import { openShop } from './desk';
import { ITEM_BOX, keyboardAt } from './keyboard';

test("a phone's bill is found here and prints under the content security policy", async () => {
  const { phone, bulb, customer, openDesk } = await openShop();
  const desk = await openDesk();
  await desk.press('Bills');
  await updateBusiness(phone.books, { upiId: 'shree@bank' });
  await phone.shop.sell(bulb, 2, { party: customer });
  await phone.sync();
  await desk.sync();

  await desk.openRow('INV-0001');
  await keyboardAt(desk).shortcut('Print');

  expect(await desk.printed()).toMatch(/Ganesh Stores.*LED bulb.*236\.00/);
  const page = desk.page.frameLocator('#print-frame').locator('.page');
  expect(
    await page.evaluate((sheet) => [getComputedStyle(sheet).display, sheet.style.fontSize]),
  ).toEqual(['flex', '9pt']);
  expect(await page.locator('svg path').count()).toBe(1);
});

test('a cash sale prints on a roll as it is saved, and the next one can start', async () => {
  const { openDesk } = await openShop();
  const desk = await openDesk();
  const keys = keyboardAt(desk);

  await desk.goTo('/edit-document?kind=cashSale');
  await keys.type(ITEM_BOX, 'bulb', 'Enter');
  await keys.type('Quantity: LED bulb', '2', 'Control+p');

  expect(await desk.printed()).toMatch(/LED bulb.*236\.00/);
  expect(await desk.page.locator('#print-frame').getAttribute('srcdoc')).toContain('size: 227pt');
  await keys.focusIsOn(ITEM_BOX);
  expect(await desk.figure('Total')).toBe('₹0.00');
});

test('an estimate converts with one key, and only once', async () => {
  const { phone, bulb, customer, openDesk, onPhone } = await openShop();
  const estimate = await phone.shop.issue('estimate', [[bulb, 2]], { party: customer });
  const desk = await openDesk();

  await desk.goTo(`/document/${estimate.id}`);
  await keyboardAt(desk).shortcut('Convert to invoice');
  await desk.press(/^Estimate EST-0001/);

  await desk.see('Converted');
  expect(await desk.page.getByText('Convert to invoice').count()).toBe(0);
  await onPhone(() => listBills(phone.books, { kinds: ['invoice'] })).toMatchObject([
    { total: rupees(236) },
  ]);
});

test("a purchase converted from an order asks for the supplier's number until it has one", async () => {
  const { phone, bulb, openDesk, onPhone } = await openShop();
  const party = await phone.shop.addParty({ type: 'supplier', name: 'Pune Lights' });
  const order = await phone.shop.issue('purchaseOrder', [[bulb, 2]], { party });
  const desk = await openDesk();
  const keys = keyboardAt(desk);
  const notice = desk.page.getByText("Add the supplier's bill no.").locator('..');
  await desk.goTo(`/document/${order.id}`);
  await desk.press(/^Convert/);

  await notice.getByRole('button', { name: 'Edit' }).click();
  await keys.type("Supplier's bill no.", 'P-9', 'Control+s');

  await desk.see('Unpaid');
  await notice.waitFor({ state: 'hidden' });
  await onPhone(() => listRecords(phone.books, 'document')).toContainEqual(
    expect.objectContaining({ supplierBill: { number: 'P-9', date: order.date } }),
  );
});

test('a return takes back no more than was sold, and lessens the due', async () => {
  const { phone, bulb, openDesk, onPhone } = await openShop();
  const party = await phone.shop.addParty({ name: 'Kiran Hotel', address: '4 Station Road' });
  const invoice = await phone.shop.sell(bulb, 5, { party });
  const desk = await openDesk();
  const keys = keyboardAt(desk);

  await desk.goTo(`/document/${invoice.id}`);
  await keys.shortcut('Return');
  await keys.type('Quantity: LED bulb', '6', 'Control+s');
  await desk.see('This is more than can still be returned.');
  await keys.type('Quantity: LED bulb', '2', 'Control+s');

  await onPhone(() => phone.shop.balanceOf(party)).toBe(rupees(354));
  expect(await phone.shop.stockOf(bulb)).toBe(97);
});

test("an edit and a cancellation stand in the bill's history", async () => {
  const { phone, bulb, customer, openDesk, onPhone } = await openShop();
  const invoice = await phone.shop.sell(bulb, 2, { party: customer });
  const desk = await openDesk();
  const keys = keyboardAt(desk);

  await desk.goTo(`/document/${invoice.id}`);
  await keys.shortcut('Edit');
  await keys.type(ITEM_BOX, '', 'ArrowUp');
  await keys.type('Quantity: LED bulb', '3', 'Control+s');
  await onPhone(() => phone.shop.stockOf(bulb)).toBe(97);
  await keys.shortcut('Cancel bill');
  await desk.save('Cancel bill');
  await onPhone(() => phone.shop.stockOf(bulb)).toBe(100);
  await keys.shortcut('History');

  await expect
    .poll(async () => (await desk.rows('History')).map(([, what]) => what))
    .toEqual(['Made', 'Changed: Items, Total', 'Cancelled']);
});

test('a copy is kept as a draft, and the draft is deleted without trace', async () => {
  const { phone, bulb, customer, openDesk, onPhone } = await openShop();
  const invoice = await phone.shop.sell(bulb, 2, { party: customer });
  const desk = await openDesk();
  const keys = keyboardAt(desk);

  await desk.goTo(`/document/${invoice.id}`);
  await keys.shortcut('Make a copy');
  await keys.shortcut('Save as draft');
  await onPhone(() => listBills(phone.books, { filter: 'draft' })).toMatchObject([
    { total: rupees(236) },
  ]);
  await desk.openRow('Draft');
  await keys.shortcut('Delete');
  await desk.save('Delete');

  await onPhone(() => listBills(phone.books)).toMatchObject([{ id: invoice.id }]);
});

test('a GST buyer whose copy was printed offline is owed one with the final number', async () => {
  const { phone, openDesk } = await openShop();
  const party = await phone.shop.addParty({
    name: 'Kiran Hotel',
    address: '4 Station Road',
    gstin: GSTINS.maharashtra,
  });
  const desk = await openDesk();
  const keys = keyboardAt(desk);
  await desk.goTo(`/edit-document?partyId=${party.id}`);
  await keys.type(ITEM_BOX, 'bulb', 'Enter');

  await desk.page.context().setOffline(true);
  await keys.type('Quantity: LED bulb', '1', 'Control+p');
  expect(await desk.printed()).toContain('INV-0001-B');
  await desk.page.context().setOffline(false);
  await desk.press('Bills');
  await desk.see('Send Kiran Hotel bill INV-0001 with its final number');
  await desk.press('Print');

  await expect.poll(desk.printed).toMatch(/First issued as ?INV-0001-B/);
});
