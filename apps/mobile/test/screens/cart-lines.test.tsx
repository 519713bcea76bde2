import { fireEvent, screen } from '@testing-library/react-native';

import { listRecords } from '@bahi/core/books';
import { batchId } from '@bahi/core/items';
import { rupees, units } from '@bahi/core/test/shop';

import { fill, tapAll } from '../chores';
import { ownersPhone } from '../phone';
import { choose, see, tap, type } from '../user';

/** The counter has a ₹33.70 strip of 15 on its bill, with the line open. Each batch holds one. */
async function openLine(batches) {
  const { phone, shop } = await ownersPhone();
  const item = await shop.addItem({
    name: 'Paracetamol',
    unit: 'tablet',
    altUnit: { unit: 'strip', factor: units(15) },
    pricedPerAltUnit: true,
    salePrice: rupees(33.7),
    taxIncluded: true,
    batchTracked: true,
  });
  for (const [code, expiry] of Object.entries(batches)) {
    const batch = { id: batchId(item.id, code), code, expiry };
    await shop.issue('purchaseBill', [[item, 1, { batch }]]);
  }
  await phone.launch('/cash-sale');
  await tapAll('Paracetamol', '1 strip');
  return { shop, item };
}

test('a line is counted in tablets at the price of its strip', async () => {
  const { shop, item } = await openLine({ P1: '2027-03-31' });

  await tap('tablet');
  await type('Quantity', '4');
  await tapAll('Done', 'Got cash');

  await see('Sale of ₹9 saved');
  expect(await shop.stockOf(item)).toBe(11);
});

test('a line takes a later batch when that one is chosen', async () => {
  await openLine({ P1: '2027-03-31', P2: '2028-12-31' });

  await choose('Batch number', /P2/);
  await tap('Done');

  await see('₹33.70 · P2');
});

test('a batch that is not in the books yet is named at the counter', async () => {
  const { shop } = await openLine({});

  await choose('Batch number', 'New batch');
  await fill({ 'Batch number': 'P9', Expiry: '08/27' });
  // Here the batch's sheet is drawn inside the line's, so its button comes first.
  fireEvent.press(screen.getAllByRole('button', { name: 'Done' })[0]);
  await see('P9');
  await tapAll('Done', 'Got cash');

  await see('Sale of ₹34 saved');
  expect(await listRecords(shop.books, 'batch')).toMatchObject([
    { code: 'P9', expiry: '2027-08-31' },
  ]);
});
