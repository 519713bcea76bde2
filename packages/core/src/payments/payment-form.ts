import { z } from 'zod';

import { accountForMode } from '../banking';
import { type Books, getRecord, inTransaction, saveRecord } from '../books';
import { today } from '../dates';
import { formatRupees, moneyText, type Paise, parseMoney, typedMoneyOrZero } from '../money';
import { Problem } from '../problems';
import { field, type Payment } from '../records';
import { type Direction, type OpenDebts, readOpenDebts } from './open-debts';
import { type PaymentPlan, planPayment } from './plan';

export const paymentFormSchema = z
  .object({
    direction: z.enum(['in', 'out']),
    partyId: z.uuid('payments.chooseParty'),
    date: field.day,
    amount: typedMoneyOrZero,
    waived: typedMoneyOrZero,
    mode: field.paymentMode,
    accountId: field.id,
    chosenIds: z.array(field.id),
    reference: field.shortText,
    note: field.shortText,
  })
  .refine(({ amount, waived }) => amount + waived > 0, {
    path: ['amount'],
    error: 'common.mustBeAboveZero',
  });

export type PaymentFormValues = z.input<typeof paymentFormSchema>;
export type PaymentDetails = z.output<typeof paymentFormSchema>;

function textOrBlank(amount: Paise): string {
  return amount === 0 ? '' : moneyText(amount);
}

export function paymentFormValues(payment: Payment): PaymentFormValues {
  return {
    ...payment,
    amount: textOrBlank(payment.amount),
    waived: textOrBlank(payment.waived),
    chosenIds: payment.allocations.map((allocation) => allocation.debtId),
  };
}

export interface PaymentStart {
  direction: Direction;
  partyId?: string;
  billId?: string;
}

/** In cash, today. Started from a bill, it is for what is due on that bill. */
export async function newPaymentFormValues(
  books: Books,
  { direction, partyId = '', billId = '' }: PaymentStart,
): Promise<PaymentFormValues> {
  const bill = await books.db
    .selectFrom('debts')
    .select(['partyId', 'due'])
    .where('id', '=', billId)
    .executeTakeFirst();

  return {
    direction,
    partyId: bill?.partyId ?? partyId,
    date: today(books.clock),
    amount: textOrBlank(bill?.due ?? 0),
    waived: '',
    mode: 'cash',
    accountId: await accountForMode(books, 'cash'),
    chosenIds: bill ? [billId] : [],
    reference: '',
    note: '',
  };
}

/** The plan for a form that is still being typed, where what is not yet an amount counts as none. */
export function planAsTyped(
  open: OpenDebts,
  { amount, waived, chosenIds }: Pick<PaymentFormValues, 'amount' | 'waived' | 'chosenIds'>,
): PaymentPlan {
  return planPayment(open, {
    amount: parseMoney(amount) ?? 0,
    waived: parseMoney(waived) ?? 0,
    chosenIds,
  });
}

/**
 * Saves a payment and returns its id. It names the bills that it settles, chosen or not, so that
 * no later refund or back-dated bill can make them due again.
 */
export function savePayment(books: Books, details: PaymentDetails, id?: string): Promise<string> {
  return inTransaction(books, async (books) => {
    const previous = id ? await getRecord(books, 'payment', id) : null;
    const open = await readOpenDebts(books, { ...details, paymentId: id });
    const { allocations } = planPayment(open, details);

    const { amount, waived } = details;
    if (waived > 0 && amount + waived > open.owed) throw new Problem('payments.waivedTooMuch');
    if (open.refundable !== null && amount > open.refundable) {
      throw new Problem('payments.refundTooLarge', {
        field: 'amount',
        amount: formatRupees(open.refundable),
      });
    }

    const madeBy = previous?.madeBy ?? books.user.phone;
    return saveRecord(books, 'payment', { ...details, allocations, madeBy }, id);
  });
}
