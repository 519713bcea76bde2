import { z } from 'zod';

import * as field from '../fields';
import { credit, debit, type Posting, TO_GET, TO_GIVE } from '../posting';

/** Goods on credit or money lent, with no bill. Money that settles a debt is a payment instead. */
export const khataEntrySchema = z.object({
  direction: z.enum(['gave', 'got']).default('gave'),
  partyId: field.id,
  date: field.day,
  dueDate: field.day,
  amount: field.positivePaise,
  /** The account that the money left or came into, or null for goods. */
  accountId: field.id.nullable().default(null),
  note: field.shortText.default(''),
});

export type KhataEntry = z.infer<typeof khataEntrySchema>;

export function postKhataEntry(entry: KhataEntry): Posting {
  const { direction, partyId, amount, accountId, dueDate } = entry;
  const side = direction === 'gave' ? TO_GET : TO_GIVE;
  const goods = direction === 'gave' ? 'unbilledSales' : 'unbilledPurchases';
  return {
    entries: [
      debit('party', side * amount, partyId),
      accountId ? credit('money', side * amount, accountId) : credit(goods, side * amount),
    ],
    debt: { partyId, side, amount, dueDate },
  };
}
