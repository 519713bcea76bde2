import { beforeEach, describe, expect, test } from 'vitest';

import { importSheet, withSheetField } from '..';
import { textFile } from '../../../test/files';
import { openImportingShop, SAMPLE, sheetOf, USUAL } from '../../../test/item-sheets';
import { listRecords } from '../../books';

let shop;
beforeEach(async () => {
  shop = await openImportingShop();
});

describe('a sheet of items', () => {
  test('is previewed with its totals, and nothing is saved', async () => {
    expect(await shop.preview(SAMPLE, {})).toMatchObject({
      added: 4,
      worth: 5631500,
      settled: true,
    });
    expect(await shop.items()).toEqual([]);
  });

  test('brings items with their stock, and codes keep their leading zeros', async () => {
    await shop.bringIn(SAMPLE);

    const dal = await shop.itemNamed('Toor Dal');
    expect(dal).toMatchObject({ hsn: '0713', unit: 'kg', salePrice: 14850, gstRate: 500 });
    expect(await shop.stockOf(dal)).toBe(12.5);
    expect((await shop.itemNamed('Soap, Café Rose')).barcode).toBe('012345678905');
  });

  test('makes one item of the rows of its batches', async () => {
    await shop.bringIn(
      textFile('Name,Batch,Expiry,MRP,Qty', 'Dolo,A,03/28,30,4', 'Dolo,B,Nov-28,33,6'),
    );

    expect(await shop.stockOf(await shop.itemNamed('Dolo'))).toBe(10);
    const batches = await listRecords(shop.books, 'batch');
    expect(batches.map(({ code, expiry, mrp }) => [code, expiry, mrp]).sort()).toEqual([
      ['A', '2028-03-31', 3000],
      ['B', '2028-11-30', 3300],
    ]);
  });

  test('makes a godown that it names, once', async () => {
    await shop.bringIn(
      textFile('Name,Godown,Stock', 'Fan,Back room,4', 'Bulb,back room,6', 'Bulb,Shop,1'),
    );

    expect(await listRecords(shop.books, 'godown')).toHaveLength(2);
    expect(await shop.stockOf(await shop.itemNamed('Bulb'))).toBe(7);
  });

  test('reports progress up to the end', async () => {
    const shares = [];
    const rows = Array.from({ length: 400 }, (_, index) => `Item ${index}`);

    await importSheet(shop.books, sheetOf(textFile('Name', ...rows)), {
      onProgress: (share) => void shares.push(Math.round(share * 100)),
    });

    expect(shares).toEqual([15, 30, 65, 100]);
  });

  test('leaves nothing behind when saving fails part way', async () => {
    const onProgress = (share) => share === 1 && Promise.reject(new Error('disk is full'));

    await expect(importSheet(shop.books, sheetOf(SAMPLE), { onProgress })).rejects.toThrow();

    expect(await shop.items()).toEqual([]);
  });

  test('is read by the columns that the owner corrects', async () => {
    const sheet = withSheetField(sheetOf(textFile('Name,Rate', 'Fan,900')), 1, 'purchasePrice');

    await importSheet(shop.books, sheet);

    expect(await shop.itemNamed('Fan')).toMatchObject({ salePrice: null, purchasePrice: 90000 });
  });
});

describe('importing again', () => {
  test('does not double the stock or undo a sale', async () => {
    await shop.bringIn(SAMPLE);
    await shop.sell(await shop.itemNamed('Mixer'), 1);

    expect(await shop.bringIn(SAMPLE)).toMatchObject({ added: 0, updated: 0, unchanged: 4 });
    expect(await shop.stockOf(await shop.itemNamed('Mixer'))).toBe(2);
  });

  test('changes only what the sheet has columns for', async () => {
    const bulb = await shop.addItem({ openingStock: 10, reorderLevel: 5000 });

    await shop.bringIn(textFile('Item,Selling price', 'LED bulb,120'));

    expect(await shop.items()).toEqual([{ ...bulb, salePrice: 12000 }]);
    expect(await shop.stockOf(bulb)).toBe(10);
  });

  test('replaces the opening stock', async () => {
    const bulb = await shop.addItem({ openingStock: 10 });

    await shop.bringIn(textFile('Item,Stock', 'led  BULB,25'));

    expect(await shop.stockOf(bulb)).toBe(25);
  });

  test.each([
    ['same', 1],
    ['different', 2],
  ])(
    'with another barcode under a known name is the %s item if the owner says so',
    async (lookalikes, count) => {
      await shop.addItem({ barcode: '111' });

      await shop.bringIn(textFile('Item,Barcode', 'LED bulb,222'), { ...USUAL, lookalikes });

      expect(await shop.items()).toHaveLength(count);
    },
  );

  test('cannot change the unit that stock is kept in', async () => {
    await shop.addItem({ openingStock: 10 });

    const { badRows } = await shop.preview(textFile('Item,Unit', 'LED bulb,box'));

    expect(badRows[0].reason).toBe('items.unitInUse');
  });
});
