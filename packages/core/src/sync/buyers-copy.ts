import { type Books, getRecord, type Saved } from '../books';
import { type Document, DOCUMENT_RULES } from '../records';
import { runAfter } from './runtime';

import type { Sync } from './status';

// The buyer's copy must carry the number that goes into the GST return.

const LONGEST_WAIT = 2000;

export interface CopyToSend {
  id: string;
  number: string;
  provisionalNumber: string;
  partyName: string;
}

function isProvisional({ number }: Pick<Document, 'number'>): boolean {
  return number !== null && !number.confirmed;
}

/** The bill once its number is confirmed, or as it stands when sync fails or two seconds pass. */
export async function waitForConfirmedNumber(
  { books, sync }: { books: Books; sync: Sync },
  id: string,
): Promise<Saved<Document>> {
  const document = await getRecord(books, 'document', id);
  if (!isProvisional(document)) return document;

  await new Promise<void>((resolve) => {
    const cancelTimer = runAfter(LONGEST_WAIT, resolve);
    void sync.syncNow().then(cancelTimer).then(resolve);
  });
  return getRecord(books, 'document', id);
}

/** Call with the bill as it was shared or printed. A confirmed copy clears the reminder. */
export async function noteCopySent(
  books: Books,
  document: Pick<Saved<Document>, 'id' | 'kind' | 'number' | 'party'>,
): Promise<void> {
  if (!isProvisional(document)) return dismissCopyToSend(books, document.id);

  const { trade, posts } = DOCUMENT_RULES[document.kind];
  if (trade !== 'sale' || !posts || !document.party?.gstin) return;
  await books.db
    .insertInto('provisionalCopies')
    .orIgnore()
    .values({ id: document.id, settled: 0 })
    .execute();
}

export async function dismissCopyToSend({ db }: Books, id: string): Promise<void> {
  await db.updateTable('provisionalCopies').set({ settled: 1 }).where('id', '=', id).execute();
}

/** If so, every later copy says "first issued as". */
export async function wentOutProvisional({ db }: Books, id: string): Promise<boolean> {
  const rows = await db.selectFrom('provisionalCopies').select('id').where('id', '=', id).execute();
  return rows.length > 0;
}

/** Bills whose GSTIN buyer holds a provisional number, and whose number is now confirmed. */
export function listCopiesToSend({ db }: Books): Promise<CopyToSend[]> {
  return db
    .selectFrom('documents')
    .select(['id', 'number', 'provisionalNumber', 'partyName'])
    .where('id', 'in', db.selectFrom('provisionalCopies').select('id').where('settled', '=', 0))
    .where('confirmed', '=', 1)
    .where('state', '=', 'issued')
    .orderBy('id')
    .execute();
}
