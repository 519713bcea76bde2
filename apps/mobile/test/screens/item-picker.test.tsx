import { getRecord } from '@bahi/core/books';

import { showBarcode, tapAll } from '../chores';
import { ownersPhone } from '../phone';
import { see, seeFigure, seeNo, tap, type } from '../user';

const BULB_CODE = '8901030000011';
const NEW_CODE = '8909999999994';

/** Both items sell at ₹100 and cost ₹60. Only the bulb has stock and a barcode. */
async function writing(kind) {
  const { phone, shop } = await ownersPhone();
  const bulb = await shop.addItem({ barcode: BULB_CODE, openingStock: 10 });
  const torch = await shop.addItem({ name: 'Torch' });
  await phone.launch(`/edit-document?kind=${kind}`);
  const barcodeOf = async (item) => (await getRecord(shop.books, 'item', item.id)).barcode;
  return { phone, bulb, torch, barcodeOf };
}

describe('the item picker', () => {
  test('narrows to what is typed', async () => {
    await writing('invoice');
    await tap('Add item');
    await see('10 pcs in stock');

    await type('Search', 'tor');

    await seeNo('10 pcs in stock');
    await see('0 pcs in stock');
  });

  test.each([
    ['invoice', '₹100', '₹60'],
    ['purchaseBill', '₹60', '₹100'],
  ])('of a new %s shows %s and not %s', async (kind, shown, other) => {
    await writing(kind);

    await tap('Add item');

    await see(shown);
    await seeNo(other);
  });
});

describe('the scan sheet', () => {
  test('stays open from one scan to the next', async () => {
    const { phone } = await writing('invoice');
    await tap('Scan barcode');

    await showBarcode(BULB_CODE);
    phone.clock.advance(2000);
    await showBarcode(BULB_CODE);
    await tap('Done');

    await seeFigure('Total', '₹236');
  });

  async function giveNewCodeTo(name) {
    await tap('Scan barcode');
    await showBarcode(NEW_CODE);
    await tapAll(/No item has the barcode/, 'It is already in my items');
    await see('10 pcs in stock');
    await tap(name);
  }

  test('gives an unknown barcode to a listed item, which goes on the bill', async () => {
    const { torch, barcodeOf } = await writing('invoice');

    await giveNewCodeTo('Torch');
    await tap('Done');

    await seeFigure('Total', '₹118');
    expect(await barcodeOf(torch)).toBe(NEW_CODE);
  });

  test('asks before it replaces the barcode that an item has', async () => {
    const { bulb, barcodeOf } = await writing('invoice');

    await giveNewCodeTo('LED bulb');
    await see(`Barcode: ${BULB_CODE} → ${NEW_CODE}`);
    await tap('Cancel');

    expect(await barcodeOf(bulb)).toBe(BULB_CODE);
  });
});
