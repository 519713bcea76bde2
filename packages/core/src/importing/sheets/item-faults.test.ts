import { beforeEach, describe, expect, test } from 'vitest';

import { importSheet } from '..';
import { textFile } from '../../../test/files';
import { openImportingShop, sheetOf } from '../../../test/item-sheets';

let shop;
beforeEach(async () => {
  shop = await openImportingShop();
});

describe('what a sheet leaves unsaid is asked', () => {
  test.each([
    ['gstRate', 'Name,Stock', 'Fan,1'],
    ['taxIncluded', 'Name,Price,GST', 'Fan,900,18'],
    ['negativeStock', 'Name,Stock,GST', 'Fan,-2,18'],
    ['pack', 'Name,GST,Unit,Alternate unit,Conversion rate', 'Fan,18,box,carton,6'],
  ])('%s', async (question, ...lines) => {
    expect((await shop.preview(textFile(...lines), {})).questions).toEqual([
      { question, name: 'Fan' },
    ]);
    await expect(shop.bringIn(textFile(...lines), {})).rejects.toThrow('importing.unanswered');
  });

  test('a composition dealer is asked for the GST rate too', async () => {
    shop = await openImportingShop({ scheme: 'composition' });

    const { questions } = await shop.preview(textFile('Name,Price', 'Fan,900'), {});

    expect(questions).toEqual([{ question: 'gstRate', name: 'Fan' }]);
  });

  test('a footnote is not made an item', async () => {
    const file = textFile('Name,GST', 'Fan,18', 'Printed on Monday');

    expect((await shop.bringIn(file, { bareNames: 'leaveOut' })).added).toBe(1);
  });
});

describe('bad rows', () => {
  const withRow = (row) => textFile('Name,Barcode,Price,GST', 'Fan,111,900,18', row);

  test.each([
    ['Tea,8.9E+12,10,5', 'importing.lostDigits', { column: 'Barcode', value: '8.9E+12' }],
    ['Tea,,ten,5', 'importing.badCell', { column: 'Price', value: 'ten' }],
    ['Tea,,10,7', 'importing.notAGstRate', { column: 'GST', value: '7' }],
    ['Tea,111,10,5', 'items.barcodeTaken', { name: 'Fan' }],
    ['Fan,111,950,18', 'importing.repeats', { row: 2 }],
    [',222,10,5', 'importing.noName', {}],
    ['Tea,,1,200,5', 'importing.extraCells', {}],
    ['?????,,10,5', 'importing.lostLetters', { value: '?????' }],
  ])('%s is named with its reason', async (row, reason, details) => {
    expect((await shop.preview(withRow(row))).badRows).toMatchObject([{ row: 3, reason, details }]);
  });

  test('stop the whole import', async () => {
    await expect(shop.bringIn(withRow('Tea,,ten,5'))).rejects.toThrow('importing.hasBadRows');
    expect(await shop.items()).toEqual([]);
  });

  test('are left out if the owner says so', async () => {
    await importSheet(shop.books, sheetOf(withRow('Tea,,ten,5')), { leaveOutBadRows: true });

    expect(await shop.items()).toMatchObject([{ name: 'Fan' }]);
  });
});
