import { moneyText, typedMoney } from '../money';
import { type KhataEntry, khataEntrySchema } from '../records';

import type { z } from 'zod';

export const khataEntryFormSchema = khataEntrySchema
  .extend({ amount: typedMoney })
  // An entry moved past its due date takes the due date along.
  .overwrite((entry) => (entry.dueDate < entry.date ? { ...entry, dueDate: entry.date } : entry));

export type KhataEntryFormValues = z.input<typeof khataEntryFormSchema>;

export function khataEntryFormValues(entry: KhataEntry): KhataEntryFormValues {
  return { ...entry, amount: moneyText(entry.amount) };
}
