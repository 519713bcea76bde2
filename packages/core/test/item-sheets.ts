import { readFileSync } from 'node:fs';

import { openTestShop } from './shop';
import { listRecords } from '../src/books';
import { importSheet, openSheet, previewSheet } from '../src/importing';

export const SAMPLE = readFileSync(
  new URL('../src/importing/sheets/fixtures/items.csv', import.meta.url),
);

export const USUAL = { gstRate: 1800, taxIncluded: 'no' };

export const sheetOf = (bytes, answers = USUAL) => ({ ...openSheet('items', bytes), answers });

export async function openImportingShop(details?) {
  const shop = await openTestShop(details);
  const items = () => listRecords(shop.books, 'item');
  return {
    ...shop,
    items,
    itemNamed: async (name) => (await items()).find((item) => item.name === name),
    bringIn: (bytes, answers) => importSheet(shop.books, sheetOf(bytes, answers)),
    preview: (bytes, answers) => previewSheet(shop.books, sheetOf(bytes, answers)),
  };
}
