import { readFileSync } from 'node:fs';

import { type Books, getRecord, saveMedia, saveRecord } from '@bahi/core/books';
import { createBusiness, getBusiness, starterAccountId } from '@bahi/core/business';
import { plusDays, today } from '@bahi/core/dates';
import { batchId, openingStockId } from '@bahi/core/items';

import { DEMO_ITEMS } from './goods';
import { DEMO_PARTIES, madeUpGstin } from './parties';

const OPENING_UNITS = 120;
const BATCH_CODE = 'G-2041';

async function openAccount(
  books: Books,
  kind: 'cash' | 'bank',
  openingBalance: number,
): Promise<void> {
  const account = await getRecord(books, 'moneyAccount', starterAccountId(books, kind));
  await saveRecord(books, 'moneyAccount', { ...account, openingBalance }, account.id);
}

async function stockShelves(books: Books): Promise<void> {
  const date = today(books.clock);
  const godownId = (await getBusiness(books)).defaultGodownId;

  for (const item of DEMO_ITEMS) {
    const itemId = await saveRecord(books, 'item', item);
    const batch = item.batchTracked ? batchId(itemId, BATCH_CODE) : null;
    if (batch)
      await saveRecord(
        books,
        'batch',
        { itemId, code: BATCH_CODE, expiry: plusDays(date, 115) },
        batch,
      );

    const cost = OPENING_UNITS * (item.purchasePrice ?? 0);
    const stock = { date, itemId, godownId, batchId: batch, qty: OPENING_UNITS * 1000, cost };
    await saveRecord(books, 'openingStock', stock, openingStockId(itemId, godownId, batch));
  }
}

function savePicture(books: Books, file: string): Promise<string> {
  return saveMedia(books, { base64: readFileSync(new URL(file, import.meta.url), 'base64') });
}

export async function setUpShop(books: Books): Promise<void> {
  await createBusiness(
    books,
    {
      name: 'Annapurna General Stores',
      gstin: madeUpGstin('27', 1),
      scheme: 'regular',
      stateCode: '27',
      address: '12 Laxmi Road, Pune 411030',
      phone: '9800000001',
      shopType: 'kirana',
      logoKey: await savePicture(books, 'logo.png'),
      signatureKey: await savePicture(books, 'signature.png'),
      upiId: 'annapurna@examplebank',
      bankDetails: 'Example Bank, Laxmi Road\nA/c 000012345678, IFSC EXMP0000123',
      terms: 'Goods once opened are not taken back.',
    },
    { cash: 'Cash', bank: 'Bank', godown: 'Shop' },
  );
  await openAccount(books, 'cash', 1_500_000);
  await openAccount(books, 'bank', 18_000_000);
  await stockShelves(books);
  for (const party of DEMO_PARTIES)
    await saveRecord(books, 'party', { ...party, openingDate: today(books.clock) });
}
