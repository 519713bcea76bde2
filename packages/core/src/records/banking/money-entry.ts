import { z } from 'zod';

import * as field from '../fields';
import { type Account, credit, debit, type Posting } from '../posting';

export const MONEY_PURPOSES = [
  'ownerIn',
  'ownerOut',
  'loanTaken',
  'loanRepaid',
  'otherIncome',
] as const;
export type MoneyPurpose = (typeof MONEY_PURPOSES)[number];

const EFFECTS: Record<MoneyPurpose, { account: Account; sign: 1 | -1 }> = {
  ownerIn: { account: 'capital', sign: 1 },
  ownerOut: { account: 'drawings', sign: -1 },
  loanTaken: { account: 'loans', sign: 1 },
  loanRepaid: { account: 'loans', sign: -1 },
  otherIncome: { account: 'otherIncome', sign: 1 },
};

/** Money in or out that is neither trade nor an expense. */
export const moneyEntrySchema = z.object({
  purpose: z.enum(MONEY_PURPOSES),
  date: field.day,
  accountId: field.id,
  amount: field.positivePaise,
  note: field.shortText.default(''),
});

type MoneyEntry = z.infer<typeof moneyEntrySchema>;

export function postMoneyEntry({ purpose, accountId, amount }: MoneyEntry): Posting {
  const { account, sign } = EFFECTS[purpose];
  return { entries: [debit('money', sign * amount, accountId), credit(account, sign * amount)] };
}
