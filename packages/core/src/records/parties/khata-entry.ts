import { z } from 'zod';

import * as field from '../fields';
import { credit, debit, type Posting, TO_GET } from '../posting';

/** "You gave": goods or cash handed to a party with no bill. "You got" is a payment in. */
export const khataEntrySchema = z.object({
  partyId: field.id,
  date: field.day,
  dueDate: field.day,
  amount: field.positivePaise,
  /** The account that lent the cash, or null when goods were given. */
  accountId: field.id.nullable().default(null),
  note: field.shortText.default(''),
});

export type KhataEntry = z.infer<typeof khataEntrySchema>;

export function postKhataEntry({ partyId, amount, accountId, dueDate }: KhataEntry): Posting {
  const given = accountId ? credit('money', amount, accountId) : credit('unbilledSales', amount);
  return {
    entries: [debit('party', amount, partyId), given],
    debt: { partyId, side: TO_GET, amount, dueDate },
  };
}
