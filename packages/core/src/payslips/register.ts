import { sumOf } from '../money';
import { column, type ReportTable } from '../reports';

import type { PayRow } from '../payroll';
import type { PayrollLabel, PayrollSource } from './source';
import type { Paise } from '../money';

const AMOUNTS: [title: PayrollLabel, amountOf: (row: PayRow) => Paise][] = [
  ['payroll.figures.earned', (row) => row.figures.earned],
  ['payroll.figures.overtimePay', (row) => row.figures.overtimePay],
  ['payroll.figures.bonus', (row) => row.figures.bonus],
  ['payroll.figures.deduction', (row) => row.figures.deduction],
  ['payroll.figures.recovery', (row) => row.figures.recovery],
  ['payroll.figures.net', (row) => row.net],
  ['printing.paper.paid', (row) => row.paid],
  ['printing.paper.due', (row) => row.due],
];

export function salaryRegister({ business, rows, monthName, t }: PayrollSource): ReportTable {
  const bases = new Set(rows.map((row) => t(`payroll.bases.${row.figures.basis}`)));
  const nameOf = ({ figures, status }: PayRow): string =>
    status === 'draft' ? `${figures.name} (${t('printing.paper.draft')})` : figures.name;

  return {
    business,
    title: t('payroll.register'),
    subtitles: [monthName, ...bases],
    columns: [
      column(t('payroll.employee'), 'text'),
      column(t('payroll.figures.paidDays'), 'quantity'),
      ...AMOUNTS.map(([title]) => column(t(title), 'money')),
    ],
    rows: rows.map((row) => ({
      cells: [nameOf(row), row.figures.paidDays, ...AMOUNTS.map(([, amountOf]) => amountOf(row))],
    })),
    totals: [t('common.total'), null, ...AMOUNTS.map(([, amountOf]) => sumOf(rows, amountOf))],
    note: t('payroll.noStatutory'),
  };
}
