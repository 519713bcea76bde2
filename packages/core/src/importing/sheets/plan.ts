import type { Cells } from './cells';
import type { Edit } from '../../books';
import type { Paise } from '../../money';

/** What a sheet does to one item or party. */
export interface Outcome {
  name: string;
  isNew: boolean;
  /** The value of its opening stock, or its opening balance. */
  amount: Paise;
  /** None when the books already agree with the sheet. */
  edits: Edit[];
}

/** Gathers a sheet's rows. One that cannot be taken throws a Problem and leaves no trace. */
export interface Planner {
  add(cells: Cells, name: string): void | Promise<void>;
  outcomes(): Outcome[];
}

/** Whether a record already holds all of this data. */
export function holds(record: object | undefined, data: object): boolean {
  return JSON.stringify(record) === JSON.stringify({ ...record, ...data });
}

/** The record with what a row says laid over it. What the row leaves undefined stays. */
export function overlaid(record: object, said: object): object {
  const entries = Object.entries(said).filter(([, value]) => value !== undefined);
  return { ...record, ...Object.fromEntries(entries) };
}
