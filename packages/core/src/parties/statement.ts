import { sql } from 'kysely';

import { type Books, getRecord, inTransaction, type Saved } from '../books';
import {
  type Day,
  financialYearOf,
  financialYearPeriod,
  monthOf,
  monthPeriod,
  type Period,
  plusMonths,
  today,
} from '../dates';
import { type Paise, sumOf } from '../money';
import { Problem } from '../problems';
import { type BookRow, readBookPeriod } from './book';

import type { Party } from '../records';

export interface PartyStatement {
  party: Saved<Party>;
  period: Period;
  /** Balances are positive when the party owes the shop. */
  opening: Paise;
  /** Oldest first. */
  rows: BookRow[];
  gave: Paise;
  got: Paise;
  closing: Paise;
}

async function balanceBefore(books: Books, partyId: string, day: Day): Promise<Paise> {
  const { balance } = await books.db
    .selectFrom('ledgerEntries')
    .select(sql<Paise>`coalesce(sum(debit - credit), 0)`.as('balance'))
    .where('holderId', '=', partyId)
    .where('date', '<', day)
    .executeTakeFirstOrThrow();
  return balance;
}

export function getPartyStatement(
  books: Books,
  partyId: string,
  period: Period,
): Promise<PartyStatement> {
  return inTransaction(books, async (books) => {
    if (period.to < period.from) throw new Problem('parties.periodBackwards');

    const party = await getRecord(books, 'party', partyId);
    const opening = await balanceBefore(books, partyId, period.from);
    const rows = await readBookPeriod(books, { account: 'party', id: partyId }, period);
    const gave = sumOf(rows, (row) => row.debit);
    const got = sumOf(rows, (row) => row.credit);
    return { party, period, opening, rows, gave, got, closing: opening + gave - got };
  });
}

export const STATEMENT_PERIODS = ['thisMonth', 'lastMonth', 'thisYear', 'everything'] as const;
export type StatementPeriods = Record<(typeof STATEMENT_PERIODS)[number], Period>;

/** The dates that a statement is most often wanted for. */
export async function statementPeriods(books: Books, partyId: string): Promise<StatementPeriods> {
  const to = today(books.clock);
  const first = await books.db
    .selectFrom('ledgerEntries')
    .select('date')
    .where('holderId', '=', partyId)
    .where('date', '<=', to)
    .orderBy('date')
    .limit(1)
    .executeTakeFirst();

  return {
    thisMonth: { from: monthPeriod(monthOf(to)).from, to },
    lastMonth: monthPeriod(monthOf(plusMonths(to, -1))),
    thisYear: { from: financialYearPeriod(financialYearOf(to)).from, to },
    everything: { from: first?.date ?? to, to },
  };
}
