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

export function asSqlValue(value: unknown): SqlValue {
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

/** What each database, and each transaction opened on it, talks to. */
const connections = new WeakMap<Database, SqliteConnection>();

function connectionOf(db: Database): SqliteConnection {
  const sqlite = connections.get(db);
  if (!sqlite) throw new Error('Open books with databaseOver, and transactions with inTransaction');
  return sqlite;
}

export function databaseOver(sqlite: SqliteConnection): Database {
  const db: Database = new Kysely({
    dialect: {
      createAdapter: () => new SqliteAdapter(),
      createDriver: () => driverOver(sqlite),
      createIntrospector: (db) => new SqliteIntrospector(db),
      createQueryCompiler: () => new SqliteQueryCompiler(),
    },
  });
  connections.set(db, sqlite);
  return db;
}

export function runTransaction<Result>(
  db: Database,
  work: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute((transaction) => {
    connections.set(transaction, connectionOf(db));
    return work(transaction);
  });
}

/**
 * Runs SQL that is written out, with `?` for each value. It is for the few statements that every
 * save runs, where Kysely takes longer than the query does. A transaction has the connection to
 * itself, so its statements go straight there. Any other waits for Kysely to give it a turn.
 */
export function runSql<Row>(db: Database, text: string, values: SqlValue[]): Promise<Row[]> {
  if (db.isTransaction) return connectionOf(db).run(text, values);
  return db.executeQuery<Row>(CompiledQuery.raw(text, values)).then(({ rows }) => rows);
}
