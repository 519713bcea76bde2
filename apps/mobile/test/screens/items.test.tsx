import { screen } from '@testing-library/react-native';

import { listRecords } from '@bahi/core/books';
import { saveItem } from '@bahi/core/items';
import { units } from '@bahi/core/test/shop';

import { billersPhone, ownersPhone } from '../phone';
import { choose, see, seeFigure, seeNo, tap, type } from '../user';

test('check 5: selling 2 of 6 with a reorder level of 5 shows the low-stock badge', async () => {
  const { phone } = await ownersPhone();
  await phone.launch('/items');
  await tap('Add item');
  await type('Item name', 'LED bulb');
  await type('Sale price', '100');
  await choose('GST rate', '18%');
  await type('Opening stock', '6');
  await type('Reorder level', '5');
  await tap('Save');
  const card = () => screen.getByRole('button', { name: /LED bulb/ });
  await see('6 pcs');
  expect(card()).not.toHaveTextContent(/Low stock/);

  await phone.open('/cash-sale');
  await tap('LED bulb');
  await tap('One more LED bulb');
  await tap('Got cash');
  await phone.open('/items');

  await see('4 pcs');
  expect(card()).toHaveTextContent(/Low stock/);
});

test('a medicine is added by the strip, with its first batch', async () => {
  const { phone } = await ownersPhone();
  await phone.launch('/items');

  await tap('Add item');
  await type('Item name', 'Paracetamol');
  await choose('Unit', 'tablet');
  await choose('GST rate', '5%');
  await type('Purchase price', '20');
  await type('Opening stock', '3');
  await tap('More details');
  await choose('Second unit', 'strip');
  await type('1 strip holds', '15');
  await tap('strip');
  await tap('Track batches and expiry');
  await type('Batch number', 'P77');
  await type('Expiry', '0827');
  await tap('Save');
  await tap(/Paracetamol/);

  await seeFigure('In stock', '45 tablets');
  await seeFigure('Stock value', '₹60');
  await see('Expiry 08/2027');
});

test("a composition dealer must choose a new item's GST rate, which decides the levy", async () => {
  const { phone } = await ownersPhone({ scheme: 'composition' });
  await phone.launch('/edit-item');

  await type('Item name', 'Candles');
  await tap('Save');

  await see('Choose a GST rate from the list.');
});

test('a repeated barcode names the item that has it, and keeps what was typed', async () => {
  const { phone, shop } = await ownersPhone();
  await shop.addItem({ barcode: '8901234567890' });
  await phone.launch('/edit-item');

  await type('Item name', 'Tube light');
  await choose('GST rate', '18%');
  await tap('More details');
  await type('Barcode', '8901234567890');
  await tap('Save');

  await see('LED bulb already has this barcode.');
  expect(screen.getByLabelText('Barcode')).toHaveProp(
    'accessibilityHint',
    'LED bulb already has this barcode.',
  );
  expect(screen.getByLabelText('Item name')).toHaveDisplayValue('Tube light');
});

test('the expiring list narrows to the chosen number of days', async () => {
  const { phone, shop } = await ownersPhone();
  for (const [name, expiry] of [
    ['Glue', '2027-01-20'],
    ['Paint', '2027-03-20'],
  ]) {
    const opening = { qty: units(2), batch: { code: 'A', expiry } };
    await saveItem(shop.books, { name, unit: 'pcs', gstRate: 1800, batchTracked: true, opening });
  }
  await phone.launch('/items?filter=expiring');
  await see('Paint');

  await tap('30 days');

  await seeNo('Paint');
  await see('Glue');
});

test('an item archived after a warning about its stock moves to the Archived list', async () => {
  const { phone, shop } = await ownersPhone();
  await shop.addItem({ openingStock: 3 });
  await phone.launch('/items');

  await tap(/LED bulb/);
  await choose('More', 'Archive');
  await see(/You still have 3 pcs in stock/);
  await tap('Archive');
  await tap('Back');

  await seeNo('LED bulb');
  await tap('Archived');
  await see('LED bulb');
});

test('ticked catalogue items are added in one tap, and are not offered again', async () => {
  const { phone, shop } = await ownersPhone({ shopType: 'hardware' });
  await phone.launch('/items');

  await tap('Add catalogue');
  await tap('Cement');
  await choose('Type of shop', 'Cafe');
  await tap('Tea');
  await tap('Add 2 items');

  await see('No price yet');
  expect((await listRecords(shop.books, 'item')).map((item) => item.name).sort()).toEqual([
    'Cement',
    'Tea',
  ]);
  await choose('More', 'Add catalogue');
  expect(await screen.findByRole('checkbox', { name: 'Cement' })).toBeDisabled();
});

test('a biller sees stock, but no cost and no way to change anything', async () => {
  const { phone: owner, shop } = await ownersPhone();
  await shop.addItem({ openingStock: 6 });
  const biller = await billersPhone(owner);
  await biller.launch('/items');
  const ownersButtons = () =>
    screen.queryAllByRole('button', { name: /^(Add item|More|Edit|Count|Write off)$/ });
  await see('6 pcs');
  expect(ownersButtons()).toHaveLength(0);

  await tap(/LED bulb/);

  await seeFigure('In stock', '6 pcs');
  await seeNo(/Purchase price|Stock value/);
  expect(ownersButtons()).toHaveLength(0);
});
