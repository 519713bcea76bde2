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

/** Gathers a write's changes by total, so that each is stored once however many records move it. */
export class Tally<Row> {
  private readonly byKey = new Map<string, Row>();

  /** The row to add to, which starts as `zero`. */
  at(key: string, zero: Row): Row {
    const row = this.byKey.get(key);
    if (!row) this.byKey.set(key, zero);
    return row ?? zero;
  }

  rows(): Row[] {
    return [...this.byKey.values()];
  }
}
