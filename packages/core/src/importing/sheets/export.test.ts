import { beforeEach, describe, expect, test } from 'vitest';
import { read } from 'xlsx';

import { exportSheet } from '..';
import { openImportingShop, SAMPLE } from '../../../test/item-sheets';

let shop;
beforeEach(async () => {
  shop = await openImportingShop();
});

describe('an exported sheet', () => {
  async function exportAwkwardShop() {
    await shop.bringIn(SAMPLE);
    await shop.addItem({ name: '=SUM(A1)', gstRate: 0, zeroTreatment: 'nilRated', salePrice: 0 });
    await shop.addItem({ name: 'Fitting', stocked: false, unit: 'Visit' });
    await shop.addItem({
      unit: 'tablet',
      altUnit: { unit: 'strip', factor: 15000 },
      pricedPerAltUnit: true,
    });
    await shop.addItem({ openingStock: 7, apparel: true });
    return (await exportSheet(shop.books, 'items')).bytes;
  }

  test('imports back unchanged, even after more sales', async () => {
    const bytes = await exportAwkwardShop();
    await shop.sell(await shop.itemNamed('Mixer'), 1);

    expect(await shop.bringIn(bytes, {})).toMatchObject({ added: 0, updated: 0, unchanged: 8 });
  });

  test('gives another business the same items', async () => {
    const bytes = await exportAwkwardShop();
    const withoutIds = async () =>
      (await shop.items()).map((item) => JSON.stringify({ ...item, id: '' })).sort();
    const exported = await withoutIds();

    shop = await openImportingShop();
    await shop.bringIn(bytes, {});
    await shop.bringIn(bytes, {});

    expect(await withoutIds()).toEqual(exported);
  });

  test("holds users' text as string cells", async () => {
    await shop.addItem({ name: '=SUM(A1)' });

    const { A2 } = read((await exportSheet(shop.books, 'items')).bytes).Sheets.Items;

    expect([A2.t, A2.v, A2.f]).toEqual(['s', '=SUM(A1)', undefined]);
  });
});
