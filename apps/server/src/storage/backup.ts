import { existsSync } from 'node:fs';
import { copyFile, open, rename, rm } from 'node:fs/promises';

import { type Kysely, sql } from 'kysely';

import { openSqlite } from '../sqlite';
import { lockFolder } from './lock';
import { filesIn, prepareFolder, type Storage } from './storage';

import type { BooksDatabase } from './books';

function unfinished(file: string): string {
  return `${file}.unfinished`;
}

/** A file takes its real name only once all of it is on the disk. */
async function finish(file: string): Promise<void> {
  const handle = await open(unfinished(file), 'r+');
  await handle.sync().finally(() => handle.close());
  // SQLite would replay the old file's log into the new one.
  await rm(`${file}-wal`, { force: true });
  await rm(`${file}-shm`, { force: true });
  await rename(unfinished(file), file);
}

async function snapshot<Schema>(db: Kysely<Schema>, file: string): Promise<void> {
  await rm(unfinished(file), { force: true });
  await sql`vacuum into ${unfinished(file)}`.execute(db);
  await finish(file);
}

export function requireData(folder: string): void {
  const missing = Object.values(filesIn(folder)).find((file) => !existsSync(file));
  if (missing) throw new Error(`${missing} does not exist.`);
}

/** Writes a consistent copy of each database into a folder. A server may be using them meanwhile. */
export async function backUp(storage: Storage, folder: string): Promise<void> {
  const files = prepareFolder(folder);
  if (existsSync(files.books)) throw new Error(`${files.books} exists. Choose a new folder.`);
  // Books go first, so that the accounts know of every device that had written to them.
  await snapshot(storage.books, files.books);
  await snapshot(storage.accounts, files.accounts);
}

async function beginGeneration(file: string): Promise<void> {
  const books: BooksDatabase = openSqlite(file);
  try {
    const { rows } = await sql<{ quick_check: string }>`pragma quick_check`.execute(books);
    if (rows[0]?.quick_check !== 'ok') throw new Error('This backup is damaged.');
    await sql`update generation set id = lower(hex(randomblob(16)))`.execute(books);
  } finally {
    await books.destroy();
  }
}

/**
 * Puts a backup's books in place under a new generation. Its accounts are used only if the data
 * folder has none: rolling them back would revive removed staff and forget devices.
 */
export async function restore(backupFolder: string, dataFolder: string): Promise<void> {
  requireData(backupFolder);
  const backup = filesIn(backupFolder);
  const live = prepareFolder(dataFolder);

  const unlock = lockFolder(dataFolder);
  try {
    await copyFile(backup.books, unfinished(live.books));
    await beginGeneration(unfinished(live.books));
    if (!existsSync(live.accounts)) {
      await copyFile(backup.accounts, unfinished(live.accounts));
      await finish(live.accounts);
    }
    await finish(live.books);
  } finally {
    unlock();
  }
}
