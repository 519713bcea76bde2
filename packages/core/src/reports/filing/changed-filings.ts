import { accountTotals, type Books, listRecords, type Saved } from '../../books';

import type { Period } from '../../dates';
import type { Paise } from '../../money';
import type { Account, Filing } from '../../records';

// The guard on a filed period stops only this device. What an offline device saved meanwhile is
// kept when it arrives, and is found here by comparing the books with the filing's snapshot.

/** GST paid posts to the other side of each tax account, so entering it late changes none of these. */
const WATCHED: [Account, 'debit' | 'credit'][] = [
  ['sales', 'credit'],
  ['salesReturns', 'debit'],
  ['purchaseReturns', 'credit'],
  ['outputIgst', 'credit'],
  ['outputCgst', 'credit'],
  ['inputIgst', 'debit'],
  ['inputCgst', 'debit'],
];

export async function watchedTotals(books: Books, period: Period): Promise<Paise[]> {
  const totals = await accountTotals(books, period);
  return WATCHED.map(
    ([account, side]) => totals.find((total) => total.account === account)?.[side] ?? 0,
  );
}

export async function totalsHaveMoved(books: Books, filing: Filing): Promise<boolean> {
  const totals = await watchedTotals(books, filing);
  return totals.some((total, index) => total !== (filing.snapshot.totals[index] ?? 0));
}

/** The filed periods whose figures are no longer those that were filed. It reads only running totals. */
export async function changedFilings(books: Books): Promise<Saved<Filing>[]> {
  const changed: Saved<Filing>[] = [];
  for (const filing of await listRecords(books, 'filing')) {
    if (await totalsHaveMoved(books, filing)) changed.push(filing);
  }
  return changed;
}
