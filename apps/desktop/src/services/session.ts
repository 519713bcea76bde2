import { v7 } from 'uuid';

import { createSession, type Session } from '@bahi/core/session';

import { databasesIn } from './databases';
import { secrets, settings } from './storage';

import type { Network } from '@bahi/core/sync';

const network: Network = {
  onReconnect(listener) {
    window.addEventListener('online', listener);
    return () => window.removeEventListener('online', listener);
  },
};

export function createDesktopSession(): Session {
  const worker = new Worker(new URL('./sqlite.worker.ts', import.meta.url), { type: 'module' });
  return createSession({
    serverUrl: window.location.origin,
    deviceName: `Desktop (${navigator.platform})`,
    clock: { now: () => Date.now() },
    newId: () => v7(),
    databases: databasesIn(worker),
    settings,
    secrets,
    network,
  });
}
