import Sqlite from 'better-sqlite3';
import { Kysely, SqliteDialect } from 'kysely';

import type { Database } from '../src/books';

export function openTestDatabase(file = ':memory:'): Database {
  return new Kysely({ dialect: new SqliteDialect({ database: new Sqlite(file) }) });
}
