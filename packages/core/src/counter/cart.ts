import {
  type Bill,
  type BillLine,
  itemIdsOf,
  lineForItem,
  quantityIn,
  shelfOf,
  shelvesWithout,
  withItem,
  withLine,
  withStep,
} from '../documents';
import { type DocumentLine, type Item, taxOf } from '../records';

import type { Books, Saved } from '../books';
import type { Paise, Quantity } from '../money';

/** What the customer pays for a line. */
export function lineTotal(line: Pick<DocumentLine, 'taxable' | 'cgst' | 'sgst' | 'igst'>): Paise {
  return line.taxable + taxOf(line);
}

/** The only discount in a cart is the one that evens out "₹20 worth", and a recount ends it. */
function recounted(before: Bill, after: Bill): Bill {
  const untouched = new Set(before.lines);
  const lines = after.lines.map((line) => (untouched.has(line) ? line : { ...line, discount: 0 }));
  return { ...after, lines };
}

export function addToCart(cart: Bill, item: Saved<Item>): Bill {
  return recounted(cart, withItem(cart, item));
}

/** One more on a line that is already in the cart goes at the price named for that line. */
export function needsPrice(cart: Bill, item: Saved<Item>): boolean {
  return item.salePrice === null && withItem(cart, item).lines.length > cart.lines.length;
}

export function stepInCart(cart: Bill, key: number, step: 1 | -1): Bill {
  return recounted(cart, withStep(cart, key, step));
}

/** Something sold without being added to the item list, so it has no stock. */
export function addUnlisted(cart: Bill, details: Item): Bill {
  const line = lineForItem(cart, { ...details, id: '', stocked: false });
  return withLine(cart, { ...line, itemId: null });
}

/** What is on the shelf that a line sells from, in the line's unit. Null unless it is stocked. */
export async function stockBehind(
  books: Books,
  cartId: string,
  line: BillLine,
): Promise<Quantity | null> {
  if (line.godownId === null) return null;
  const shelves = await shelvesWithout(books, cartId, itemIdsOf([line]));
  return quantityIn(line, shelves.get(shelfOf(line)) ?? 0);
}
