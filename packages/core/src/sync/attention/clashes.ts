import { saveAsNew } from './save-as-new';
import {
  type Books,
  deleteRecord,
  getRecord,
  listRecords,
  readVersions,
  saveRecord,
} from '../../books';
import { asDeal, type Clash } from '../../records';
import { summaryOf } from '../summary';

import type { Choice, Concern } from './concern';

export async function listClashes(books: Books): Promise<Concern[]> {
  const clashes = await listRecords(books, 'clash');
  const winners = await readVersions(
    books,
    clashes.map(({ loser }) => loser.id),
  );

  return clashes.map(({ id, loser }) => {
    const winner = winners.get(loser.id);
    // What was cancelled or deleted cannot come back under its own number.
    const canSwap = winner !== undefined && asDeal(winner) !== null;
    return {
      kind: 'clash',
      id,
      subject: summaryOf(loser),
      others: winner ? [summaryOf(winner)] : [],
      choices: canSwap ? ['saveAsNew', 'useInstead', 'discard'] : ['saveAsNew', 'discard'],
    };
  });
}

async function putInWinnersPlace(books: Books, { table, id, data }: Clash['loser']): Promise<void> {
  if (table === 'payment') {
    await saveRecord(books, 'payment', data, id);
    return;
  }
  const { number } = await getRecord(books, 'document', id);
  await saveRecord(books, 'document', { ...data, number }, id);
}

export async function settleClash(books: Books, id: string, choice: Choice): Promise<void> {
  const { loser } = await getRecord(books, 'clash', id);
  if (choice === 'useInstead') await putInWinnersPlace(books, loser);
  if (choice === 'saveAsNew') await saveAsNew(books, loser);
  await deleteRecord(books, id);
}
