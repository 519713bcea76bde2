import { sql } from 'kysely';

import { balanceOf, type Books, getRecord, type Page, type Saved } from '../books';
import { today } from '../dates';
import { type BookRow, readBook } from './book';
import { ALL_DUES } from './over-refunded';

import type { Paise } from '../money';
import type { Party } from '../records';
import type { BalanceSide } from './party-form';

/** The bill and the payments that a party's khata offers to make. */
export const USUAL_TRADE = {
  customer: { bill: 'invoice', payment: 'in', refund: 'out' },
  supplier: { bill: 'purchaseBill', payment: 'out', refund: 'in' },
} as const;

/** Where a party stands with the shop. */
export interface Standing {
  party: Saved<Party>;
  /** Positive when the party owes the shop. */
  balance: Paise;
  /** The part of the balance that is owed on bills and entries, whoever owes it. */
  due: Paise;
  overdue: Paise;
  /** The part of the balance that was paid ahead of any bill. */
  advance: Paise;
  overLimit: boolean;
}

export function sideOfBalance(balance: Paise): BalanceSide {
  return balance < 0 ? 'toGive' : 'toGet';
}

export async function getStanding(books: Books, partyId: string): Promise<Standing> {
  const party = await getRecord(books, 'party', partyId);
  const balance = await balanceOf(books, 'party', partyId);
  const { due, overdue } = await books.db
    .selectFrom(sql<{ partyId: string }>`(${ALL_DUES})`.as('dues'))
    .select([
      sql<Paise>`coalesce(sum(due), 0)`.as('due'),
      sql<Paise>`coalesce(sum(due) filter (where dueDate < ${today(books.clock)}), 0)`.as(
        'overdue',
      ),
    ])
    .where('partyId', '=', partyId)
    .executeTakeFirstOrThrow();

  return {
    party,
    balance,
    due,
    overdue,
    advance: Math.abs(balance) - due,
    overLimit: party.creditLimit !== null && balance > party.creditLimit,
  };
}

/** A party's entries, newest first, each with the balance that it left. */
export function readKhata(books: Books, partyId: string, page?: Page): Promise<BookRow[]> {
  return readBook(books, { account: 'party', id: partyId }, page);
}
