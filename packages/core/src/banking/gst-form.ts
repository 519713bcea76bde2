import { z } from 'zod';

import { accountTotals, type Books, getRecord, listRecords } from '../books';
import { type Day, monthOf, plusDays, today } from '../dates';
import { moneyText, type Paise, parseMoney, sumOf, typedMoneyOrZero } from '../money';
import { type Account, gstPaidInMoney, gstPaymentSchema, postGstPayment } from '../records';
import { accountForMode } from './accounts';
import { type ByHead, byHead, crossesHeads, setOff } from './set-off';

const OUTPUT_TAX: ByHead<Account> = {
  igst: 'outputIgst',
  cgst: 'outputCgst',
  sgst: 'outputSgst',
};
const INPUT_TAX: ByHead<Account> = {
  igst: 'inputIgst',
  cgst: 'inputCgst',
  sgst: 'inputSgst',
};

const typedHeads = z.object(byHead(() => typedMoneyOrZero));

export const gstFormSchema = z
  .object({
    ...gstPaymentSchema.shape,
    outputTax: typedHeads,
    creditUsed: typedHeads,
    charges: typedMoneyOrZero,
  })
  .transform((payment): z.input<typeof gstPaymentSchema> => payment)
  .pipe(gstPaymentSchema)
  .refine(({ outputTax, creditUsed }) => !crossesHeads(outputTax, creditUsed), {
    path: ['creditUsed'],
    error: 'banking.creditCrossed',
  })
  .refine(({ outputTax, charges }) => charges > 0 || Object.values(outputTax).some(Boolean), {
    path: ['outputTax'],
    error: 'common.mustBeAboveZero',
  });

export type GstFormValues = z.input<typeof gstFormSchema>;
type TypedFigures = Pick<GstFormValues, 'outputTax' | 'creditUsed'>;

function asTyped(outputTax: ByHead, creditUsed: ByHead): TypedFigures {
  return {
    outputTax: byHead((head) => moneyText(outputTax[head])),
    creditUsed: byHead((head) => moneyText(creditUsed[head])),
  };
}

/** GST is paid for a month that has ended. */
export function lastMonthEnd(day: Day): Day {
  return plusDays(`${monthOf(day)}-01`, -1);
}

/** The tax still unpaid on bills up to a day, and the credit that goes to pay it. */
export async function gstOwedUpTo(books: Books, day: Day): Promise<TypedFigures> {
  // A month's tax is paid after the month, so later payments count too.
  const paidSince = (await listRecords(books, 'gstPayment')).filter(({ date }) => date > day);
  const entries = [
    ...(await accountTotals(books, { from: '', to: day })),
    ...paidSince.flatMap((payment) => postGstPayment(payment).entries ?? []),
  ];

  function balanceIn(account: Account): Paise {
    return sumOf(entries, (entry) => (entry.account === account ? entry.debit - entry.credit : 0));
  }
  const tax = byHead((head) => Math.max(0, -balanceIn(OUTPUT_TAX[head])));
  const credit = byHead((head) => balanceIn(INPUT_TAX[head]));
  return asTyped(tax, setOff(tax, credit).creditUsed);
}

/** For the payment with this id, or else for what the books say is owed up to last month. */
export async function gstFormValues(books: Books, id?: string): Promise<GstFormValues> {
  if (id) {
    const payment = await getRecord(books, 'gstPayment', id);
    const figures = asTyped(payment.outputTax, payment.creditUsed);
    return { ...payment, ...figures, charges: moneyText(payment.charges) };
  }
  const date = today(books.clock);
  return {
    ...(await gstOwedUpTo(books, lastMonthEnd(date))),
    date,
    accountId: await accountForMode(books, 'bank'),
    charges: '',
    note: '',
  };
}

/** For a form that is still being typed, where what is not yet an amount counts as none. */
export function gstInMoneyAsTyped(typed: TypedFigures & { charges: string }): Paise {
  return gstPaidInMoney({
    outputTax: byHead((head) => parseMoney(typed.outputTax[head]) ?? 0),
    creditUsed: byHead((head) => parseMoney(typed.creditUsed[head]) ?? 0),
    charges: parseMoney(typed.charges) ?? 0,
  });
}
