import { useQuery } from '@tanstack/react-query';
import { useId } from 'react';

import { useBooks } from '@/providers/session';
import { type BillRequest, type Keeper, type OpenedBill, openOrResume } from '@bahi/core/documents';

import type { Query } from '@/providers/queries';

/** Read once. Reading again after a save or a sync would start another bill. */
export function useOpenedBill(request: BillRequest, keeper: Keeper): Query<OpenedBill> {
  const books = useBooks();
  return useQuery({
    queryKey: ['openedBill', useId()],
    queryFn: () => openOrResume(books, request, keeper),
    staleTime: 'static',
  });
}
