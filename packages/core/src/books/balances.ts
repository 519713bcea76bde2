import { sql } from 'kysely';

import type { Books } from './books';
import type { Day, Period } from '../dates';
import type { Paise } from '../money';
import type { Account, LedgerEntry, Side } from '../records';

/** An account that has no holders keeps no running balance, so its days are added up. */
async function balanceFromDays(books: Books, account: Account): Promise<Paise> {
  const { balance } = await books.db
    .selectFrom('accountDays')
    .select(sql<Paise>`coalesce(sum(debit - credit), 0)`.as('balance'))
    .where('account', '=', account)
    .executeTakeFirstOrThrow();
  return balance;
}

/** Debits less credits over all dates, of one holder or else of the whole account. */
export async function balanceOf(books: Books, account: Account, holderId?: string): Promise<Paise> {
  if (holderId === undefined) return balanceFromDays(books, account);
  const row = await books.db
    .selectFrom('balances')
    .select('balance')
    .where('account', '=', account)
    .where('holderId', '=', holderId)
    .executeTakeFirst();
  return row?.balance ?? 0;
}

/** What was posted to each account in a period. All parties come as one row. */
export function accountTotals(books: Books, period: Period): Promise<LedgerEntry[]> {
  return books.db
    .selectFrom('accountDays')
    .select(({ fn }) => [
      'account',
      'holderId',
      fn.sum<Paise>('debit').as('debit'),
      fn.sum<Paise>('credit').as('credit'),
    ])
    .where('date', '>=', period.from)
    .where('date', '<=', period.to)
    .groupBy(['account', 'holderId'])
    .execute();
}

export interface Due {
  /** The bill, the "you gave" entry, or the party itself for its opening balance. */
  id: string;
  side: Side;
  date: Day;
  dueDate: Day;
  due: Paise;
}

/** A party's unpaid debts, oldest first. Any more of its balance is an advance. */
export function duesOf(books: Books, partyId: string): Promise<Due[]> {
  return books.db
    .selectFrom('debts')
    .select(['id', 'side', 'date', 'dueDate', 'due'])
    .where('partyId', '=', partyId)
    .where((eb) => eb('due', '>', eb.lit(0)))
    .orderBy('date')
    .orderBy('id')
    .execute();
}

/** What is still to be paid on one bill. */
export async function dueOn(books: Books, debtId: string): Promise<Paise> {
  const row = await books.db
    .selectFrom('debts')
    .select('due')
    .where('id', '=', debtId)
    .executeTakeFirst();
  return row?.due ?? 0;
}
