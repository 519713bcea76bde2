import { v7 } from 'uuid';

import { createSession, type Session } from '@bahi/core/session';

import { openDatabases } from './databases';
import { secrets, settings } from './storage';

import type { Network } from '@bahi/core/sync';

const network: Network = {
  onReconnect(listener) {
    window.addEventListener('online', listener);
    return () => window.removeEventListener('online', listener);
  },
};

export function createDesktopSession(): Session {
  return createSession({
    serverUrl: window.location.origin,
    deviceName: `Desktop (${navigator.platform})`,
    clock: { now: () => Date.now() },
    newId: () => v7(),
    databases: openDatabases(),
    settings,
    secrets,
    network,
  });
}
