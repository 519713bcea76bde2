import { type Books, getRecord, inTransaction, saveRecord } from '../../books';
import { idFromCause } from '../../records';
import { checkDigit } from '../codes';

/**
 * An EAN-13 starting with 20, which is set aside for use inside a shop. It comes from the item's
 * id and not from a count, so offline phones agree on it and do not hand it to different items.
 */
function inStoreBarcode(itemId: string, attempt: number): string {
  const hash = parseInt(idFromCause(itemId, 'barcode', attempt).slice(-12), 16);
  const digits = `20${String(hash).padStart(10, '0').slice(-10)}`;
  return digits + checkDigit(digits);
}

async function isTaken({ db }: Books, barcode: string): Promise<boolean> {
  const holder = await db
    .selectFrom('items')
    .select('id')
    .where('barcodeKey', '=', barcode)
    .executeTakeFirst();
  return holder !== undefined;
}

/** An item that already has a barcode keeps it. */
export function giveInStoreBarcode(books: Books, itemId: string): Promise<void> {
  return inTransaction(books, async (books) => {
    const item = await getRecord(books, 'item', itemId);
    if (item.barcode !== '') return;

    let attempt = 0;
    while (await isTaken(books, inStoreBarcode(itemId, attempt))) attempt += 1;
    await saveRecord(books, 'item', { ...item, barcode: inStoreBarcode(itemId, attempt) }, itemId);
  });
}
