import type { Payroll } from '../payroll';
import type { Business, Employee, PayBasis } from '../records';
import type { Labels } from '../text';

type Figure =
  | 'paidDays'
  | 'unpaidDays'
  | 'overtimeHours'
  | 'earned'
  | 'overtimePay'
  | 'bonus'
  | 'deduction'
  | 'recovery'
  | 'net';

export type PayrollLabel =
  | `payroll.figures.${Figure}`
  | `payroll.bases.${PayBasis}`
  | `payroll.wages.${Employee['paidPer']}`
  | `payroll.${'employee' | 'register' | 'noStatutory' | 'entries.payslip' | 'days.paidLeave'}`
  | `printing.paper.${'draft' | 'paid' | 'due' | 'signatory'}`
  | 'common.total';

/** What payslips and the register are drawn from. */
export interface PayrollSource {
  business: Pick<Business, 'name' | 'address' | 'gstin'>;
  rows: Payroll['rows'];
  /** `January 2027` */
  monthName: string;
  t: Labels<PayrollLabel>;
}
