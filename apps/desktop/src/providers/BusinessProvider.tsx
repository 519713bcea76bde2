import { useWindowEvent } from '@mantine/hooks';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';

import { BusinessContext } from './session';

import type { OpenBusiness } from '@bahi/core/session';

// Queries read SQLite on this computer: they need no network, and go stale only when it changes.
// Nothing is kept once its page closes, so a form never opens on old values.
const queries = { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false } as const;

/** Each business gets a query cache of its own, so nothing of one can show in another. */
export function BusinessProvider({
  business,
  children,
}: PropsWithChildren<{ business: OpenBusiness }>): ReactNode {
  const [client] = useState(() => new QueryClient({ defaultOptions: { queries } }));
  const { sync } = business;

  useEffect(() => {
    return sync.status.subscribe((now, before) => {
      if (now.revision !== before.revision) void client.invalidateQueries();
    });
  }, [sync, client]);

  useWindowEvent('focus', () => {
    // The day may have turned while the window was left open.
    void client.invalidateQueries();
    void sync.syncNow();
  });

  return (
    <BusinessContext value={business}>
      <QueryClientProvider client={client}>{children}</QueryClientProvider>
    </BusinessContext>
  );
}
