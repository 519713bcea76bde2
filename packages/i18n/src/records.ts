import type { TextKey, Translate } from './text';
import type { Table } from '@bahi/core/records';
import type { RecordSummary } from '@bahi/core/sync';

const NAMELESS_RECORDS: Partial<Record<Table, TextKey>> = {
  payment: 'backup.payment',
  khataEntry: 'backup.khataEntry',
  expense: 'parties.entries.expense',
  transfer: 'parties.entries.transfer',
  gstPayment: 'parties.entries.gstPayment',
  openingStock: 'backup.stockEntry',
  stockAdjustment: 'backup.stockEntry',
  stockTransfer: 'backup.stockEntry',
  manufacture: 'backup.stockEntry',
  attendance: 'desktop.attendance',
  payslip: 'payroll.entries.payslip',
  salaryAdvance: 'payroll.entries.given',
  salaryPayment: 'payroll.entries.payment',
};

/** What to call a record of any kind in a list. */
export function recordTitle(t: Translate, { table, kind, number, name }: RecordSummary): string {
  if (kind) return number || t(`common.kinds.${kind}`);
  return name || t(NAMELESS_RECORDS[table] ?? 'backup.otherChange');
}
