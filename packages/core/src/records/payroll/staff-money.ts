import { z } from 'zod';

import * as field from '../fields';
import { credit, debit, type Posting } from '../posting';

const staffMoneySchema = z.object({
  employeeId: field.id,
  date: field.day,
  accountId: field.id,
  amount: field.positivePaise,
  note: field.shortText.default(''),
});

export const ADVANCE_DIRECTIONS = ['given', 'returned'] as const;

export const salaryAdvanceSchema = staffMoneySchema.extend({
  direction: z.enum(ADVANCE_DIRECTIONS).default('given'),
  /** What each month's pay should recover. Null recovers as much as the pay allows. */
  instalment: field.paise.nullable().default(null),
});

export type SalaryAdvance = z.infer<typeof salaryAdvanceSchema>;

export function postSalaryAdvance(advance: SalaryAdvance): Posting {
  const given = advance.direction === 'given' ? advance.amount : -advance.amount;
  return {
    entries: [
      debit('staffAdvances', given, advance.employeeId),
      credit('money', given, advance.accountId),
    ],
  };
}

export const salaryPaymentSchema = staffMoneySchema.extend({ month: field.month });

type SalaryPayment = z.infer<typeof salaryPaymentSchema>;

export function postSalaryPayment({ employeeId, accountId, amount }: SalaryPayment): Posting {
  return {
    entries: [debit('salariesPayable', amount, employeeId), credit('money', amount, accountId)],
  };
}
