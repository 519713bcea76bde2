import Sqlite from 'better-sqlite3';
import { Kysely, SqliteDialect } from 'kysely';
import { LRUCache } from 'lru-cache';

/** Opens an SQLite file in Node. Statements are kept prepared, since most are run again and again. */
export function openSqlite<Schema>(file: string): Kysely<Schema> {
  const sqlite = new Sqlite(file);
  const statements = new LRUCache<string, Sqlite.Statement>({
    max: 200,
    memoMethod: (sql) => sqlite.prepare(sql),
  });

  const database = {
    prepare: (sql: string) => statements.memo(sql),
    close: () => sqlite.close(),
    get inTransaction() {
      return sqlite.inTransaction;
    },
  };
  return new Kysely({ dialect: new SqliteDialect({ database }) });
}
