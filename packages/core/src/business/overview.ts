import { sql } from 'kysely';

import { type Books, listRecords } from '../books';
import { today } from '../dates';
import { type Paise, sumOf } from '../money';

import type { MoneyAccount } from '../records';

/** The figures on Home. */
export interface Overview {
  /** Today's invoices and cash sales with tax, less today's returns. */
  salesToday: Paise;
  billsToday: number;
  toGet: Paise;
  toGive: Paise;
  cash: Paise;
  bank: Paise;
}

async function salesToday(books: Books): Promise<Pick<Overview, 'salesToday' | 'billsToday'>> {
  return books.db
    .selectFrom('documents')
    .select([
      sql<Paise>`coalesce(sum(iif(kind = 'creditNote', -grandTotal, grandTotal)), 0)`.as(
        'salesToday',
      ),
      sql<number>`count(*) filter (where kind <> 'creditNote')`.as('billsToday'),
    ])
    .where('date', '=', today(books.clock))
    .where('kind', 'in', ['invoice', 'cashSale', 'creditNote'])
    .where('state', '=', 'issued')
    .executeTakeFirstOrThrow();
}

/** What all parties owe the shop, and what it owes them. */
export function partyTotals(books: Books): Promise<Pick<Overview, 'toGet' | 'toGive'>> {
  return books.db
    .selectFrom('balances')
    .select([
      sql<Paise>`coalesce(sum(max(balance, 0)), 0)`.as('toGet'),
      sql<Paise>`coalesce(sum(max(-balance, 0)), 0)`.as('toGive'),
    ])
    .where('account', '=', 'party')
    .executeTakeFirstOrThrow();
}

async function moneyInHand(books: Books): Promise<Pick<Overview, 'cash' | 'bank'>> {
  const accounts = await listRecords(books, 'moneyAccount');
  const balances = await books.db
    .selectFrom('balances')
    .selectAll()
    .where('account', '=', 'money')
    .execute();

  function heldIn(kind: MoneyAccount['kind']): Paise {
    const ids = accounts.filter((account) => account.kind === kind).map((account) => account.id);
    return sumOf(
      balances.filter((row) => ids.includes(row.holderId)),
      (row) => row.balance,
    );
  }
  return { cash: heldIn('cash'), bank: heldIn('bank') };
}

export async function getOverview(books: Books): Promise<Overview> {
  return {
    ...(await salesToday(books)),
    ...(await partyTotals(books)),
    ...(await moneyInHand(books)),
  };
}
