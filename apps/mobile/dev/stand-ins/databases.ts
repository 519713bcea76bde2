import { databaseOver } from '@bahi/core/books';

import type { SqlValue } from '@bahi/core/books';
import type { Databases } from '@bahi/core/session';
import type { Database, SqlJsStatic } from 'sql.js';

function allRows<Row>(sqlite: Database, sql: string, parameters: SqlValue[]): Row[] {
  const statement = sqlite.prepare(sql, parameters);
  try {
    const rows: Row[] = [];
    while (statement.step()) rows.push(statement.getAsObject() as Row);
    return rows;
  } finally {
    statement.free();
  }
}

/** SQLite in the page's memory. A reload empties it, and the app then restores from the server. */
export function sqlJsDatabases(sqlJs: Promise<SqlJsStatic>): Databases {
  const files = new Map<string, Database>();
  return {
    async open(name) {
      const sqlite = files.get(name) ?? new (await sqlJs).Database();
      files.set(name, sqlite);
      return databaseOver({
        run: async (sql, parameters) => allRows(sqlite, sql, parameters),
        // Closing it for real would lose the data, which a file would keep.
        close: () => Promise.resolve(),
      });
    },
    async remove(name) {
      files.get(name)?.close();
      files.delete(name);
    },
  };
}
