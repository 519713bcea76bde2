import { costAtPurchasePrice } from '../items';
import { type Paise, type Quantity, shareOf } from '../money';

import type { Books, Saved } from '../books';
import type { Day } from '../dates';
import type { Item } from '../records';

/**
 * What some of an item is worth on a day: at its latest purchase, else at its purchase price.
 * Goods that have neither, such as dough made in the shop, go by whichever lot came in last.
 */
export async function costOn(
  books: Books,
  item: Saved<Item>,
  qty: Quantity,
  day: Day,
): Promise<Paise> {
  const newestLot = books.db
    .selectFrom('lots')
    .select(['lots.qty', 'lots.cost'])
    .where('lots.itemId', '=', item.id)
    .where('lots.date', '<=', day)
    // Goods that a supplier threw in free say nothing of the price.
    .where('lots.cost', '>', 0)
    .orderBy('lots.date', 'desc')
    .orderBy('lots.recordId', 'desc')
    .orderBy('lots.lineKey', 'desc')
    .limit(1);

  const purchase = await newestLot
    .innerJoin('documents', 'documents.source', 'lots.source')
    .executeTakeFirst();
  if (!purchase && item.purchasePrice !== null) return costAtPurchasePrice(item, qty);

  const lot = purchase ?? (await newestLot.executeTakeFirst());
  return lot ? shareOf(lot.cost, qty, lot.qty) : 0;
}
