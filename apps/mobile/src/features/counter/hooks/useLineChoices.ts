import { type Query, useBooksQuery } from '@/providers/queries';
import { findRecord } from '@bahi/core/books';
import { batchChoices, type BatchOnShelf, type Bill, type BillLine } from '@bahi/core/documents';

import type { Item } from '@bahi/core/records';

/** What a line's unit and batch can be changed to. */
export function useLineChoices(
  cart: Bill,
  line: BillLine,
): Query<{ item: Item | null; batches: BatchOnShelf[] }> {
  return useBooksQuery(['lineChoices', cart.id, line.key], async (books) => ({
    item: line.itemId === null ? null : await findRecord(books, 'item', line.itemId),
    batches: await batchChoices(books, cart, line),
  }));
}
