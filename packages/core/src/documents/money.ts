import { DOCUMENT_RULES, type MoneyPart, moneyWith } from '../records';

import type { Bill, PayWay } from './bill';
import type { Paise } from '../money';

/** How a bill is paid in full, whatever its total comes to. Null when it is left on the khata. */
export function paidInFullBy(bill: Bill): PayWay | null {
  return bill.paidInFull || !bill.party ? (bill.payBy ?? null) : null;
}

/** The money that changes hands with a bill of this total. */
export function moneyOf(bill: Bill, total: Paise): MoneyPart[] {
  if (!DOCUMENT_RULES[bill.kind].posts) return [];
  const way = paidInFullBy(bill);
  const rest = total - moneyWith(bill);
  return way && rest > 0 ? [...bill.money, { ...way, amount: rest }] : bill.money;
}

export function withFullPayment(bill: Bill, { accountId, mode }: PayWay): Bill {
  return { ...bill, money: [], payBy: { accountId, mode }, paidInFull: true };
}

/** Only so much is paid now, and the rest goes on the party's khata. */
export function withMoney(bill: Bill, money: MoneyPart[]): Bill {
  return { ...bill, money, paidInFull: false };
}
