import type { Table } from '@bahi/core/records';

const PATHS: Partial<Record<Table, string>> = {
  document: '/document',
  party: '/party',
  payment: '/payment',
  khataEntry: '/khata-entry',
  moneyAccount: '/account',
  transfer: '/transfer',
  moneyEntry: '/money-entry',
  gstPayment: '/gst-payment',
  expense: '/expense',
  item: '/item',
  openingStock: '/stock-entry',
  stockAdjustment: '/stock-entry',
  stockTransfer: '/stock-entry',
  manufacture: '/stock-entry',
};

/** Where a row of a khata, a book or a report leads. Null for what only the desktop app shows. */
export function recordLink(record: { table: Table; id: string }): string | null {
  const path = PATHS[record.table];
  return path ? `${path}/${record.id}` : null;
}
