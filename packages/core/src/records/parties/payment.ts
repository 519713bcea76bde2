import { z } from 'zod';

import { sumOf } from '../../money';
import { LIMITS } from '../../problems';
import * as field from '../fields';
import { credit, debit, type Posting } from '../posting';

export const PAYMENT_MODES = field.paymentMode.options;
export type PaymentMode = z.infer<typeof field.paymentMode>;

export const paymentSchema = z
  .object({
    direction: z.enum(['in', 'out']),
    date: field.day,
    /** The phone number of whoever made it, which later edits leave alone. */
    madeBy: field.shortText,
    partyId: field.id,
    accountId: field.id,
    mode: field.paymentMode,
    amount: field.paise,
    /** A remainder let go, which settles debt as the amount does. */
    waived: field.paise.default(0),
    /** What is not allocated to a chosen debt settles the party's oldest ones. */
    allocations: z
      .array(z.object({ debtId: field.id, amount: field.positivePaise }))
      .max(LIMITS.documentLines, 'common.tooManyLines')
      .default([]),
    reference: field.shortText.default(''),
    note: field.shortText.default(''),
  })
  .refine((payment) => payment.amount + payment.waived > 0, {
    path: ['amount'],
    error: 'common.mustBeAboveZero',
  })
  .refine(
    ({ allocations, amount, waived }) =>
      sumOf(allocations, (part) => part.amount) <= amount + waived,
    {
      path: ['allocations'],
      error: 'payments.overAllocated',
    },
  );

export type Payment = z.infer<typeof paymentSchema>;

export function postPayment(payment: Payment): Posting {
  const { partyId, amount, waived } = payment;
  const isIn = payment.direction === 'in';
  const sign = isIn ? 1 : -1;
  return {
    entries: [
      debit('money', sign * amount, payment.accountId),
      debit(isIn ? 'discountGiven' : 'discountReceived', sign * waived),
      credit('party', sign * (amount + waived), partyId),
    ],
    settlements: payment.allocations.map((allocation) => ({ ...allocation, partyId })),
  };
}
