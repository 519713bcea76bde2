import { type Books, listRecords, saveRecord } from '@bahi/core/books';
import { getBusiness } from '@bahi/core/business';
import { plusDays, today } from '@bahi/core/dates';
import { issueBill, startReturn, withReturned } from '@bahi/core/documents';
import { saveRecurring } from '@bahi/core/recurring';

import { basket, inTurn, partyInTurn } from './trade';

// Things that a shop does now and then, so that every screen has something to show.

export async function writeOrders(books: Books): Promise<void> {
  const kinds = ['estimate', 'proforma', 'salesOrder', 'challan'] as const;
  for (const [turn, kind] of kinds.entries()) {
    await issueBill(
      books,
      await basket(books, kind, await partyInTurn(books, 'customer', turn), turn),
    );
  }
  await issueBill(
    books,
    await basket(books, 'purchaseOrder', await partyInTurn(books, 'supplier', 0), 5),
  );
}

export async function giveOnKhata(books: Books): Promise<void> {
  const date = today(books.clock);
  const teaStall = await partyInTurn(books, 'customer', 4);
  await saveRecord(books, 'khataEntry', {
    partyId: teaStall.id,
    date,
    dueDate: date,
    amount: 25_000,
    note: 'Tea and sugar',
  });
}

export async function tidyStock(books: Books): Promise<void> {
  const date = today(books.clock);
  const items = await listRecords(books, 'item');
  const idOf = (name: string): string =>
    inTurn(
      items.filter((item) => item.name.startsWith(name)),
      0,
    ).id;
  const shopId = (await getBusiness(books)).defaultGodownId;
  const backRoomId = await saveRecord(books, 'godown', { name: 'Back room' });

  await saveRecord(books, 'stockTransfer', {
    date,
    itemId: idOf('Wheat Atta'),
    fromGodownId: shopId,
    toGodownId: backRoomId,
    qty: 10_000,
  });
  await saveRecord(books, 'stockAdjustment', {
    date,
    reason: 'damaged',
    itemId: idOf('Cola'),
    godownId: shopId,
    qty: -2000,
  });
  await saveRecord(books, 'recipe', {
    outputItemId: idOf('Besan Laddu'),
    outputQty: 8000,
    lines: [
      { itemId: idOf('Besan 500'), qty: 2000 },
      { itemId: idOf('चीनी'), qty: 750 },
    ],
  });
}

/** The hostel mess takes the same goods every week. This time it sent one back. */
export async function supplyHostel(books: Books): Promise<void> {
  const hostel = await partyInTurn(books, 'customer', 5);
  const invoice = await issueBill(books, await basket(books, 'invoice', hostel, 1));
  await saveRecurring(books, invoice.id, {
    frequency: 'weekly',
    nextDate: plusDays(invoice.date, 2),
    endDate: null,
  });
  await issueBill(books, withReturned(await startReturn(books, invoice.id), 1, 1000));
}
