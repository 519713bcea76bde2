import { z } from 'zod';

import * as field from '../fields';
import { credit, debit, type Posting } from '../posting';

export const moneyAccountSchema = z.object({
  kind: z.enum(['cash', 'bank']),
  name: field.name,
  /** Negative for an overdraft. */
  openingBalance: field.signedPaise.default(0),
  openingDate: field.day,
  archived: z.boolean().default(false),
});

export type MoneyAccount = z.infer<typeof moneyAccountSchema>;

export function postMoneyAccount({ openingBalance }: MoneyAccount, id: string): Posting {
  return { entries: [debit('money', openingBalance, id), credit('capital', openingBalance)] };
}
