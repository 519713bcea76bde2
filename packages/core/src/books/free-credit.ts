import { balanceOf } from './balances';
import { insertRows } from './bulk';

import type { Books } from './books';
import type { Paise } from '../money';

// A biller's books hold only their own bills, so the server tells them how much credit is free.
// It is kept as a ceiling on the balance in these books, so that bills made offline use it up.

/** On a biller's device: the credit a party may still take, or null if it has no limit. */
export async function freeCreditOf(books: Books, partyId: string): Promise<Paise | null> {
  const row = await books.db
    .selectFrom('creditCeilings')
    .select('ceiling')
    .where('partyId', '=', partyId)
    .executeTakeFirst();
  return row ? row.ceiling - (await balanceOf(books, 'party', partyId)) : null;
}

/** Each party's balance in these books, without the bills that the server has yet to count. */
async function sentBalances({ db }: Books): Promise<Map<string, Paise>> {
  const balances = await db
    .selectFrom('balances')
    .select(['holderId', 'balance'])
    .where('account', '=', 'party')
    .execute();
  const unsent = await db
    .selectFrom('ledgerEntries')
    .select(['holderId', 'debit', 'credit'])
    .where('source', 'in', db.selectFrom('outbox').select('source'))
    .where('account', '=', 'party')
    .$narrowType<{ holderId: string }>()
    .execute();

  const sent = new Map(balances.map((row) => [row.holderId, row.balance]));
  for (const { holderId, debit, credit } of unsent) {
    sent.set(holderId, (sent.get(holderId) ?? 0) - debit + credit);
  }
  return sent;
}

export async function storeFreeCredit(books: Books, free: Record<string, Paise>): Promise<void> {
  const sent = await sentBalances(books);
  const rows = Object.entries(free).map(([partyId, amount]) => ({
    partyId,
    ceiling: amount + (sent.get(partyId) ?? 0),
  }));
  await books.db.deleteFrom('creditCeilings').execute();
  await insertRows(books.db, 'creditCeilings', rows);
}
