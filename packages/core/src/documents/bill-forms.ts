import { z } from 'zod';

import {
  HUNDRED_PERCENT,
  moneyText,
  type Paise,
  shareOf,
  sumOf,
  typedMoneyOrBlank,
  typedMoneyOrZero,
} from '../money';
import { field, moneyWith } from '../records';
import { latinDigits } from '../text';
import { liveFigures } from './figures';
import { withGodown } from './lines';
import { paidInFullBy, withFullPayment, withMoney } from './money';
import { lineAmount } from './pricing';

import type { Bill } from './bill';
import type { Problem } from '../problems';

// The editor's small forms. Each schema takes what was typed and gives the changed bill.

type BillForm<Fields extends z.ZodType> = z.ZodType<Bill, z.input<Fields>>;

function without(code: Problem['code']): (bill: Bill) => boolean {
  return (bill) => liveFigures(bill).problem?.code !== code;
}

const detailsFields = z.object({
  placeOfSupply: field.stateCode,
  godownId: field.id,
  claimsCredit: z.boolean().optional(),
  address: field.longText,
  deliveryAddress: field.longText,
  vehicleNumber: field.shortText.toUpperCase(),
  ewayBillNumber: field.shortText
    .overwrite((text) => latinDigits(text).replace(/\s/g, ''))
    .regex(/^(\d{12})?$/, 'documents.notAnEwayBill'),
  notes: field.longText,
  terms: field.longText,
});

export function detailsFormValues(bill: Bill): z.input<typeof detailsFields> {
  return {
    placeOfSupply: bill.placeOfSupply,
    godownId: bill.godownId,
    claimsCredit: bill.claimsCredit,
    address: bill.party?.address ?? '',
    deliveryAddress: bill.deliveryAddress ?? '',
    vehicleNumber: bill.vehicleNumber ?? '',
    ewayBillNumber: bill.ewayBillNumber ?? '',
    notes: bill.notes ?? '',
    terms: bill.terms ?? '',
  };
}

export function detailsFormSchema(bill: Bill): BillForm<typeof detailsFields> {
  return detailsFields.transform((entry) => ({
    ...(entry.godownId === bill.godownId ? bill : withGodown(bill, entry.godownId)),
    placeOfSupply: entry.placeOfSupply,
    claimsCredit: entry.claimsCredit,
    party: bill.party && { ...bill.party, address: entry.address },
    deliveryAddress: entry.deliveryAddress || undefined,
    vehicleNumber: entry.vehicleNumber || undefined,
    ewayBillNumber: entry.ewayBillNumber || undefined,
    notes: entry.notes || undefined,
    terms: entry.terms || undefined,
  }));
}

// Rupees and percentages are both typed with two decimals and stored in hundredths.
const discountFields = z.object({ as: z.enum(['money', 'percent']), figure: typedMoneyOrZero });

export function discountFormValues({ billDiscount }: Bill): z.input<typeof discountFields> {
  return { as: 'money', figure: billDiscount === 0 ? '' : moneyText(billDiscount) };
}

export function discountFormSchema(bill: Bill): BillForm<typeof discountFields> {
  return discountFields
    .transform(({ as, figure }): Bill => {
      const ofLines = shareOf(sumOf(bill.lines, lineAmount), figure, HUNDRED_PERCENT);
      return { ...bill, billDiscount: as === 'money' ? figure : ofLines };
    })
    .refine(without('documents.discountAboveTotal'), {
      path: ['figure'],
      error: 'documents.discountAboveTotal',
    });
}

const printedTotalFields = z.object({ total: typedMoneyOrBlank });

export function printedTotalFormValues({ printedTotal }: Bill): z.input<typeof printedTotalFields> {
  return { total: printedTotal === undefined ? '' : moneyText(printedTotal) };
}

export function printedTotalFormSchema(bill: Bill): BillForm<typeof printedTotalFields> {
  return printedTotalFields
    .transform(({ total }): Bill => ({ ...bill, printedTotal: total ?? undefined }))
    .refine(without('documents.printedTotalTooFar'), {
      path: ['total'],
      error: 'documents.printedTotalTooFar',
    });
}

const paidNowFields = z.object({
  amount: typedMoneyOrZero,
  mode: field.paymentMode,
  accountId: field.id,
});

export function paidNowFormValues(bill: Bill, total: Paise): z.input<typeof paidNowFields> {
  const way = bill.money.at(-1) ?? bill.payBy;
  return {
    amount: moneyText(paidInFullBy(bill) ? total : moneyWith(bill) || total),
    mode: way?.mode ?? 'cash',
    accountId: way?.accountId ?? '',
  };
}

export function paidNowFormSchema(bill: Bill, total: Paise): BillForm<typeof paidNowFields> {
  return paidNowFields
    .refine(({ amount }) => bill.party !== null || amount >= total, {
      path: ['amount'],
      error: 'common.creditNeedsParty',
    })
    .transform((part) => {
      if (part.amount === total) return withFullPayment(bill, part);
      return withMoney(bill, part.amount === 0 ? [] : [part]);
    })
    .refine(without('documents.moneyAboveTotal'), {
      path: ['amount'],
      error: 'documents.moneyAboveTotal',
    });
}
