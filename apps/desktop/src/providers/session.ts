import { createContext, use } from 'react';
import { useStore } from 'zustand';

import { type Day, today } from '@bahi/core/dates';

import type { Books } from '@bahi/core/books';
import type { OpenBusiness, Session, SessionState } from '@bahi/core/session';
import type { Sync, SyncStatus } from '@bahi/core/sync';

export const SessionContext = createContext<Session | null>(null);
export const BusinessContext = createContext<OpenBusiness | null>(null);

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('There is no session outside the app');
  return session;
}

export function useSessionState(): SessionState {
  return useStore(useSession().state);
}

export function useOpenBusiness(): OpenBusiness {
  const business = use(BusinessContext);
  if (!business) throw new Error('No business is open outside the signed-in pages');
  return business;
}

export function useBooks(): Books {
  return useOpenBusiness().books;
}

export function useIsOwner(): boolean {
  return useBooks().user.role === 'owner';
}

export function useToday(): Day {
  return today(useBooks().clock);
}

export function useSync(): Sync {
  return useOpenBusiness().sync;
}

export function useSyncStatus(): SyncStatus {
  return useStore(useSync().status);
}
