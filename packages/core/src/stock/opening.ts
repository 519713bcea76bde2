import { z } from 'zod';

import { type Books, getRecord, inTransaction, saveRecord } from '../books';
import { quantityText, shareOf, typedMoneyOrBlank, typedQuantity } from '../money';
import { field, type OpeningStock } from '../records';

export const openingFormSchema = z.object({
  date: field.day,
  qty: typedQuantity,
  cost: typedMoneyOrBlank,
});

export type OpeningChanges = z.output<typeof openingFormSchema>;

export function openingFormValues(
  opening: Pick<OpeningStock, 'date' | 'qty'>,
): z.input<typeof openingFormSchema> {
  return { date: opening.date, qty: quantityText(opening.qty), cost: '' };
}

/** With no new cost, each unit keeps the cost that it had. */
export function correctOpeningStock(
  books: Books,
  id: string,
  { date, qty, cost }: OpeningChanges,
): Promise<void> {
  return inTransaction(books, async (books) => {
    const before = await getRecord(books, 'openingStock', id);
    const atOldRate = before.qty > 0 ? shareOf(before.cost, qty, before.qty) : 0;
    await saveRecord(books, 'openingStock', { ...before, date, qty, cost: cost ?? atOldRate }, id);
  });
}
