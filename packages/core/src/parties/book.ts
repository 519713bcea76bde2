import { type RawBuilder, sql } from 'kysely';

import { type Books, FIRST_PAGE, type Page } from '../books';
import { type Entry, withEntries } from './entries';

import type { Day, Period } from '../dates';
import type { Paise } from '../money';

// A party's khata and an account's cash book are the same thing: one holder's ledger entries.

export interface Holder {
  account: 'party' | 'money';
  id: string;
}

interface Figures {
  id: string;
  date: Day;
  /** What the shop gave a party, or what came into an account. */
  debit: Paise;
  credit: Paise;
  /** After this entry. */
  balance: Paise;
}

export type BookRow = Figures & Entry;

/** One row per record, newest first. Balances are counted back from the present one. */
function rowsBack(
  { account, id }: Holder,
  reach: { from: Day; rows: number },
): RawBuilder<unknown> {
  return sql`(
    select *, (select balance from balances where account = ${account} and holderId = ${id})
      + debit - credit
      - sum(debit - credit) over (order by date desc, source desc rows unbounded preceding) as balance
    from (
      select date, source, sum(debit) as debit, sum(credit) as credit from ledgerEntries
      where holderId = ${id} and date >= ${reach.from}
      group by date, source order by date desc, source desc limit ${reach.rows}
    )
  )`;
}

/** Newest first. */
export async function readBook(
  books: Books,
  holder: Holder,
  { offset, limit }: Page = FIRST_PAGE,
): Promise<BookRow[]> {
  const { rows } = await sql<Figures>`
    select id, book.date, debit, credit, balance
    from ${rowsBack(holder, { from: '', rows: offset + limit })} as book
    cross join records on key = source
    order by book.date desc, source desc limit ${limit} offset ${offset}`.execute(books.db);
  return withEntries(books, rows);
}

const NO_LIMIT = -1;

/** Oldest first. */
export async function readBookPeriod(
  books: Books,
  holder: Holder,
  { from, to }: Period,
): Promise<BookRow[]> {
  const { rows } = await sql<Figures>`
    select id, book.date, debit, credit, balance
    from ${rowsBack(holder, { from, rows: NO_LIMIT })} as book
    cross join records on key = source
    where book.date <= ${to} order by book.date, source`.execute(books.db);
  return withEntries(books, rows);
}
