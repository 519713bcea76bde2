import {
  type Bill,
  type BillLine,
  gstRateOf,
  lineAmount,
  lineForItem,
  taxOn,
  withItem,
  withLine,
  withStep,
} from '../documents';
import { type Paise, sumOf } from '../money';
import { type Item, taxOf } from '../records';

import type { Saved } from '../books';
import type { TaxSplit } from '../gst';

/** What a line comes to with its GST, before any discount on the whole bill. */
export function lineTotal(line: BillLine, tax: TaxSplit): Paise {
  const amount = lineAmount(line);
  const figures = taxOn(amount, gstRateOf(line, amount), tax, !!line.taxIncluded);
  return figures.taxable + taxOf(figures);
}

/** A line's only discount is the one that evens out "₹20 worth", and a recount ends it. */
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

/** Taking goods off a bill also ends a discount that is more than what is left. */
export function withDiscountThatFits(cart: Bill): Bill {
  return cart.billDiscount > sumOf(cart.lines, lineAmount) ? { ...cart, billDiscount: 0 } : cart;
}
