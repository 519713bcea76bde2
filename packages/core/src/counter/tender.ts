import { z } from 'zod';

import { accountForMode } from '../banking';
import { type Bill, priceBill } from '../documents';
import { formatRupees, ONE_RUPEE, type Paise, typedMoneyOrBlank, typedMoneyOrZero } from '../money';
import { Problem } from '../problems';

import type { Books } from '../books';
import type { Document, MoneyPart } from '../records';

export const TENDER_WAYS = ['cash', 'upi', 'card', 'udhaar', 'split'] as const;
export type TenderWay = (typeof TENDER_WAYS)[number];

const MODES = ['cash', 'upi', 'card'] as const;

/** What the customer hands over. Cash is counted before change. */
export type Tender = Record<(typeof MODES)[number], Paise>;

export interface Reckoning {
  /** What the shop keeps. */
  taken: Tender;
  change: Paise;
  udhaar: Paise;
}

export const NO_TENDER: Tender = { cash: 0, upi: 0, card: 0 };

export function exactCash(total: Paise): Tender {
  return { ...NO_TENDER, cash: total };
}

const tenderFields = z.object({
  way: z.enum(TENDER_WAYS),
  cash: typedMoneyOrBlank,
  upi: typedMoneyOrZero,
  card: typedMoneyOrZero,
});

export type TenderFormValues = z.input<typeof tenderFields>;

export function tenderFormValues(way: TenderWay): TenderFormValues {
  return { way, cash: '', upi: '', card: '' };
}

function tenderOf({ way, cash, upi, card }: z.output<typeof tenderFields>, total: Paise): Tender {
  if (way === 'split') return { cash: cash ?? 0, upi, card };
  if (way === 'udhaar') return NO_TENDER;
  if (way === 'cash') return { ...NO_TENDER, cash: cash ?? total };
  return { ...NO_TENDER, [way]: total };
}

/** Change is given only on cash. */
function isOverpaid(total: Paise, { upi, card }: Tender): boolean {
  return upi + card > total;
}

export function tenderFormSchema(total: Paise): z.ZodType<Tender, TenderFormValues> {
  return tenderFields
    .transform((typed) => tenderOf(typed, total))
    .refine((tender) => !isOverpaid(total, tender), { path: ['upi'], error: 'counter.overpaid' });
}

export function reckon(total: Paise, tender: Tender): Reckoning {
  if (isOverpaid(total, tender)) throw new Problem('counter.overpaid');
  const leftToPay = total - tender.upi - tender.card;
  const cash = Math.min(tender.cash, leftToPay);
  return { taken: { ...tender, cash }, change: tender.cash - cash, udhaar: leftToPay - cash };
}

const NOTES = [10, 50, 100, 200, 500].map((rupees) => rupees * ONE_RUPEE);
const SUGGESTIONS = 4;

/** What a customer is likely to hand over: ₹250, ₹300, ₹400 or ₹500 for ₹236. */
export function likelyCash(total: Paise): Paise[] {
  const roundedUp = NOTES.map((note) => Math.ceil(total / note) * note);
  return [...new Set(roundedUp)]
    .filter((amount) => amount > total)
    .sort((a, b) => a - b)
    .slice(-SUGGESTIONS);
}

/** The bill with the money that stays in the shop. Change handed back is not takings. */
export async function withTender(books: Books, bill: Bill, tender: Tender): Promise<Bill> {
  const { taken, change, udhaar } = reckon(priceBill(bill).grandTotal, tender);
  if (udhaar > 0 && !bill.party) {
    throw new Problem('counter.udhaarNeedsCustomer', { amount: formatRupees(udhaar) });
  }

  const money: MoneyPart[] = [];
  for (const mode of MODES.filter((each) => taken[each] > 0)) {
    money.push({ mode, amount: taken[mode], accountId: await accountForMode(books, mode) });
  }
  return { ...bill, money, tendered: change > 0 ? tender.cash : undefined };
}

export function changeGiven({ tendered, money }: Pick<Document, 'tendered' | 'money'>): Paise {
  if (tendered === undefined) return 0;
  return tendered - (money.find((part) => part.mode === 'cash')?.amount ?? 0);
}
