import { accountForMode } from '../banking';
import { balanceOf, type Books, getRecord, inTransaction, type Saved, saveRecord } from '../books';
import { type Day, plusDays } from '../dates';
import { formatRupees, ONE_RUPEE, type Paise } from '../money';
import { usualParty } from './open-debts';
import { savePayment } from './payment-form';

import type { PartyType } from '../parties';
import type { KhataEntry, Party, PaymentMode } from '../records';

export type GaveOrGot = KhataEntry['direction'];

/** What changed hands: goods, or money by some mode. */
export type Handed = 'goods' | PaymentMode;

export const USUALLY_HANDED: Record<PartyType, Record<GaveOrGot, Handed>> = {
  customer: { gave: 'goods', got: 'cash' },
  supplier: { gave: 'cash', got: 'goods' },
};

const KEYED_AMOUNT = /^\d{1,8}(\.\d{0,2})?$/;

/** The amount once a digit or the point is pressed. A key that would spoil it does nothing. */
export function withKey(amount: string, key: string): string {
  const next = `0${amount}${key}`.replace(/^0+(?=\d)/, '');
  return KEYED_AMOUNT.test(next) ? next : amount;
}

/** `₹1,25,000.5`: what has been keyed so far, with its commas. */
export function formatKeyed(amount: string): string {
  return amount.replace(/^\d*/, (rupees) => formatRupees(Number(rupees) * ONE_RUPEE));
}

/** One press of "You gave" or "You got". */
export interface KhataLine {
  partyId: string;
  direction: GaveOrGot;
  handed: Handed;
  amount: Paise;
  date: Day;
  note: string;
}

const MONEY_GOES = { gave: 'out', got: 'in' } as const;

/** Money to a customer or from a supplier is a loan, unless that much was owed back. */
async function isLoan(books: Books, party: Saved<Party>, line: KhataLine): Promise<boolean> {
  if (party.type === usualParty(MONEY_GOES[line.direction])) return false;
  const balance = await balanceOf(books, 'party', party.id);
  return line.amount > (line.direction === 'got' ? balance : -balance);
}

/** Goods and loans make a debt, and any other money is a payment. Returns the record's id. */
export function saveKhataLine(books: Books, line: KhataLine): Promise<string> {
  return inTransaction(books, async (books) => {
    const party = await getRecord(books, 'party', line.partyId);
    const debt = { ...line, dueDate: plusDays(line.date, party.creditDays ?? 0) };
    if (line.handed === 'goods') return saveRecord(books, 'khataEntry', debt);

    const accountId = await accountForMode(books, line.handed);
    if (await isLoan(books, party, line)) {
      return saveRecord(books, 'khataEntry', { ...debt, accountId });
    }
    return savePayment(books, {
      ...line,
      direction: MONEY_GOES[line.direction],
      mode: line.handed,
      accountId,
      waived: 0,
      chosenIds: [],
      reference: '',
    });
  });
}
