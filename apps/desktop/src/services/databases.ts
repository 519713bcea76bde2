import { type Endpoint, wrap } from 'comlink';

import { databaseOver } from '@bahi/core/books';

import type { SqliteWorker } from './sqlite.worker';
import type { Databases } from '@bahi/core/session';

/** SQLite runs in a worker, on files that the browser keeps for this app alone. */
export function databasesIn(worker: Endpoint): Databases {
  const sqlite = wrap<SqliteWorker>(worker);
  return {
    async open(name) {
      await sqlite.open(name);
      return databaseOver({
        run: async (sql, parameters) => JSON.parse(await sqlite.run(name, sql, parameters)),
        close: () => sqlite.close(name),
      });
    },
    remove: (name) => sqlite.remove(name),
  };
}
