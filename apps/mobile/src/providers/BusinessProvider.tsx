import { QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { createQueryClient } from './queries';
import { OpenBusinessContext } from './session';

import type { OpenBusiness } from '@bahi/core/session';

/** Each business gets a query cache of its own, so nothing of one can show in another. */
export function BusinessProvider({
  business,
  children,
}: PropsWithChildren<{ business: OpenBusiness }>): ReactNode {
  const [queryClient] = useState(createQueryClient);
  const { sync } = business;

  useEffect(() => {
    return sync.status.subscribe((status, previous) => {
      if (status.revision !== previous.revision) void queryClient.invalidateQueries();
    });
  }, [sync, queryClient]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      // The day may have turned while the app was away.
      void queryClient.invalidateQueries();
      void sync.syncNow();
    });
    return () => subscription.remove();
  }, [sync, queryClient]);

  return (
    <OpenBusinessContext value={business}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </OpenBusinessContext>
  );
}
