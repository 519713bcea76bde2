import { useBooksQuery } from '@/providers/queries';
import { findRecords } from '@bahi/core/books';
import {
  batchChoices,
  type BatchOnShelf,
  type Bill,
  type BillLine,
  godownOptions,
  itemIdsOf,
  itemsLackingBatch,
  knownBalance,
  type LastRate,
  lastRates,
  type NewLine,
  type PayWay,
  payWayFor,
  stockBehind,
} from '@bahi/core/documents';

import type { Option } from '@/components';
import type { Paise, Quantity } from '@bahi/core/money';
import type { Item } from '@bahi/core/records';

// These only help with a bill, so the entry screen goes on without them while they are being read.

export function usePartyBalance(partyId: string | undefined): Paise {
  const balance = useBooksQuery(['billPartyBalance', partyId], (books) =>
    knownBalance(books, partyId),
  );
  return balance.data ?? 0;
}

export interface ItemFacts {
  item: Item;
  lastRate: LastRate | undefined;
  lacksBatch: boolean;
}

/** By item id. The facts of an item stay the same object, so its line is not drawn again. */
export function useItemFacts(bill: Bill): Record<string, ItemFacts> {
  const itemIds = itemIdsOf(bill.lines);
  const unbatched = itemIdsOf(bill.lines.filter((line) => !line.batch));
  const key = ['itemFacts', bill.id, bill.party?.id, itemIds.join(), unbatched.join()];

  const facts = useBooksQuery(key, async (books) => {
    const items = await findRecords(books, 'item', itemIds);
    const rates = await lastRates(books, bill, itemIds);
    const lacking = new Set((await itemsLackingBatch(books, bill)).map(({ id }) => id));
    return Object.fromEntries(
      [...items].map(([id, item]) => [
        id,
        { item, lastRate: rates.get(id), lacksBatch: lacking.has(id) },
      ]),
    );
  });
  return facts.data ?? {};
}

export function useStockBehind(billId: string, line: BillLine): Quantity | null {
  const key = ['stockBehind', billId, line.itemId, line.godownId, line.batch?.id, line.unit];
  return useBooksQuery(key, (books) => stockBehind(books, billId, line)).data ?? null;
}

export function useBatchChoices(bill: Bill, line: NewLine): BatchOnShelf[] {
  const key = ['batchChoices', bill.id, line.itemId, line.godownId, line.batch?.id];
  return useBooksQuery(key, (books) => batchChoices(books, bill, line)).data ?? [];
}

export function useGodownOptions(): Option<string>[] {
  return useBooksQuery(['billGodowns'], godownOptions).data ?? [];
}

/** Read ahead, so that a choice of payment is on the bill before the next key saves it. */
export function usePayWays(): Record<'cash' | 'upi', PayWay> | undefined {
  return useBooksQuery(['payWays'], async (books) => ({
    cash: await payWayFor(books, 'cash'),
    upi: await payWayFor(books, 'upi'),
  })).data;
}
