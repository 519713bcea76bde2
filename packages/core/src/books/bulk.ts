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

/**
 * Inserts rows that all have the same columns, ending each statement with `onConflict`. It belongs
 * in a transaction: `or fail` leaves undoing to that, so SQLite need not copy each page it changes.
 */
export async function insertRows<Name extends keyof Tables>(
  db: Database,
  table: Name,
  rows: Tables[Name][],
  onConflict = '',
): Promise<void> {
  const [first] = rows;
  if (!first) return;

  const columns = columnsOf(first);
  const opening = `insert or fail into ${table} ("${columns.join('","')}") values`;
  const tuple = `(?${',?'.repeat(columns.length - 1)})`;

  for (const chunk of chunksOf(rows)) {
    const values: SqlValue[] = [];
    for (const row of chunk) {
      for (const column of columns) values.push(asSqlValue(row[column]));
    }
    const tuples = tuple + `,${tuple}`.repeat(chunk.length - 1);
    await runSql(db, `${opening} ${tuples} ${onConflict}`, values);
  }
}

function columnsOf<Row extends object>(row: Row): (keyof Row & string)[] {
  const columns: (keyof Row & string)[] = [];
  for (const column in row) columns.push(column);
  return columns;
}
