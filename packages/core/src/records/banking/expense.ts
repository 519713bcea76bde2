import { z } from 'zod';

import { taxOf } from '../documents';
import * as field from '../fields';
import { credit, debit, type Posting } from '../posting';

const NO_TAX = { cgst: 0, sgst: 0, igst: 0 };

export const expenseSchema = z
  .object({
    date: field.day,
    categoryId: field.id,
    accountId: field.id,
    /** What was paid, tax included. */
    amount: field.positivePaise,
    gst: z
      .object({
        rate: field.gstRate,
        cgst: field.paise,
        sgst: field.paise,
        igst: field.paise,
        claimsCredit: z.boolean(),
        supplierGstin: field.gstin.default(''),
        billNumber: field.shortText.default(''),
      })
      .nullable()
      .default(null),
    note: field.shortText.default(''),
  })
  .refine((expense) => taxOf(expense.gst ?? NO_TAX) <= expense.amount, {
    path: ['gst'],
    error: 'common.doesNotAddUp',
  });

export type Expense = z.infer<typeof expenseSchema>;

export function postExpense({ categoryId, accountId, amount, gst }: Expense): Posting {
  const claimed = gst?.claimsCredit ? gst : NO_TAX;
  return {
    entries: [
      debit('expense', amount - taxOf(claimed), categoryId),
      debit('inputCgst', claimed.cgst),
      debit('inputSgst', claimed.sgst),
      debit('inputIgst', claimed.igst),
      credit('money', amount, accountId),
    ],
  };
}
