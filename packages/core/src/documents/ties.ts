import type { Books } from '../books';
import type { Day } from '../dates';
import type { Paise } from '../money';

/** The document that an estimate, order or challan was turned into, while that one stands. */
export async function convertedInto(books: Books, id: string): Promise<string | null> {
  const row = await books.db
    .selectFrom('conversions')
    .select('toId')
    .where('fromId', '=', id)
    .executeTakeFirst();
  return row?.toId ?? null;
}

export interface PaymentOnBill {
  id: string;
  date: Day;
  amount: Paise;
}

/** The payments that were allocated to a bill in particular, with the part that went to it. */
export function paymentsOn(books: Books, billId: string): Promise<PaymentOnBill[]> {
  return books.db
    .selectFrom('settlements')
    .crossJoin('records')
    .select(['records.id', 'records.date', 'settlements.amount'])
    .whereRef('records.key', '=', 'settlements.source')
    .where('debtId', '=', billId)
    .where('records.table', '=', 'payment')
    .orderBy('records.date')
    .$narrowType<{ date: Day }>()
    .execute();
}
