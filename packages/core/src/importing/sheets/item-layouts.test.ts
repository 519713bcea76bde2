import { beforeEach, describe, expect, test } from 'vitest';

import { textFile, workbookFile } from '../../../test/files';
import { openImportingShop } from '../../../test/item-sheets';

let shop;
beforeEach(async () => {
  shop = await openImportingShop();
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
    await shop.bringIn(withCodes(8901234567890, 713));

    expect(await shop.itemNamed('Dal')).toMatchObject({ barcode: '8901234567890', hsn: '0713' });
  });

  test('keep the zeros that their format shows', async () => {
    await shop.bringIn(withCodes({ t: 'n', v: 4217, z: '00000000' }, ''));

    expect((await shop.itemNamed('Dal')).barcode).toBe('00004217');
  });

  test('are named if they were rounded on the way', async () => {
    const { badRows } = await shop.preview(withCodes(8901230000000, ''));

    expect(badRows[0].reason).toBe('importing.lostDigits');
  });
});

describe("sheets in other apps' manner", () => {
  test('a box as the base unit is stocked in its pieces and priced by the box', async () => {
    await shop.bringIn(
      textFile(
        'Item name*,Item code,Sale price,Purchase price,Current stock quantity,Tax Rate,Inclusive Of Tax,Base Unit (x),Secondary Unit (y),Conversion Rate (n) (x = ny)',
        'Pen,P1,100,84.7458,3,GST@18%,Y,BOX,PIECES,10',
      ),
      {},
    );

    const pen = await shop.itemNamed('Pen');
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
    await shop.bringIn(
      textFile(
        'Item Name,Purchase Price,Purchase Tax inclusive,GST Tax Rate(%)',
        'Fan,118,Inclusive,18',
      ),
    );

    expect((await shop.itemNamed('Fan')).purchasePrice).toBe(10000);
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

    expect(await shop.bringIn(workbookFile([rows]))).toMatchObject({ added: 1, worth: 50000 });
    expect(await shop.itemNamed('Sugar')).toMatchObject({
      unit: 'kg',
      purchasePrice: 4000,
      salePrice: null,
    });
  });
});
