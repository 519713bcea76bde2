import { z } from 'zod';

import { type Books, getRecord } from '../books';
import { today } from '../dates';
import { moneyText, typedMoney } from '../money';
import { moneyEntrySchema, type MoneyPurpose, transferSchema } from '../records';
import { accountForMode } from './accounts';

export const transferFormSchema = z
  .object({ ...transferSchema.shape, amount: typedMoney })
  .transform((transfer): z.input<typeof transferSchema> => transfer)
  .pipe(transferSchema);

export type TransferFormValues = z.input<typeof transferFormSchema>;

/** For the transfer with this id, or else for putting cash in the bank today. */
export async function transferFormValues(books: Books, id?: string): Promise<TransferFormValues> {
  if (id) {
    const transfer = await getRecord(books, 'transfer', id);
    return { ...transfer, amount: moneyText(transfer.amount) };
  }
  return {
    date: today(books.clock),
    fromAccountId: await accountForMode(books, 'cash'),
    toAccountId: await accountForMode(books, 'bank'),
    amount: '',
    note: '',
  };
}

export const moneyEntryFormSchema = moneyEntrySchema.extend({ amount: typedMoney });

export type MoneyEntryFormValues = z.input<typeof moneyEntryFormSchema>;

/** For the entry with this id, or else for a new one in cash today. */
export async function moneyEntryFormValues(
  books: Books,
  { id, purpose }: { id?: string; purpose: MoneyPurpose },
): Promise<MoneyEntryFormValues> {
  if (id) {
    const entry = await getRecord(books, 'moneyEntry', id);
    return { ...entry, amount: moneyText(entry.amount) };
  }
  const accountId = await accountForMode(books, 'cash');
  return { purpose, date: today(books.clock), accountId, amount: '', note: '' };
}
