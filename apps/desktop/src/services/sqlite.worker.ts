import sqlite3InitModule, { type Database, type SAHPoolUtil } from '@sqlite.org/sqlite-wasm';
import { expose } from 'comlink';

import type { SqlValue } from '@bahi/core/books';

/** A database takes three files of the pool: itself, its log, and a journal while it is made. */
const FILES_PER_DATABASE = 3;

const POOL_OPTIONS = {
  name: 'pakki-bahi',
  // Without this, a pool that fails to start deletes its files, and the books with them.
  preserveOnInitFailure: true,
  forceReinitIfPreviouslyFailed: true,
};
const RETRIES = 20;
const RETRY_AFTER_MS = 250;

const engine = sqlite3InitModule();
const openDatabases = new Map<string, Database>();

/** The worker of a window that has just closed or reloaded can hold the files a moment longer. */
async function filePool(retries = RETRIES): Promise<SAHPoolUtil> {
  try {
    return await (await engine).installOpfsSAHPoolVfs(POOL_OPTIONS);
  } catch (error) {
    if (retries === 0) throw error;
    await new Promise((resolve) => setTimeout(resolve, RETRY_AFTER_MS));
    return filePool(retries - 1);
  }
}

const sqlite = {
  async open(name: string): Promise<void> {
    const pool = await filePool();
    await pool.reserveMinimumCapacity(pool.getFileCount() + FILES_PER_DATABASE);
    const database = new pool.OpfsSAHPoolDb(`/${name}`);
    // A browser has no shared memory, and without it WAL mode needs the file to itself.
    database.exec('pragma locking_mode = exclusive');
    openDatabases.set(name, database);
  },

  /** Rows go back as JSON, which crosses to the page faster than cloned objects. */
  run(name: string, sql: string, parameters: SqlValue[]): string {
    const database = openDatabases.get(name);
    if (!database) throw new Error('The database is closed');
    return JSON.stringify(database.selectObjects(sql, parameters));
  },

  close(name: string): void {
    openDatabases.get(name)?.close();
    openDatabases.delete(name);
  },

  async remove(name: string): Promise<void> {
    (await filePool()).unlink(`/${name}`);
  },
};

export type SqliteWorker = typeof sqlite;

expose(sqlite);
