import { type Insertable, sql } from 'kysely';

import { chunksOf } from '../bulk';

import type { Database, Tables } from '../tables';

/** Adds each row's `sums` to the running total that the rest of its columns name. */
export async function addToTotals<Name extends keyof Tables>(
  db: Database,
  table: Name,
  sums: (keyof Tables[Name] & string)[],
  rows: Insertable<Tables[Name]>[],
): Promise<void> {
  const additions = sums.map((column) => `${column} = ${column} + excluded.${column}`).join(', ');
  for (const chunk of chunksOf(rows)) {
    await db
      .insertInto(table)
      .values(chunk)
      .modifyEnd(sql.raw(`on conflict do update set ${additions}`))
      .execute();
  }
}
