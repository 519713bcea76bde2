import { z } from 'zod';

import { updateItem } from '../items';
import { moneyText, typedMoney } from '../money';

import type { Books, Saved } from '../books';
import type { Item } from '../records';

export const priceFormSchema = z.object({ salePrice: typedMoney, taxIncluded: z.boolean() });

export function priceFormValues(item: Item): z.input<typeof priceFormSchema> {
  return {
    salePrice: item.mrp === null ? '' : moneyText(item.mrp),
    taxIncluded: item.taxIncluded || item.mrp !== null,
  };
}

/** The item at this price. The owner's price is remembered; a biller's holds for one sale. */
export async function namePrice(
  books: Books,
  item: Saved<Item>,
  price: z.output<typeof priceFormSchema>,
): Promise<Saved<Item>> {
  if (books.user.role === 'biller') return { ...item, ...price };
  return updateItem(books, item.id, price);
}
