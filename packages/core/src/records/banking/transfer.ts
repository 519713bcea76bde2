import { z } from 'zod';

import * as field from '../fields';
import { credit, debit, type Posting } from '../posting';

export const transferSchema = z
  .object({
    date: field.day,
    fromAccountId: field.id,
    toAccountId: field.id,
    amount: field.positivePaise,
    note: field.shortText.default(''),
  })
  .refine((transfer) => transfer.fromAccountId !== transfer.toAccountId, {
    path: ['toAccountId'],
    error: 'banking.sameAccount',
  });

type Transfer = z.infer<typeof transferSchema>;

export function postTransfer({ fromAccountId, toAccountId, amount }: Transfer): Posting {
  return { entries: [debit('money', amount, toAccountId), credit('money', amount, fromAccountId)] };
}
