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

export interface LiveFigures {
  /** Missing while the bill cannot be priced, as when its discount is more than its lines. */
  totals?: BillTotals;
  /** What must be put right before it can be saved. */
  problem?: Problem;
}

function totalsWithMoney(bill: Bill): BillTotals {
  const priced = priceBill(bill);
  const paid = moneyWith({ money: moneyOf(bill, priced.grandTotal) });
  return {
    billDiscount: bill.billDiscount,
    ...priced,
    paid,
    unpaid: Math.max(0, priced.grandTotal - paid),
    advance: Math.max(0, paid - priced.grandTotal),
  };
}

/** What the editor shows of a bill that may be half written. */
export function liveFigures(bill: Bill): LiveFigures {
  const figures: LiveFigures = {};
  try {
    figures.totals = totalsWithMoney(bill);
    guardBill(bill, figures.totals.grandTotal);
  } catch (error) {
    if (!(error instanceof Problem)) throw error;
    figures.problem = error;
  }
  return figures;
}
