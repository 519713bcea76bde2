import { useBooksQuery } from '@/providers/queries';
import { stockBehind } from '@bahi/core/counter';

import type { BillLine } from '@bahi/core/documents';
import type { Quantity } from '@bahi/core/money';

export function useStockBehind(cartId: string, line: BillLine): Quantity | null {
  const key = ['stockBehind', cartId, line.itemId, line.godownId, line.batch?.id, line.unit];
  return useBooksQuery(key, (books) => stockBehind(books, cartId, line)).data ?? null;
}
