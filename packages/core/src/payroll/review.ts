import { type Books, inTransaction, type Saved } from '../books';
import { type Month, monthOf, monthPeriod, plusMonths, today } from '../dates';
import { type Paise, sumOf } from '../money';
import {
  type Employee,
  grossPay,
  netPay,
  type PayAdjustment,
  type PayBasis,
  type PayFigures,
  salaryCost,
} from '../records';
import { advancesGivenBy, instalmentsOn, readOwings, recoverableOn } from './advances';
import { readEveryonesMonth } from './attendance';
import { earningsOf, overtimePayOf, wageOn, type WorkedMonth } from './earnings';
import { ofEmployee, readStaffRecords } from './read';

export type Adjustment = Omit<PayAdjustment, 'employeeId' | 'month'>;

const NO_ADJUSTMENT: Adjustment = { bonus: 0, deduction: 0, recovery: null, note: '' };

/** Only two computers that paid one salary without knowing of each other can overpay. */
export type PayStatus = 'draft' | 'unpaid' | 'partlyPaid' | 'paid' | 'overpaid';

export interface PayRow {
  employee: Saved<Employee>;
  /** Frozen once final. Until then they follow the attendance. */
  figures: PayFigures;
  status: PayStatus;
  adjustment: Adjustment;
  /** The advance that this month could still recover. */
  recoverable: Paise;
  net: Paise;
  paid: Paise;
  /** Nothing is due on a draft. */
  due: Paise;
}

export interface Payroll {
  month: Month;
  basis: PayBasis;
  hasDaysToCome: boolean;
  rows: PayRow[];
  totals: { cost: Paise; net: Paise; paid: Paise; due: Paise };
}

async function basisOf(books: Books, month: Month): Promise<PayBasis> {
  const chosen = await readStaffRecords(books, 'payrollMonth', {});
  return chosen.filter((choice) => choice.month <= month).at(-1)?.basis ?? 'days30';
}

/** Attendance can change after an adjustment is typed, so what it takes off is cut to fit the pay. */
function draftFigures(worked: WorkedMonth, adjustment: Adjustment, toRecover: Paise): PayFigures {
  const { employee, basis, days } = worked;
  const pay = {
    ...earningsOf(worked),
    overtimePay: overtimePayOf(worked),
    bonus: adjustment.bonus,
  };
  const deduction = Math.min(adjustment.deduction, grossPay(pay));
  return {
    name: employee.name,
    job: employee.job,
    paidPer: employee.paidPer,
    wage: wageOn(employee, days.at(-1)?.date ?? employee.joinedOn),
    basis,
    days,
    ...pay,
    deduction,
    recovery: Math.min(toRecover, grossPay(pay) - deduction),
    note: adjustment.note,
  };
}

function statusOf(net: Paise, paid: Paise): PayStatus {
  if (paid > net) return 'overpaid';
  if (paid === net) return 'paid';
  return paid > 0 ? 'partlyPaid' : 'unpaid';
}

async function readPayRows(books: Books, month: Month, basis: PayBasis): Promise<PayRow[]> {
  const period = monthPeriod(month);
  const { rows } = await readEveryonesMonth(books, month);
  const adjustments = await readStaffRecords(books, 'payAdjustment', { period });
  const payments = await readStaffRecords(books, 'salaryPayment', { having: { month } });
  const advances = await advancesGivenBy(books, period.to);
  const owings = await readOwings(
    books,
    rows.map((row) => row.employee.id),
  );

  return rows.flatMap(({ employee, days, payslip }): PayRow | [] => {
    const paid = sumOf(ofEmployee(payments, employee), (payment) => payment.amount);
    if (days.length === 0 && paid === 0) return [];

    const adjustment = ofEmployee(adjustments, employee)[0] ?? NO_ADJUSTMENT;
    const theirOwings = ofEmployee(owings, employee);
    const recoverable = recoverableOn(theirOwings, period.to);
    const instalments = instalmentsOn(ofEmployee(advances, employee), theirOwings, period.to);
    const toRecover = Math.min(adjustment.recovery ?? instalments, recoverable);
    const figures =
      payslip ?? draftFigures({ employee, month, basis, days }, adjustment, toRecover);
    const net = netPay(figures);
    const status = payslip ? statusOf(net, paid) : 'draft';
    const due = payslip ? Math.max(0, net - paid) : 0;
    return { employee, figures, status, adjustment, recoverable, net, paid, due };
  });
}

export function getPayroll(books: Books, month: Month): Promise<Payroll> {
  return inTransaction(books, async (books) => {
    const basis = await basisOf(books, month);
    const rows = await readPayRows(books, month, basis);
    const totals = {
      cost: sumOf(rows, (row) => salaryCost(row.figures)),
      net: sumOf(rows, (row) => row.net),
      paid: sumOf(rows, (row) => row.paid),
      due: sumOf(rows, (row) => row.due),
    };
    return {
      month,
      basis,
      hasDaysToCome: today(books.clock) < monthPeriod(month).to,
      rows,
      totals,
    };
  });
}

/** One employee's row of a month, or everyone's. */
export async function payRowsOf(
  books: Books,
  month: Month,
  employeeId?: string,
): Promise<PayRow[]> {
  const { rows } = await getPayroll(books, month);
  return rows.filter((row) => !employeeId || row.employee.id === employeeId);
}

/** Last month until it is finalised and paid, and then this one. */
export async function monthToPay(books: Books): Promise<Month> {
  const date = today(books.clock);
  const lastMonth = monthOf(plusMonths(date, -1));
  const rows = await payRowsOf(books, lastMonth);
  return rows.some((row) => row.status === 'draft' || row.due > 0) ? lastMonth : monthOf(date);
}
