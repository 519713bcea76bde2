import { z } from 'zod';

import { typedMoney } from '../money';
import { field, type Party } from '../records';
import { type GaveOrGot, USUALLY_HANDED } from './keypad';

import type { Saved } from '../books';
import type { Day } from '../dates';

/** "You gave" or "You got", where it is typed on a keyboard. */
export const khataLineFormSchema = z.object({
  partyId: field.id,
  direction: z.enum(['gave', 'got']),
  handed: z.literal('goods').or(field.paymentMode),
  amount: typedMoney,
  date: field.day,
  note: field.shortText,
});

export function khataLineFormValues(
  { id, type }: Saved<Party>,
  direction: GaveOrGot,
  date: Day,
): z.input<typeof khataLineFormSchema> {
  const handed = USUALLY_HANDED[type][direction];
  return { partyId: id, direction, handed, amount: '', date, note: '' };
}
