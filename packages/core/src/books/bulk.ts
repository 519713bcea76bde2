import { CompiledQuery, type RawBuilder, sql } from 'kysely';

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
 * Inserts rows that all have the same columns, ending each statement with `onConflict`. The SQL is
 * written out here because building a query tree for every value takes longer than storing it.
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
  const names = columns.map((column) => `"${column}"`).join(', ');
  const placeholders = `(${columns.map(() => '?').join(', ')})`;

  for (const chunk of chunksOf(rows)) {
    const values: unknown[] = [];
    for (const row of chunk) {
      for (const column of columns) values.push(row[column]);
    }
    const tuples = chunk.map(() => placeholders).join(', ');
    await db.executeQuery(
      CompiledQuery.raw(`insert into ${table} (${names}) values ${tuples} ${onConflict}`, values),
    );
  }
}

export function columnsOf<Row extends object>(row: Row): (keyof Row & string)[] {
  const columns: (keyof Row & string)[] = [];
  for (const column in row) columns.push(column);
  return columns;
}
