import {
  CompiledQuery,
  type DatabaseConnection,
  type Driver,
  Kysely,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
} from 'kysely';

import type { Database } from './tables';

export type SqlValue = string | number | null;

/** The little that core needs from a build of SQLite. It reports no counts of changed rows. */
export interface SqliteConnection {
  run<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

function asSqlValue(value: unknown): SqlValue {
  if (value === null || typeof value === 'string' || typeof value === 'number') return value;
  throw new TypeError(`SQLite cannot bind a ${typeof value}`);
}

function driverOver(sqlite: SqliteConnection): Driver {
  const connection: DatabaseConnection = {
    executeQuery: async (query) => ({
      rows: await sqlite.run(query.sql, query.parameters.map(asSqlValue)),
    }),
    streamQuery: () => {
      throw new Error('Read large results page by page instead of streaming them');
    },
  };
  const command = (sql: string) => async (): Promise<void> => {
    await connection.executeQuery(CompiledQuery.raw(sql));
  };

  // Kysely itself lets only one caller at a time hold an SQLite connection.
  return {
    init: () => Promise.resolve(),
    acquireConnection: () => Promise.resolve(connection),
    releaseConnection: () => Promise.resolve(),
    beginTransaction: command('begin'),
    commitTransaction: command('commit'),
    rollbackTransaction: () => rollBack(sqlite),
    destroy: () => sqlite.close(),
  };
}

/** On a full disk SQLite has rolled back already, and complaining of that would hide the cause. */
async function rollBack(sqlite: SqliteConnection): Promise<void> {
  try {
    await sqlite.run('rollback', []);
  } catch (error) {
    if (!String(error).includes('no transaction is active')) throw error;
  }
}

export function databaseOver(sqlite: SqliteConnection): Database {
  return new Kysely({
    dialect: {
      createAdapter: () => new SqliteAdapter(),
      createDriver: () => driverOver(sqlite),
      createIntrospector: (db) => new SqliteIntrospector(db),
      createQueryCompiler: () => new SqliteQueryCompiler(),
    },
  });
}
