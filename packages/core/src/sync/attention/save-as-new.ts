import { type Books, saveRecord } from '../../books';
import { proposeNumber } from '../../documents';

import type { Clash } from '../../records';

/** For when both versions really happened: the one that lost becomes a record of its own. */
export async function saveAsNew(books: Books, { table, data }: Clash['loser']): Promise<void> {
  if (table === 'payment') {
    await saveRecord(books, 'payment', data);
    return;
  }
  const number = await proposeNumber(books, data.kind, data.date);
  await saveRecord(books, 'document', { ...data, number });
}
