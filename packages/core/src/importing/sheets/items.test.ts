import { readFileSync } from 'node:fs';

import { beforeEach, describe, expect, test } from 'vitest';
import { read } from 'xlsx';

import { exportSheet, importSheet, openSheet, previewSheet, withSheetField } from '..';
import { textFile, workbookFile } from '../../../test/files';
import { openTestShop } from '../../../test/shop';
import { listRecords } from '../../books';

const SAMPLE = readFileSync(new URL('fixtures/items.csv', import.meta.url));

let shop;
beforeEach(async () => {
  shop = await openTestShop();
});

const USUAL = { gstRate: 1800, taxIncluded: 'no' };
const sheetOf = (bytes, answers = USUAL) => ({ ...openSheet('items', bytes), answers });
const bringIn = (bytes, answers) => importSheet(shop.books, sheetOf(bytes, answers));
const preview = (bytes, answers) => previewSheet(shop.books, sheetOf(bytes, answers));
const items = () => listRecords(shop.books, 'item');
const itemNamed = async (name) => (await items()).find((item) => item.name === name);

describe('a sheet of items', () => {
  test('is previewed with its totals, and nothing is saved', async () => {
    expect(await preview(SAMPLE, {})).toMatchObject({ added: 4, worth: 5631500, settled: true });
    expect(await items()).toEqual([]);
  });

  test('brings items with their stock, and codes keep their leading zeros', async () => {
    await bringIn(SAMPLE);

    const dal = await itemNamed('Toor Dal');
    expect(dal).toMatchObject({ hsn: '0713', unit: 'kg', salePrice: 14850, gstRate: 500 });
    expect(await shop.stockOf(dal)).toBe(12.5);
    expect((await itemNamed('Soap, Café Rose')).barcode).toBe('012345678905');
  });

  test('makes one item of the rows of its batches', async () => {
    await bringIn(textFile('Name,Batch,Expiry,MRP,Qty', 'Dolo,A,03/28,30,4', 'Dolo,B,Nov-28,33,6'));

    expect(await shop.stockOf(await itemNamed('Dolo'))).toBe(10);
    const batches = await listRecords(shop.books, 'batch');
    expect(batches.map(({ code, expiry, mrp }) => [code, expiry, mrp]).sort()).toEqual([
      ['A', '2028-03-31', 3000],
      ['B', '2028-11-30', 3300],
    ]);
  });

  test('makes a godown that it names, once', async () => {
    await bringIn(
      textFile('Name,Godown,Stock', 'Fan,Back room,4', 'Bulb,back room,6', 'Bulb,Shop,1'),
    );

    expect(await listRecords(shop.books, 'godown')).toHaveLength(2);
    expect(await shop.stockOf(await itemNamed('Bulb'))).toBe(7);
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

    expect(await items()).toEqual([]);
  });

  test('is read by the columns that the owner corrects', async () => {
    const sheet = withSheetField(sheetOf(textFile('Name,Rate', 'Fan,900')), 1, 'purchasePrice');

    await importSheet(shop.books, sheet);

    expect(await itemNamed('Fan')).toMatchObject({ salePrice: null, purchasePrice: 90000 });
  });
});

describe('importing again', () => {
  test('does not double the stock or undo a sale', async () => {
    await bringIn(SAMPLE);
    await shop.sell(await itemNamed('Mixer'), 1);

    expect(await bringIn(SAMPLE)).toMatchObject({ added: 0, updated: 0, unchanged: 4 });
    expect(await shop.stockOf(await itemNamed('Mixer'))).toBe(2);
  });

  test('changes only what the sheet has columns for', async () => {
    const bulb = await shop.addItem({ openingStock: 10, reorderLevel: 5000 });

    await bringIn(textFile('Item,Selling price', 'LED bulb,120'));

    expect(await items()).toEqual([{ ...bulb, salePrice: 12000 }]);
    expect(await shop.stockOf(bulb)).toBe(10);
  });

  test('replaces the opening stock', async () => {
    const bulb = await shop.addItem({ openingStock: 10 });

    await bringIn(textFile('Item,Stock', 'led  BULB,25'));

    expect(await shop.stockOf(bulb)).toBe(25);
  });

  test.each([
    ['same', 1],
    ['different', 2],
  ])(
    'with another barcode under a known name is the %s item if the owner says so',
    async (lookalikes, count) => {
      await shop.addItem({ barcode: '111' });

      await bringIn(textFile('Item,Barcode', 'LED bulb,222'), { ...USUAL, lookalikes });

      expect(await items()).toHaveLength(count);
    },
  );

  test('cannot change the unit that stock is kept in', async () => {
    await shop.addItem({ openingStock: 10 });

    const { badRows } = await preview(textFile('Item,Unit', 'LED bulb,box'));

    expect(badRows[0].reason).toBe('items.unitInUse');
  });
});

describe('what a sheet leaves unsaid is asked', () => {
  test.each([
    ['gstRate', 'Name,Stock', 'Fan,1'],
    ['taxIncluded', 'Name,Price,GST', 'Fan,900,18'],
    ['negativeStock', 'Name,Stock,GST', 'Fan,-2,18'],
    ['pack', 'Name,GST,Unit,Alternate unit,Conversion rate', 'Fan,18,box,carton,6'],
  ])('%s', async (question, ...lines) => {
    expect((await preview(textFile(...lines), {})).questions).toEqual([{ question, name: 'Fan' }]);
    await expect(bringIn(textFile(...lines), {})).rejects.toThrow('importing.unanswered');
  });

  test('a composition dealer is asked for the GST rate too', async () => {
    shop = await openTestShop({ scheme: 'composition' });

    const { questions } = await preview(textFile('Name,Price', 'Fan,900'), {});

    expect(questions).toEqual([{ question: 'gstRate', name: 'Fan' }]);
  });

  test('a footnote is not made an item', async () => {
    const file = textFile('Name,GST', 'Fan,18', 'Printed on Monday');

    expect((await bringIn(file, { bareNames: 'leaveOut' })).added).toBe(1);
  });
});

