import { sql } from 'kysely';

import {
  balanceOf,
  type Books,
  type Due,
  duesOf,
  getRecord,
  inTransaction,
  readVersions,
  type Saved,
  storeVersions,
} from '../books';
import { type Entry, type PartyType, withEntries } from '../parties';
import { Problem } from '../problems';
import { type Party, type Payment, type Side, TO_GET, TO_GIVE } from '../records';

import type { Paise } from '../money';

export type Direction = Payment['direction'];

export interface PaymentTarget {
  direction: Direction;
  partyId: string;
  /** The payment being edited, which is left out of the reckoning. */
  paymentId?: string;
}

/** What a payment to or from a party has to go on. */
export interface OpenDebts<Debt extends Due = Due> {
  party: Saved<Party>;
  /** Positive when the party owes the shop. */
  balance: Paise;
  /** How much must go this way to bring the balance to nothing. */
  owed: Paise;
  /** Oldest first, and only those that money going this way settles. */
  debts: Debt[];
  /** The most that can go back to a customer or come back from a supplier. Null the other way. */
  refundable: Paise | null;
}

export function usualParty(direction: Direction): PartyType {
  return direction === 'in' ? 'customer' : 'supplier';
}

/** Advances, returns and payments that are tied to no bill: all that a refund can undo. */
async function looseMoney(books: Books, partyId: string, side: Side): Promise<Paise> {
  const { unsettled } = await books.db
    .selectFrom('debts')
    .select(sql<Paise>`coalesce(sum(unsettled), 0)`.as('unsettled'))
    .where('partyId', '=', partyId)
    .where('side', '=', side)
    .where(sql<boolean>`unsettled > 0`)
    .executeTakeFirstOrThrow();
  return Math.max(0, unsettled - side * (await balanceOf(books, 'party', partyId)));
}

async function presentDebts(books: Books, target: PaymentTarget): Promise<OpenDebts> {
  const { direction, partyId } = target;
  const settles = direction === 'in' ? TO_GET : TO_GIVE;
  const reopens = direction === 'in' ? TO_GIVE : TO_GET;
  const party = await getRecord(books, 'party', partyId);
  const isRefund = party.type !== usualParty(direction);
  const balance = await balanceOf(books, 'party', partyId);
  return {
    party,
    balance,
    owed: Math.max(0, settles * balance),
    debts: (await duesOf(books, partyId)).filter((debt) => debt.side === settles),
    refundable: isRefund ? await looseMoney(books, partyId, reopens) : null,
  };
}

export function readOpenDebts(books: Books, target: PaymentTarget): Promise<OpenDebts> {
  const { paymentId } = target;
  if (!paymentId) return presentDebts(books, target);

  // Only the write path knows how dues fall, so it takes the payment out, and that is rolled back.
  return inTransaction(books, async (books) => {
    const payment = (await readVersions(books, [paymentId])).get(paymentId);
    if (payment?.table !== 'payment') throw new Problem('common.notFound');

    await sql`savepoint withPayment`.execute(books.db);
    await storeVersions(books, [{ ...payment, deleted: true }]);
    const open = await presentDebts(books, target);
    await sql`rollback to withPayment`.execute(books.db);
    return open;
  });
}

export type NamedDebts = OpenDebts<Due & Entry>;

/** The same with each debt named, for a form to list. */
export async function readNamedDebts(books: Books, target: PaymentTarget): Promise<NamedDebts> {
  const open = await readOpenDebts(books, target);
  return { ...open, debts: await withEntries(books, open.debts) };
}
