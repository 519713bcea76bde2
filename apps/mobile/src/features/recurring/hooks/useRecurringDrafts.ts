import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { showError } from '@/components';
import { useBooks, useSync } from '@/providers/session';

import { catchUp } from '../catch-up';

/** Makes due drafts when a business is opened, and whenever the app comes back to the front. */
export function useRecurringDrafts(): void {
  const books = useBooks();
  const sync = useSync();
  const queryClient = useQueryClient();

  useEffect(() => {
    let open = true;

    async function check(): Promise<void> {
      try {
        if (await catchUp({ books, sync })) await queryClient.invalidateQueries();
      } catch (error) {
        // Signing out closes the books under a check that is still waiting for the server.
        if (open) showError(error);
      }
    }

    void check();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void check();
    });
    return () => {
      open = false;
      subscription.remove();
    };
  }, [books, sync, queryClient]);
}
