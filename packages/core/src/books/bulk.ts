import { type RawBuilder, sql } from 'kysely';

import { asSqlValue, runSql, type SqlValue } from './driver';

import type { Database, Tables } from './tables';

/** Far under SQLite's limit of 32,766 bound values, and few enough to prepare quickly. */
const ROWS_PER_STATEMENT = 100;

export function chunksOf<Row>(rows: readonly Row[], size: number = ROWS_PER_STATEMENT): Row[][] {
  const chunks: Row[][] = [];
  for (let start = 0; start < rows.length; start += size)
    chunks.push(rows.slice(start, start + size));
  return chunks;
}

/** The right side of an `in`, for a list of any length: `where('id', 'in', listOf(ids))`. */
export function listOf<Value extends string | number>(values: readonly Value[]): RawBuilder<Value> {
  return sql<Value>`(select value from json_each(${JSON.stringify(values)}))`;
}

interface Insert {
  columns: string[];
  text: string;
}

/** By conflict clause, then by table and number of rows. Every save runs the same few. */
const inserts = new Map<string, Map<string, Insert>>();

function writeInsert(table: string, rows: object[], onConflict: string): Insert {
  const columns = Object.keys(rows[0] ?? {});
  const tuple = `(${columns.map(() => '?').join()})`;
  const into = `insert or fail into ${table} ("${columns.join('","')}")`;
  return { columns, text: `${into} values ${rows.map(() => tuple).join()} ${onConflict}` };
}

function insertFor(table: string, rows: object[], onConflict: string): Insert {
  const key = `${table} ${rows.length}`;
  const known = inserts.get(onConflict)?.get(key);
  if (known) return known;

  const insert = writeInsert(table, rows, onConflict);
  inserts.set(onConflict, (inserts.get(onConflict) ?? new Map()).set(key, insert));
  return insert;
}

/**
 * Inserts whole rows, ending each statement with `onConflict`. It belongs in a transaction:
 * `or fail` leaves undoing to that, so SQLite need not copy each page it changes.
 */
export async function insertRows<Name extends keyof Tables>(
  db: Database,
  table: Name,
  rows: Tables[Name][],
  onConflict = '',
): Promise<void> {
  for (const chunk of chunksOf(rows)) {
    const { columns, text } = insertFor(table, chunk, onConflict);
    const values: SqlValue[] = [];
    for (const row of chunk) {
      for (const column of columns) values.push(asSqlValue(Reflect.get(row, column)));
    }
    await runSql(db, text, values);
  }
}
