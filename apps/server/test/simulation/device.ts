import Sqlite from 'better-sqlite3';

import { type Books, databaseOver, openBooks, type SqliteConnection } from '@bahi/core/books';
import { createSyncEngine, type Send } from '@bahi/core/sync';
import { connectionTo } from '@bahi/core/test/database';
import { memorySettings } from '@bahi/core/test/device';

/** The real engine over real SQLite, on a device that can be made to die between any two statements. */
export async function openDevice(identity: Omit<Books, 'db'>, send: Send) {
  const file = new Sqlite(':memory:');
  const settings = memorySettings();
  let statementsLeft = Infinity;

  const healthy = connectionTo(file);
  const mortal: SqliteConnection = {
    ...healthy,
    async run<Row>(...statement: Parameters<SqliteConnection['run']>) {
      const rows = statementsLeft >= 0 ? await healthy.run<Row>(...statement) : [];
      statementsLeft -= 1;
      if (statementsLeft < 0) throw new Error('The device has died');
      return rows;
    },
  };

  const books = await openBooks({ ...identity, db: databaseOver(mortal) });
  const startEngine = () =>
    createSyncEngine({ books, send, settings, deviceName: 'Phone', isOnScreen: () => true });

  /** Each round has a fresh engine, as after a restart, so no timer ever runs. */
  async function sync({ dieAfter = Infinity } = {}) {
    const engine = await startEngine();
    statementsLeft = dieAfter;
    await engine.syncNow();
    await engine.stop();

    statementsLeft = Infinity;
    if (file.inTransaction) file.exec('rollback');
    return engine.status.getState().problem;
  }

  return { books, sync, close: () => file.close() };
}

export type Device = Awaited<ReturnType<typeof openDevice>>;
