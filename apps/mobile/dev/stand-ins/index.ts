import { router } from 'expo-router';
import { BackHandler } from 'react-native';
import initSqlJs from 'sql.js/dist/sql-wasm-browser.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';
import { v7 } from 'uuid';

import { createSession, type Session } from '@bahi/core/session';

import { accountStandIns } from './account';
import { alertStandIns } from './alert';
import { contactStandIns } from './contact';
import { counterStandIns } from './counter';
import { sqlJsDatabases } from './databases';
import { DatePicker } from './DatePicker';
import { fileStandIns } from './files';
import { paperStandIns } from './paper';

import './preview.css';

import type { Services } from '@/services/types';
import type { Network, SecretStore, SettingsStore } from '@bahi/core/sync';

declare global {
  /** For the browser's console and the screenshot walk. */
  var preview: { session: Session; router: typeof router };
}

// Session storage makes each browser tab a phone of its own.
const settings: SettingsStore = {
  get: (key) => sessionStorage.getItem(key) ?? undefined,
  set: (key, value) => sessionStorage.setItem(key, value),
  remove: (key) => sessionStorage.removeItem(key),
};

const secrets: SecretStore = {
  get: async (key) => settings.get(`secret.${key}`) ?? null,
  set: async (key, value) => settings.set(`secret.${key}`, value),
  remove: async (key) => settings.remove(`secret.${key}`),
};

const network: Network = {
  onReconnect(listener) {
    window.addEventListener('online', listener);
    return () => window.removeEventListener('online', listener);
  },
};

/** What the browser preview has in place of a phone. */
export function createStandIns(serverUrl: string): Services {
  const basics = { clock: { now: () => Date.now() }, settings, secrets };
  const databases = sqlJsDatabases(initSqlJs({ locateFile: () => wasmUrl }));
  const session = createSession({
    ...basics,
    serverUrl,
    deviceName: 'Browser preview',
    newId: () => v7(),
    databases,
    network,
  });
  globalThis.preview = { session, router };

  return {
    ...basics,
    session,
    DatePicker,
    ...accountStandIns,
    ...alertStandIns,
    ...contactStandIns,
    ...counterStandIns,
    ...fileStandIns,
    ...paperStandIns,
  };
}

// A browser scrolls to a focused input even while its sheet is sliding in, which a phone does not.
const { focus } = HTMLElement.prototype;
HTMLElement.prototype.focus = function focusInPlace() {
  focus.call(this, { preventScroll: true });
};

// A browser has no Android back button, and logs an error whenever a sheet listens for one.
BackHandler.addEventListener = () => ({ remove: () => undefined });
