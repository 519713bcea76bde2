import type { Period } from '@bahi/core/dates';
import type { Table } from '@bahi/core/records';
import type { ReportName } from '@bahi/core/reports';

const PATHS: Partial<Record<Table, string>> = {
  document: '/document',
  party: '/party',
  payment: '/payment',
  item: '/item',
  employee: '/employees',
  salaryAdvance: '/employees',
  payslip: '/employees',
  salaryPayment: '/employees',
};

/** A record's own page. Null for one that has none. */
export function recordLink({ table, id }: { table: Table; id: string }): string | null {
  const path = PATHS[table];
  return path ? `${path}/${id}` : null;
}

export function withDates(path: string, { from, to }: Period): string {
  return `${path}?from=${from}&to=${to}`;
}

export function reportPage(name: ReportName, period: Period): string {
  return withDates(`/report/${name}`, period);
}
