import { useState } from 'react';

import { useServices } from '@/providers/services';
import { useBooks } from '@/providers/session';
import { useSetting, watched } from '@/stores/settings';
import {
  type BillRequest,
  type Keeper,
  keeperFor,
  type UnfinishedBill,
  unfinishedListKey,
  unfinishedListSchema,
} from '@bahi/core/documents';

export function useUnfinishedBills(): UnfinishedBill[] {
  const [bills] = useSetting({ key: unfinishedListKey(useBooks()), schema: unfinishedListSchema });
  return bills;
}

export function useKeeper(request: BillRequest): Keeper {
  const books = useBooks();
  const { settings } = useServices();
  const [keeper] = useState(() => keeperFor(books, watched(settings), request));
  return keeper;
}
