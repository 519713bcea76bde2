import { z } from 'zod';

import * as field from '../fields';
import { idFromCause } from '../ids';
import { credit, debit, type Posting } from '../posting';
import { workDaySchema } from './attendance';
import { employeeFields } from './employee';

import type { Month } from '../../dates';
import type { Paise } from '../../money';

/** How many days a monthly salary is divided by. */
export const PAY_BASES = ['calendar', 'days30', 'days26'] as const;
export type PayBasis = (typeof PAY_BASES)[number];

/** The basis chosen for a month. Later months follow it until one has its own. */
export const payrollMonthSchema = z.object({ month: field.month, basis: z.enum(PAY_BASES) });

/**
 * What the owner typed while reviewing a month. It is apart from the payslip, so that a review on
 * one computer can never undo a payslip that was finalised on another.
 */
export const payAdjustmentSchema = z.object({
  employeeId: field.id,
  month: field.month,
  bonus: field.paise,
  deduction: field.paise,
  /** Null takes the advance's own instalment. */
  recovery: field.paise.nullable(),
  note: field.shortText,
});

export type PayAdjustment = z.infer<typeof payAdjustmentSchema>;

const payFiguresSchema = employeeFields
  .pick({ name: true, job: true, paidPer: true, wage: true })
  .extend({
    basis: z.enum(PAY_BASES),
    days: z.array(workDaySchema).max(31),
    paidDays: field.quantity,
    unpaidDays: field.quantity,
    earned: field.paise,
    overtimePay: field.paise,
    bonus: field.paise,
    deduction: field.paise,
    recovery: field.paise,
    note: field.shortText,
  });

export type PayFigures = z.infer<typeof payFiguresSchema>;

export function grossPay(pay: Pick<PayFigures, 'earned' | 'overtimePay' | 'bonus'>): Paise {
  return pay.earned + pay.overtimePay + pay.bonus;
}

export function salaryCost(figures: PayFigures): Paise {
  return grossPay(figures) - figures.deduction;
}

export function netPay(figures: PayFigures): Paise {
  return salaryCost(figures) - figures.recovery;
}

/** A finalised month of one employee. Reopening clears its figures, since a delete is final. */
export const payslipSchema = z.object({
  employeeId: field.id,
  month: field.month,
  figures: payFiguresSchema
    .refine((figures) => netPay(figures) >= 0, 'common.doesNotAddUp')
    .nullable(),
});

export type Payslip = z.infer<typeof payslipSchema>;

export function postPayslip({ employeeId, figures }: Payslip): Posting {
  if (!figures) return {};
  return {
    entries: [
      debit('salaries', salaryCost(figures)),
      credit('staffAdvances', figures.recovery, employeeId),
      credit('salariesPayable', netPay(figures), employeeId),
    ],
  };
}

export function payslipId(employeeId: string, month: Month): string {
  return idFromCause(employeeId, 'payslip', month);
}

export function payAdjustmentId(employeeId: string, month: Month): string {
  return idFromCause(employeeId, 'payAdjustment', month);
}

export function payrollMonthId(businessId: string, month: Month): string {
  return idFromCause(businessId, 'payrollMonth', month);
}
