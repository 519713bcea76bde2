import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { migrate } from '@bahi/core/books';

import { openSqlite } from '../sqlite';
import { ACCOUNT_MIGRATIONS, type AccountsDatabase } from './accounts';
import { BOOK_MIGRATIONS, type BooksDatabase } from './books';
import { type Commit, groupCommits } from './group-commit';

export interface Storage {
  accounts: AccountsDatabase;
  books: BooksDatabase;
  /** A transaction on the books that may be shared with other callers. */
  commit: Commit;
  generation: string;
}

export interface StorageFiles {
  accounts: string;
  books: string;
}

export function filesIn(folder: string): StorageFiles {
  return {
    accounts: path.join(folder, 'accounts.sqlite'),
    books: path.join(folder, 'books.sqlite'),
  };
}

/** Makes the folder if need be, for the eyes of this system user alone. */
export function prepareFolder(folder: string): StorageFiles {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  return filesIn(folder);
}

export async function openStorage(files: StorageFiles): Promise<Storage> {
  const accounts: AccountsDatabase = openSqlite(files.accounts);
  const books: BooksDatabase = openSqlite(files.books);
  await migrate(accounts, ACCOUNT_MIGRATIONS);
  await migrate(books, BOOK_MIGRATIONS);
  const { id } = await books.selectFrom('generation').select('id').executeTakeFirstOrThrow();
  return { accounts, books, commit: groupCommits(books), generation: id };
}

export async function closeStorage({ accounts, books }: Storage): Promise<void> {
  await accounts.destroy();
  await books.destroy();
}
