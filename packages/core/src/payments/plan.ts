import { type Paise, sumOf } from '../money';
import { LIMITS } from '../problems';

import type { Payment } from '../records';
import type { OpenDebts } from './open-debts';

export interface Offer {
  amount: Paise;
  waived: Paise;
  /** Debts to settle before the oldest, in this order. */
  chosenIds: readonly string[];
}

/** What a payment would do. */
export interface PaymentPlan {
  allocations: Payment['allocations'];
  /** What is due on the chosen debts, or all that is owed if none is chosen. */
  asked: Paise;
  /** The part of that which the amount leaves unpaid. */
  remainder: Paise;
  waived: Paise;
  /** What is over once the whole balance is settled. */
  advance: Paise;
  /** The same for a refund, where it is money that had gone to pay bills. */
  dueAgain: Paise;
}

export function planPayment({ debts, owed, refundable }: OpenDebts, offer: Offer): PaymentPlan {
  const byId = new Map(debts.map((debt) => [debt.id, debt]));
  const chosen = [...new Set(offer.chosenIds)].flatMap((id) => byId.get(id) ?? []);

  const allocations: Payment['allocations'] = [];
  let left = offer.amount + offer.waived;
  for (const debt of new Set([...chosen, ...debts])) {
    if (left === 0) break;
    const amount = Math.min(debt.due, left);
    allocations.push({ debtId: debt.id, amount });
    left -= amount;
  }

  const asked = chosen.length > 0 ? sumOf(chosen, (debt) => debt.due) : owed;
  const over = Math.max(0, offer.amount + offer.waived - owed);
  return {
    // Money past the last bill that a payment can name still settles the oldest of the rest.
    allocations: allocations.slice(0, LIMITS.documentLines),
    asked,
    remainder: Math.max(0, asked - offer.amount),
    waived: offer.waived,
    advance: refundable === null ? over : 0,
    dueAgain: refundable === null ? 0 : Math.min(over, refundable - owed),
  };
}
