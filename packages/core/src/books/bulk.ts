import { type Insertable, type RawBuilder, sql } from 'kysely';

import type { Database, Tables } from './tables';

/** Stays under SQLite's limit of 32,766 bound values for the widest table. */
const ROWS_PER_STATEMENT = 500;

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

export async function insertRows<Name extends keyof Tables>(
  db: Database,
  table: Name,
  rows: Insertable<Tables[Name]>[],
): Promise<void> {
  for (const chunk of chunksOf(rows)) await db.insertInto(table).values(chunk).execute();
}
