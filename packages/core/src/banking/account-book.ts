import { balanceOf, type Books, getRecord, type Page } from '../books';
import { type BookRow, readBook } from '../parties';

import type { AccountRow } from './accounts';

export async function getAccount(books: Books, id: string): Promise<AccountRow> {
  const account = await getRecord(books, 'moneyAccount', id);
  return { ...account, balance: await balanceOf(books, 'money', id) };
}

/** Money in and out of an account, newest first, each with the balance that it left. */
export function readAccountBook(books: Books, id: string, page?: Page): Promise<BookRow[]> {
  return readBook(books, { account: 'money', id }, page);
}
