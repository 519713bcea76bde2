import { type Books, type Saved, savedFromRow } from '../books';
import { barcodeKey, type Item } from '../records';

/** The item on sale under a barcode. An archived item gives its barcode up. */
export async function findItemByBarcode(
  books: Books,
  barcode: string,
): Promise<Saved<Item> | null> {
  const key = barcodeKey(barcode);
  if (key === '') return null;

  const row = await books.db
    .selectFrom('items')
    .innerJoin('records', 'records.key', 'items.source')
    .select(['items.id', 'records.data'])
    .where('barcodeKey', '=', key)
    .where('archived', '=', 0)
    .orderBy('items.id')
    .executeTakeFirst();
  return row ? savedFromRow<Item>(row) : null;
}
