import { useQuery } from '@tanstack/react-query';
import { useId, useState } from 'react';
import { useStore } from 'zustand';

import { showError } from '@/components';
import { useBooks } from '@/providers/session';
import { settings } from '@/services/storage';
import {
  type Bill,
  type BillRequest,
  type Editing,
  type Keeper,
  keeperFor,
  type OpenedBill,
  openOrResume,
  startEditing,
} from '@bahi/core/documents';

import { finishTyping } from '../focus';

import type { Query } from '@/providers/queries';

export interface Entry extends OpenedBill {
  keeper: Keeper;
}

/** Read once. Reading again after a save or a sync would start another bill. */
export function useEntry(request: BillRequest): Query<Entry> {
  const books = useBooks();
  return useQuery({
    queryKey: ['entry', useId()],
    async queryFn() {
      const keeper = keeperFor(books, settings, request);
      return { keeper, ...(await openOrResume(books, request, keeper)) };
    },
    staleTime: 'static',
  });
}

interface TypedEditing extends Editing {
  /** The bill with all that has been typed, also in the box that has the focus. */
  typedBill: () => Bill;
}

export function useEditing({ bill, keeper }: Entry): TypedEditing {
  const books = useBooks();
  const [store] = useState(() => startEditing(books, bill, keeper, showError));

  function typedBill(): Bill {
    finishTyping();
    return store.getState().bill;
  }
  return { ...useStore(store), typedBill };
}
