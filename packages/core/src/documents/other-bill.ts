import { z } from 'zod';

import { type Document, field } from '../records';
import { latinDigits } from '../text';

const LONGEST_NUMBER = 40;

/** The bill that a document names: a supplier's own, or the one whose goods come back. */
export const otherBillFormSchema = z.object({
  number: z.string().trim().overwrite(latinDigits).max(LONGEST_NUMBER, 'common.tooLong'),
  date: field.day,
});

export type OtherBill = z.infer<typeof otherBillFormSchema>;

/** As when it was converted from an order. Input credit is matched by that number. */
export function lacksSupplierBill({ kind, state, party, supplierBill }: Document): boolean {
  return kind === 'purchaseBill' && state === 'issued' && party !== null && !supplierBill;
}
