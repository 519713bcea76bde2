import { sql } from 'kysely';

import { type Books, listOf } from '../books';

import type { Day, Period } from '../dates';
import type { Paise } from '../money';

/** Money that a record moved on an account. A bill paid in two parts has two. */
export interface MoneyPosting {
  /** The record's id. */
  id: string;
  date: Day;
  /** Positive for money in. */
  amount: Paise;
}

export function postingKey({ id, date, amount }: MoneyPosting): string {
  return `${id} ${date} ${amount}`;
}

/** Takes one posting away for each of the others that is just like it. */
export function withoutPostings(
  postings: readonly MoneyPosting[],
  others: readonly MoneyPosting[],
): MoneyPosting[] {
  const toTake = new Map<string, number>();
  for (const key of others.map(postingKey)) toTake.set(key, (toTake.get(key) ?? 0) + 1);

  return postings.filter((posting) => {
    const count = toTake.get(postingKey(posting)) ?? 0;
    if (count > 0) toTake.set(postingKey(posting), count - 1);
    return count === 0;
  });
}

/** An account's postings that no line is matched with, oldest first, of any amount unless given. */
export async function freePostings(
  books: Books,
  accountId: string,
  { from, to }: Period,
  amounts?: readonly Paise[],
): Promise<MoneyPosting[]> {
  const ofAmounts = amounts ? sql`and debit - credit in ${listOf(amounts)}` : sql``;
  const posted = await sql<MoneyPosting>`
    select id, entry.date, debit - credit as amount
    from ledgerEntries as entry cross join records on key = source
    where holderId = ${accountId} and entry.date between ${from} and ${to} ${ofAmounts}
    order by entry.date, source`.execute(books.db);

  const matched = await sql<MoneyPosting>`
    select recordId as id, claim.date, claim.amount
    from statementMatches as claim cross join statementLines using (source)
    where recordId in ${listOf(posted.rows.map((posting) => posting.id))}
      and claim.accountId = ${accountId} and state = 'matched'`.execute(books.db);

  return withoutPostings(posted.rows, matched.rows);
}

/** From the earliest of these dates to the latest. Null when there are none. */
export function periodCovering(rows: readonly { date: Day }[]): Period | null {
  const [from, ...later] = [...new Set(rows.map((row) => row.date))].sort();
  return from ? { from, to: later.at(-1) ?? from } : null;
}
