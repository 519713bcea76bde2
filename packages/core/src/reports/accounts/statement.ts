import { column, type ReportColumn, type ReportRow } from '../table';

import type { Line } from './ledger';
import type { Paise } from '../../money';
import type { ReportLabels } from '../labels';

// The rows of a statement that has one column of amounts.

export function statementColumns(t: ReportLabels): ReportColumn[] {
  return [
    column(t('reports.columns.particulars'), 'text', 'title'),
    column(t('common.amount'), 'money', 'figure'),
  ];
}

export function headingRow(title: string): ReportRow {
  return { cells: [title], style: 'heading' };
}

export function totalRow(title: string, amount: Paise): ReportRow {
  return { cells: [title, amount], style: 'total' };
}

/** A line among assets or costs, where a debit is positive. */
export function debitRow({ name, balance, link }: Line): ReportRow {
  return { cells: [name, balance], link };
}

/** A line among liabilities or income, where a credit is positive. */
export function creditRow({ name, balance, link }: Line): ReportRow {
  return { cells: [name, -balance], link };
}
