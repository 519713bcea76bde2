import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { databaseOver } from '@bahi/core/books';

import type { Databases } from '@bahi/core/session';

// The async API keeps SQL off the JavaScript thread, and getAllAsync finalises its statement.
export const databases: Databases = {
  async open(name) {
    const sqlite = await openDatabaseAsync(`${name}.sqlite`);
    // On an iPhone a plain fsync leaves the commit in the drive's cache. Android ignores this.
    await sqlite.execAsync('pragma fullfsync = on');
    return databaseOver({
      run: (sql, parameters) => sqlite.getAllAsync(sql, parameters),
      close: () => sqlite.closeAsync(),
    });
  },
  remove: (name) => deleteDatabaseAsync(`${name}.sqlite`),
};
