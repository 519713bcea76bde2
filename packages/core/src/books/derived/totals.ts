import { insertRows } from '../bulk';

import type { Database, Tables } from '../tables';

/** Adds each row's `sums` to the running total that the rest of its columns name. */
export function addToTotals<Name extends keyof Tables>(
  db: Database,
  table: Name,
  sums: (keyof Tables[Name] & string)[],
  rows: Tables[Name][],
): Promise<void> {
  const additions = sums.map((column) => `${column} = ${column} + excluded.${column}`).join(', ');
  return insertRows(db, table, rows, `on conflict do update set ${additions}`);
}
