import { z } from 'zod';

import { taxOf } from '../documents';
import * as field from '../fields';
import { credit, debit, type Posting } from '../posting';

import type { Paise } from '../../money';

const heads = z.object({ cgst: field.paise, sgst: field.paise, igst: field.paise });

/** GST settled with the government, head by head. */
export const gstPaymentSchema = z
  .object({
    date: field.day,
    accountId: field.id,
    outputTax: heads,
    creditUsed: heads,
    /** A composition levy, late fee or interest, which is an expense. */
    charges: field.paise.default(0),
    note: field.shortText.default(''),
  })
  .refine((payment) => taxOf(payment.creditUsed) <= taxOf(payment.outputTax), {
    path: ['creditUsed'],
    error: 'banking.creditAboveTax',
  });

export type GstPayment = z.infer<typeof gstPaymentSchema>;

export function gstPaidInMoney(
  payment: Pick<GstPayment, 'outputTax' | 'creditUsed' | 'charges'>,
): Paise {
  return taxOf(payment.outputTax) - taxOf(payment.creditUsed) + payment.charges;
}

export function postGstPayment(payment: GstPayment): Posting {
  const { outputTax, creditUsed } = payment;
  return {
    entries: [
      debit('outputCgst', outputTax.cgst),
      debit('outputSgst', outputTax.sgst),
      debit('outputIgst', outputTax.igst),
      debit('gstCharges', payment.charges),
      credit('inputCgst', creditUsed.cgst),
      credit('inputSgst', creditUsed.sgst),
      credit('inputIgst', creditUsed.igst),
      credit('money', gstPaidInMoney(payment), payment.accountId),
    ],
  };
}
