import { useBooksQuery } from '@/providers/queries';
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
  stockBehind,
} from '@bahi/core/documents';
import { recentParties } from '@bahi/core/parties';

import type { Option } from '@/components';
import type { Saved } from '@bahi/core/books';
import type { Paise, Quantity } from '@bahi/core/money';
import type { Party } from '@bahi/core/records';

// These only help with a bill, so the editor goes on without them while they are being read.

export function useRecentParties(type: Party['type']): Saved<Party>[] {
  return useBooksQuery(['recentParties', type], (books) => recentParties(books, type)).data ?? [];
}

export function usePartyBalance(partyId: string | undefined): Paise {
  const balance = useBooksQuery(['billPartyBalance', partyId], (books) =>
    knownBalance(books, partyId),
  );
  return balance.data ?? 0;
}

export function useLastRates(
  bill: Bill,
  lines: readonly NewLine[],
): Map<string, LastRate> | undefined {
  const itemIds = itemIdsOf(lines);
  return useBooksQuery(['lastRates', bill.id, bill.party?.id, itemIds.join()], (books) =>
    lastRates(books, bill, itemIds),
  ).data;
}

export function useItemIdsLackingBatch(bill: Bill): string[] {
  const itemIds = itemIdsOf(bill.lines.filter((line) => !line.batch));
  const items = useBooksQuery(['lackingBatch', bill.id, itemIds.join()], (books) =>
    itemsLackingBatch(books, bill),
  );
  return items.data?.map((item) => item.id) ?? [];
}

export function useBatchChoices(bill: Bill, line: NewLine): BatchOnShelf[] {
  const key = ['batchChoices', bill.id, line.itemId, line.godownId, line.batch?.id];
  return useBooksQuery(key, (books) => batchChoices(books, bill, line)).data ?? [];
}

export function useStockBehind(billId: string, line: BillLine): Quantity | null {
  const key = ['stockBehind', billId, line.itemId, line.godownId, line.batch?.id, line.unit];
  return useBooksQuery(key, (books) => stockBehind(books, billId, line)).data ?? null;
}

export function useGodownOptions(): Option<string>[] {
  return useBooksQuery(['billGodowns'], godownOptions).data ?? [];
}