describe('bad rows', () => {
  const withRow = (row) => textFile('Name,Barcode,Price,GST', 'Fan,111,900,18', row);

  test.each([
    ['Tea,8.9E+12,10,5', 'importing.lostDigits', { column: 'Barcode', value: '8.9E+12' }],
    ['Tea,,ten,5', 'importing.badCell', { column: 'Price', value: 'ten' }],
    ['Tea,,10,7', 'importing.badCell', { column: 'GST', value: '7' }],
    ['Tea,111,10,5', 'items.barcodeTaken', { name: 'Fan' }],
    ['Fan,111,950,18', 'importing.repeats', { row: 2 }],
    [',222,10,5', 'importing.noName', {}],
    ['Tea,,1,200,5', 'importing.extraCells', {}],
    ['?????,,10,5', 'importing.lostLetters', { value: '?????' }],
  ])('%s is named with its reason', async (row, reason, details) => {
    expect((await preview(withRow(row))).badRows).toMatchObject([{ row: 3, reason, details }]);
  });

  test('stop the whole import', async () => {
    await expect(bringIn(withRow('Tea,,ten,5'))).rejects.toThrow('importing.hasBadRows');
    expect(await items()).toEqual([]);
  });

  test('are left out if the owner says so', async () => {
    await importSheet(shop.books, sheetOf(withRow('Tea,,ten,5')), { leaveOutBadRows: true });

    expect(await items()).toMatchObject([{ name: 'Fan' }]);
  });
});

describe('codes that a workbook keeps as numbers', () => {
  const withCodes = (barcode, hsn) =>
    workbookFile([
      [
        ['Name', 'Barcode', 'HSN'],
        ['Dal', barcode, hsn],
      ],
    ]);

  test('keep every digit, and an HSN gets its zero back', async () => {
    await bringIn(withCodes(8901234567890, 713));

    expect(await itemNamed('Dal')).toMatchObject({ barcode: '8901234567890', hsn: '0713' });
  });

  test('keep the zeros that their format shows', async () => {
    await bringIn(withCodes({ t: 'n', v: 4217, z: '00000000' }, ''));

    expect((await itemNamed('Dal')).barcode).toBe('00004217');
  });

  test('are named if they were rounded on the way', async () => {
    const { badRows } = await preview(withCodes(8901230000000, ''));

    expect(badRows[0].reason).toBe('importing.lostDigits');
  });
});

describe("sheets in other apps' manner", () => {
  test('a box as the base unit is stocked in its pieces and priced by the box', async () => {
    await bringIn(
      textFile(
        'Item name*,Item code,Sale price,Purchase price,Current stock quantity,Tax Rate,Inclusive Of Tax,Base Unit (x),Secondary Unit (y),Conversion Rate (n) (x = ny)',
        'Pen,P1,100,84.7458,3,GST@18%,Y,BOX,PIECES,10',
      ),
      {},
    );

    const pen = await itemNamed('Pen');
    expect(pen).toMatchObject({
      unit: 'pcs',
      altUnit: { unit: 'box', factor: 10000 },
      pricedPerAltUnit: true,
      purchasePrice: 8475,
      taxIncluded: true,
    });
    expect(await shop.stockOf(pen)).toBe(30);
  });

  test('a purchase price with tax in it loses the tax', async () => {
    await bringIn(
      textFile(
        'Item Name,Purchase Price,Purchase Tax inclusive,GST Tax Rate(%)',
        'Fan,118,Inclusive,18',
      ),
    );

    expect((await itemNamed('Fan')).purchasePrice).toBe(10000);
  });

  test('a stock summary with headings over several rows gives its closing figures', async () => {
    const rows = [
      ['Stock Summary'],
      ['Particulars', '1-Apr-26 to 7-Jan-27'],
      ['', 'Opening Balance', '', '', 'Closing Balance'],
      ['', 'Quantity', 'Rate', 'Value', 'Quantity', 'Rate', 'Value'],
      ['Sugar', '5 Kgs', 38, 190, '12.5 Kgs', 40, 500],
      ['Grand Total', '', '', 190, '', '', 500],
    ];

    expect(await bringIn(workbookFile([rows]))).toMatchObject({ added: 1, worth: 50000 });
    expect(await itemNamed('Sugar')).toMatchObject({
      unit: 'kg',
      purchasePrice: 4000,
      salePrice: null,
    });
  });
});

describe('an exported sheet', () => {
  async function exportAwkwardShop() {
    await bringIn(SAMPLE);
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
    await shop.sell(await itemNamed('Mixer'), 1);

    expect(await bringIn(bytes, {})).toMatchObject({ added: 0, updated: 0, unchanged: 8 });
  });

  test('gives another business the same items', async () => {
    const bytes = await exportAwkwardShop();
    const withoutIds = async () =>
      (await items()).map((item) => JSON.stringify({ ...item, id: '' })).sort();
    const exported = await withoutIds();

    shop = await openTestShop();
    await bringIn(bytes, {});
    await bringIn(bytes, {});

    expect(await withoutIds()).toEqual(exported);
  });

  test("holds users' text as string cells", async () => {
    await shop.addItem({ name: '=SUM(A1)' });

    const { A2 } = read((await exportSheet(shop.books, 'items')).bytes).Sheets.Items;

    expect([A2.t, A2.v, A2.f]).toEqual(['s', '=SUM(A1)', undefined]);
  });
});
