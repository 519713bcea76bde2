import { sql } from 'kysely';

import { type Books, type Saved, savedFromRow } from '../books';

import type { Period } from '../dates';
import type { DataOf, PAYROLL_RECORDS, Table } from '../records';

interface Wanted {
  period?: Period;
  /** Fields of the record, and the values they must have. */
  having?: Record<string, string>;
}

/** Oldest first. A shop's staff leave few records, so they need no tables of their own. */
export async function readStaffRecords<T extends keyof typeof PAYROLL_RECORDS>(
  books: Books,
  table: T,
  { period, having = {} }: Wanted,
): Promise<Saved<DataOf<T>>[]> {
  let query = books.db
    .selectFrom('records')
    .select(['id', 'data'])
    .where('table', '=', table satisfies Table)
    .where('deleted', '=', 0);
  if (period) query = query.where('date', '>=', period.from).where('date', '<=', period.to);
  for (const [name, value] of Object.entries(having)) {
    query = query.where(sql<string>`data ->> ${name}`, '=', value);
  }
  const rows = await query.orderBy('date').orderBy('id').execute();
  return rows.map((row) => savedFromRow<DataOf<T>>(row));
}

export function ofEmployee<Row extends { employeeId: string }>(
  rows: readonly Row[],
  employee: { id: string },
): Row[] {
  return rows.filter((row) => row.employeeId === employee.id);
}
