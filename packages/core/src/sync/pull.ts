import {
  type Books,
  inTransaction,
  listOf,
  readVersions,
  storeFreeCredit,
  storeVersions,
} from '../books';
import { checkVersion, confirmedNumberOf } from '../records';
import { numberOnly, takeReplacements } from './take';

import type { PullReply } from './protocol';

async function unsentAmong({ db }: Books, ids: string[]): Promise<Set<string>> {
  const rows = await db
    .selectFrom('records')
    .innerJoin('outbox', 'outbox.source', 'records.key')
    .select('id')
    .where('id', 'in', listOf(ids))
    .execute();
  return new Set(rows.map((row) => row.id));
}

/** Stores a pulled page, and returns whether it changed a record. Doing so twice is harmless. */
export function takePage(books: Books, { changes, freeCredit }: PullReply): Promise<boolean> {
  return inTransaction(books, async (books) => {
    const known = await readVersions(
      books,
      changes.map((change) => change.id),
    );
    const unsent = await unsentAmong(books, [...known.keys()]);

    const fresh = changes.filter((change) => !known.has(change.id));
    const replacements = changes.flatMap((change) => {
      const held = known.get(change.id);
      if (!held) return [];
      const next = checkVersion(change);
      return unsent.has(held.id) ? numberOnly(held, confirmedNumberOf(next)) : { held, next };
    });

    if (fresh.length > 0) await storeVersions(books, fresh);
    const replacedAny = await takeReplacements(books, replacements);
    if (freeCredit) await storeFreeCredit(books, freeCredit);
    return replacedAny || fresh.length > 0;
  });
}
