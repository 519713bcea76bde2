import path from 'node:path';

import Sqlite from 'better-sqlite3';

/**
 * Keeps a second server, or a restore, out of a data folder. The lock is SQLite's, so the system
 * lets go of it however the process ends. Returns how to let go sooner.
 */
export function lockFolder(folder: string): () => void {
  const lock = new Sqlite(path.join(folder, 'lock'), { timeout: 0 });
  try {
    lock.exec('begin exclusive');
  } catch (cause) {
    lock.close();
    throw new Error(`A server is using ${folder}. Stop it first.`, { cause });
  }
  return () => lock.close();
}
