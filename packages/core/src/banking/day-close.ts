import { sql } from 'kysely';

import { type Books, inTransaction, listOf } from '../books';
import { type Paise, parseMoney, sumOf } from '../money';
import { PAYMENT_MODES, type PaymentMode } from '../records';
import { type AccountRow, listMoneyAccounts } from './accounts';

import type { Day } from '../dates';

interface Taking {
  mode: PaymentMode;
  /** The phone number of whoever took it. */
  madeBy: string;
  amount: Paise;
}

/** One cash account over one day. */
export interface Drawer {
  id: string;
  name: string;
  opening: Paise;
  cashIn: Paise;
  cashOut: Paise;
  expected: Paise;
}

export interface DayClose {
  /** Money taken with sales and as payments in, less refunds to customers. */
  takings: Paise;
  byMode: Omit<Taking, 'madeBy'>[];
  byPerson: Omit<Taking, 'mode'>[];
  drawers: Drawer[];
}

async function takenWithBills(books: Books, day: Day, accountIds: string[]): Promise<Taking[]> {
  const { rows } = await sql<Taking>`
    select json_extract(part.value, '$.mode') as mode, madeBy,
      sum(iif(kind = 'creditNote', -1, 1) * json_extract(part.value, '$.amount')) as amount
    from (
      select distinct source from ledgerEntries
      where holderId in ${listOf(accountIds)} and date = ${day}
    )
    cross join documents using (source)
    cross join records on records.key = source
    cross join json_each(data, '$.money') as part
    where kind in ('invoice', 'cashSale', 'creditNote')
    group by mode, madeBy`.execute(books.db);
  return rows;
}

async function takenAsPayments(books: Books, day: Day): Promise<Taking[]> {
  const isIn = sql`json_extract(data, '$.direction') = 'in'`;
  const { rows } = await sql<Taking>`
    select json_extract(data, '$.mode') as mode, json_extract(data, '$.madeBy') as madeBy,
      sum(iif(${isIn}, 1, -1) * json_extract(data, '$.amount')) as amount
    from records cross join parties on parties.id = json_extract(data, '$.partyId')
    where "table" = 'payment' and deleted = 0 and date = ${day} and (${isIn} or type = 'customer')
    group by mode, madeBy`.execute(books.db);
  return rows;
}

/** Counted back from the present balance, so a long history costs nothing. */
async function drawerOn(books: Books, day: Day, account: AccountRow): Promise<Drawer> {
  const { id, name, balance } = account;
  const { since, cashIn, cashOut } = await books.db
    .selectFrom('accountDays')
    .select([
      sql<Paise>`coalesce(sum(debit - credit), 0)`.as('since'),
      sql<Paise>`coalesce(sum(debit) filter (where date = ${day}), 0)`.as('cashIn'),
      sql<Paise>`coalesce(sum(credit) filter (where date = ${day}), 0)`.as('cashOut'),
    ])
    .where('date', '>=', day)
    .where('account', '=', 'money')
    .where('holderId', '=', id)
    .executeTakeFirstOrThrow();

  const opening = balance - since;
  return { id, name, opening, cashIn, cashOut, expected: opening + cashIn - cashOut };
}

async function drawersOn(books: Books, day: Day, accounts: AccountRow[]): Promise<Drawer[]> {
  const drawers: Drawer[] = [];
  for (const account of accounts.filter(({ kind }) => kind === 'cash')) {
    const drawer = await drawerOn(books, day, account);
    const wasInUse = drawer.opening !== 0 || drawer.cashIn > 0 || drawer.cashOut > 0;
    if (wasInUse || !account.archived) drawers.push(drawer);
  }
  return drawers;
}

export function getDayClose(books: Books, day: Day): Promise<DayClose> {
  return inTransaction(books, async (books) => {
    const accounts = await listMoneyAccounts(books, { withArchived: true });
    const accountIds = accounts.map((account) => account.id);
    const takings = [
      ...(await takenWithBills(books, day, accountIds)),
      ...(await takenAsPayments(books, day)),
    ];

    function totalOf(counts: (taking: Taking) => boolean): Paise {
      return sumOf(takings.filter(counts), (taking) => taking.amount);
    }
    const modes = PAYMENT_MODES.filter((mode) => takings.some((taking) => taking.mode === mode));
    const people = [...new Set(takings.map((taking) => taking.madeBy))].sort();

    return {
      takings: sumOf(takings, (taking) => taking.amount),
      byMode: modes.map((mode) => ({ mode, amount: totalOf((taking) => taking.mode === mode) })),
      byPerson: people.map((madeBy) => ({
        madeBy,
        amount: totalOf((taking) => taking.madeBy === madeBy),
      })),
      drawers: await drawersOn(books, day, accounts),
    };
  });
}

export interface CashCount {
  result: 'exact' | 'short' | 'extra';
  by: Paise;
}

/** Null until an amount has been typed. */
export function checkCount({ expected }: Drawer, typed: string): CashCount | null {
  const counted = parseMoney(typed);
  if (counted === null) return null;
  if (counted === expected) return { result: 'exact', by: 0 };
  return { result: counted < expected ? 'short' : 'extra', by: Math.abs(counted - expected) };
}
