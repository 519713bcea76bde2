import { type Books, getRecord, saveRecord } from '@bahi/core/books';
import { createBusiness, getBusiness, starterAccountId } from '@bahi/core/business';
import { plusDays, today } from '@bahi/core/dates';

import { DEMO_ITEMS } from './goods';
import { DEMO_PARTIES, madeUpGstin } from './parties';

const OPENING_UNITS = 120;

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
    const batchId = item.batchTracked
      ? await saveRecord(books, 'batch', { itemId, code: 'G-2041', expiry: plusDays(date, 115) })
      : null;
    const cost = OPENING_UNITS * (item.purchasePrice ?? 0);
    await saveRecord(books, 'openingStock', {
      date,
      itemId,
      godownId,
      batchId,
      qty: OPENING_UNITS * 1000,
      cost,
    });
  }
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
