import type { Tables } from '../tables';

/** The conflict clause that adds a row's `sums` to the running total that its other columns name. */
export function addingUp<Name extends keyof Tables>(sums: (keyof Tables[Name] & string)[]): string {
  const additions = sums.map((column) => `${column} = ${column} + excluded.${column}`);
  return `on conflict do update set ${additions.join(', ')}`;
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
