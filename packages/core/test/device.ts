import Sqlite from 'better-sqlite3';
import { v7 } from 'uuid';

import { testClock } from './clock';
import { connectionTo } from './database';
import { databaseOver } from '../src/books';

import type { Databases, SessionServices } from '../src/session';
import type { Network, SecretStore, SettingsStore } from '../src/sync';

export function memorySettings(values = new Map<string, string>()): SettingsStore {
  return {
    get: (key) => values.get(key),
    set: (key, value) => void values.set(key, value),
    remove: (key) => void values.delete(key),
  };
}

export function memorySecrets(): SecretStore {
  const values = memorySettings();
  return {
    get: async (key) => values.get(key) ?? null,
    set: async (key, value) => values.set(key, value),
    remove: async (key) => values.remove(key),
  };
}

function memoryDatabases(files: Map<string, Sqlite.Database>): Databases {
  return {
    async open(name) {
      const file = files.get(name) ?? new Sqlite(':memory:');
      files.set(name, file);
      return databaseOver(connectionTo(file));
    },
    async remove(name) {
      files.get(name)?.close();
      files.delete(name);
    },
  };
}

/**
 * A phone's services on real SQLite in memory, on 7 January 2027. Its storage outlives a session,
 * so to restart the app, stop the session and make another over the same device.
 */
export function testDevice(link: { url: string; network: Network }, deviceName = 'Test phone') {
  const files = new Map<string, Sqlite.Database>();
  const storedSettings = new Map<string, string>();
  const services = {
    serverUrl: link.url,
    network: link.network,
    deviceName,
    clock: testClock(),
    newId: () => v7(),
    settings: memorySettings(storedSettings),
    secrets: memorySecrets(),
    databases: memoryDatabases(files),
  } satisfies SessionServices;
  return { ...services, files, storedSettings };
}

type TestDevice = ReturnType<typeof testDevice>;

/** What a phone's own backup brings to another: the files and the settings, and no secret. */
export function copyStorage(from: TestDevice, to: TestDevice) {
  for (const [key, value] of from.storedSettings) to.settings.set(key, value);
  for (const [name, file] of from.files) to.files.set(name, new Sqlite(file.serialize()));
}
