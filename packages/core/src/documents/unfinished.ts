import { z } from 'zod';

import { type Books, readVersions } from '../books';
import { today } from '../dates';
import { documentFields, documentLineSchema, field, stageOf, STAGES } from '../records';
import { type Bill, withDate } from './bill';
import { withTodaysDetails } from './reopen';
import { withReturnable } from './returns';

// The editor keeps its bill on the device after every change, in case the app is killed.

const TAXES = { cgst: true, sgst: true, igst: true } as const;

const billLineSchema = documentLineSchema
  .omit({ taxable: true, ...TAXES })
  .extend({ autoBatch: z.boolean().optional() });

const billSchema = documentFields
  .omit({ state: true, number: true, madeBy: true, tax: true })
  .omit({ taxableTotal: true, ...TAXES, roundOff: true, grandTotal: true })
  .extend({
    id: field.id,
    lines: z.array(billLineSchema),
    godownId: field.id,
    printedTotal: field.paise.optional(),
    payBy: z.object({ accountId: field.id, mode: field.paymentMode }).optional(),
    paidInFull: z.boolean().optional(),
    openedFrom: z.int().optional(),
  });

const keptSchema = z.object({ bill: billSchema, keptOn: field.day });

export function unfinishedText(books: Books, { returnable, ...bill }: Bill): string {
  return JSON.stringify({ bill, keptOn: today(books.clock) });
}

/** The bill as it was left, or null if it has been saved since, here or on another device. */
export async function resumeBill(books: Books, text: string): Promise<Bill | null> {
  const kept = keptSchema.safeParse(JSON.parse(text));
  if (!kept.success) return null;

  const { bill, keptOn } = kept.data;
  const saved = (await readVersions(books, [bill.id])).get(bill.id);
  if (saved?.updatedAt !== bill.openedFrom) return null;
  if (saved && stageOf(saved) !== STAGES.draft) return withReturnable(books, bill);

  // A bill that was simply dated today is still dated today.
  const dated = bill.date === keptOn ? withDate(bill, today(books.clock)) : bill;
  return withReturnable(books, await withTodaysDetails(books, dated));
}
