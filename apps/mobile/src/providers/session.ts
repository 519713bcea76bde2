import { createContext, use } from 'react';
import { useStore } from 'zustand';

import { type Day, today } from '@bahi/core/dates';

import { useServices } from './services';

import type { Books } from '@bahi/core/books';
import type { OpenBusiness, SessionState } from '@bahi/core/session';
import type { Sync, SyncStatus } from '@bahi/core/sync';

export const OpenBusinessContext = createContext<OpenBusiness | null>(null);

export function useSessionState<Part>(select: (state: SessionState) => Part): Part {
  return useStore(useServices().session.state, select);
}

export function useOpenBusiness(): OpenBusiness {
  const business = use(OpenBusinessContext);
  if (!business) throw new Error('No business is open outside the signed-in routes');
  return business;
}

export function useBooks(): Books {
  return useOpenBusiness().books;
}

export function useIsOwner(): boolean {
  return useBooks().user.role === 'owner';
}

export function useToday(): Day {
  return today(useServices().clock);
}

export function useSync(): Sync {
  return useOpenBusiness().sync;
}

export function useSyncStatus(): SyncStatus {
  return useStore(useSync().status);
}
