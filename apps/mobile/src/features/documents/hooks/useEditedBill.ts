import { useCallback, useState } from 'react';
import { createStore, useStore } from 'zustand';

import { showError } from '@/components';
import { useBooks } from '@/providers/session';
import { type Bill, type Keeper, withBatches } from '@bahi/core/documents';

/** What every part of the editor is handed. */
export interface Editing {
  bill: Bill;
  /** Works on the latest bill, since two scans can land between renders. */
  change: (edit: (bill: Bill) => Bill) => void;
}

export function useEditedBill(opened: Bill, keeper: Keeper): Editing {
  const books = useBooks();
  const [store] = useState(() => createStore(() => opened));

  const change = useCallback<Editing['change']>(
    (edit) => {
      function show(bill: Bill): void {
        store.setState(bill, true);
        keeper.keep(bill);
      }

      async function pickBatches(bill: Bill): Promise<void> {
        const picked = await withBatches(books, bill);
        if (picked !== bill && store.getState() === bill) show(picked);
      }

      // The tap shows at once, and the batches follow when the books have answered.
      show(edit(store.getState()));
      pickBatches(store.getState()).catch(showError);
    },
    [books, keeper, store],
  );
  return { bill: useStore(store), change };
}
