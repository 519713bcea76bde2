import { Problem } from '../problems';
import { moneyWith } from '../records';
import { type Bill, type BillLine, priceBill } from './bill';
import { guardBill } from './guards';
import { moneyOf } from './money';

import type { PricedDocument } from './pricing';
import type { Paise } from '../money';

export interface BillTotals extends PricedDocument<BillLine> {
  billDiscount: Paise;
  paid: Paise;
  unpaid: Paise;
  advance: Paise;
}

/** A bill half written may not add up, so the editor shows either its totals or why not. */
export type LiveFigures =
  { totals: BillTotals; problem?: never } | { totals?: never; problem: Problem };

export function liveFigures(bill: Bill): LiveFigures {
  try {
    const priced = priceBill(bill);
    guardBill(bill, priced.grandTotal);
    const paid = moneyWith({ money: moneyOf(bill, priced.grandTotal) });
    const unpaid = Math.max(0, priced.grandTotal - paid);
    const advance = Math.max(0, paid - priced.grandTotal);
    return { totals: { billDiscount: bill.billDiscount, ...priced, paid, unpaid, advance } };
  } catch (error) {
    if (error instanceof Problem) return { problem: error };
    throw error;
  }
}
