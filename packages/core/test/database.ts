import Sqlite from 'better-sqlite3';

import { type Database, databaseOver, type SqliteConnection, type SqlValue } from '../src/books';

/** Closing it leaves the data for the next connection, as closing a file would. */
export function connectionTo(file: Sqlite.Database): SqliteConnection {
  const statements = new Map<string, Sqlite.Statement>();
  let isClosed = false;
  return {
    async run<Row>(sql: string, parameters: SqlValue[]) {
      if (isClosed) throw new Error('The database is closed');
      const statement = statements.get(sql) ?? file.prepare(sql);
      statements.set(sql, statement);
      if (statement.reader) return statement.all(parameters) as Row[];
      statement.run(parameters);
      return [];
    },
    async close() {
      isClosed = true;
    },
  };
}

export function openTestDatabase(path = ':memory:'): Database {
  const file = new Sqlite(path);
  return databaseOver({ run: connectionTo(file).run, close: async () => void file.close() });
}
