import { z } from 'zod';

import * as field from '../fields';

export const WAGE_PERIODS = ['month', 'day'] as const;

export const employeeFields = z.object({
  name: field.name,
  phone: field.phone.default(''),
  job: field.shortText.default(''),
  paidPer: z.enum(WAGE_PERIODS),
  /** The monthly salary or daily wage before any raise. */
  wage: field.positivePaise,
  raises: z
    .array(z.object({ from: field.day, wage: field.positivePaise }))
    .max(200, 'common.tooLong')
    .default([]),
  /** For an hour. Without one, an hour earns its share of a day's pay. */
  overtimeRate: field.paise.nullable().default(null),
  joinedOn: field.day,
  /** The last day of work. */
  leftOn: field.day.nullable().default(null),
  /** 0 is Sunday. */
  weeklyOff: z.int().min(0).max(6).nullable().default(null),
  /** Days of paid leave in a financial year. */
  leaveAllowance: z.int().min(0).max(366, 'common.tooLarge').default(0),
  archived: z.boolean().default(false),
});

export type Employee = z.infer<typeof employeeFields>;

export function checkEmployeeDates(
  { joinedOn, leftOn, raises }: Pick<Employee, 'joinedOn' | 'leftOn' | 'raises'>,
  context: z.RefinementCtx,
): void {
  if (leftOn && leftOn < joinedOn) {
    context.addIssue({ code: 'custom', path: ['leftOn'], message: 'payroll.leftBeforeJoining' });
  }
  raises.forEach(({ from }, index) => {
    if (from > (raises[index - 1]?.from ?? joinedOn)) return;
    const path = ['raises', index, 'from'];
    context.addIssue({ code: 'custom', path, message: 'payroll.raiseTooEarly' });
  });
}

export const employeeSchema = employeeFields.superRefine(checkEmployeeDates);
