import { type RawBuilder, sql } from 'kysely';

import type { Period } from '../dates';
import type { Table } from '../records';

/** In SQL over `records`: those of one kind that stand in the books for a period. */
export function recordsIn(table: Table, { from, to }: Period): RawBuilder<boolean> {
  return sql<boolean>`records."table" = ${table} and records.deleted = 0
    and records.date between ${from} and ${to}`;
}
