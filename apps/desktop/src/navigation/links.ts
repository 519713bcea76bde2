import type { Period } from '@bahi/core/dates';
import type { Table } from '@bahi/core/records';
import type { ReportLink } from '@bahi/core/reports';

export const NEW_SALE = '/edit-document?kind=invoice';

const PATHS: Partial<Record<Table, string>> = {
  document: '/document',
  party: '/party',
  payment: '/payment',
  khataEntry: '/khata-entry',
  expense: '/expense',
  item: '/item',
};

/** Where a row of a khata or a report leads. Null for what only the phone shows. */
export function recordLink({ table, id }: { table: Table; id: string }): string | null {
  const path = PATHS[table];
  return path ? `${path}/${id}` : null;
}

export function withDates(path: string, { from, to }: Period): string {
  return `${path}?from=${from}&to=${to}`;
}

export function reportLink(link: ReportLink): string | null {
  return 'report' in link ? withDates(`/report/${link.report}`, link.period) : recordLink(link);
}
