import { type Books, flag, listOf, saveAutomaticRecords, storeVersions } from '../books';
import {
  clashBetween,
  type DocumentNumber,
  idFromCause,
  isSameVersion,
  type Version,
  withNumber,
} from '../records';

import type { Problem } from '../problems';

/** A record as this device holds it, and what the server says should take its place. */
export interface Replacement {
  held: Version;
  next: Version;
}

export async function keepRefusal(
  books: Books,
  version: Version,
  { reason, replaced }: { reason: Problem['code']; replaced: boolean },
): Promise<void> {
  const refusal = {
    id: idFromCause(version.id, 'refusal', version.updatedAt),
    recordId: version.id,
    reason,
    replaced: flag(replaced),
    version: JSON.stringify(version),
  };
  await books.db.insertInto('refusals').orReplace().values(refusal).execute();
}

/** Unsent work stays until the server has judged it. Only its number can change meanwhile. */
export function numberOnly(held: Version, number: DocumentNumber | null): Replacement {
  return { held, next: withNumber(held, number) };
}

/** The data is compared too, because a document or its outline gets its number under the old stamp. */
function changesSomething({ held, next }: Replacement): boolean {
  return !isSameVersion(held, next) || JSON.stringify(held.data) !== JSON.stringify(next.data);
}

/** The server keeps these too, but it could be restored from a backup before anyone pulls them. */
async function keepLosers(books: Books, replacements: Replacement[]): Promise<void> {
  const clashes = replacements.flatMap(({ held, next }) => clashBetween(next, held) ?? []);
  if (clashes.length === 0) return;

  if (books.user.role === 'owner') {
    await saveAutomaticRecords(books, clashes);
    return;
  }
  const ownLosers = clashes
    .map((clash) => clash.data.loser)
    .filter((loser) => loser.deviceId === books.device.id);
  for (const loser of ownLosers) {
    await keepRefusal(books, loser, { reason: 'sync.ownersCopyStands', replaced: true });
  }
}

/** From now on, throwing away a refused version must leave the record in the books alone. */
async function markRefusalsReplaced({ db }: Books, replacements: Replacement[]): Promise<void> {
  const ids = listOf(replacements.map(({ held }) => held.id));
  await db.updateTable('refusals').set({ replaced: 1 }).where('recordId', 'in', ids).execute();
}

/** Stores what the server said, and returns whether that changed anything. */
export async function takeReplacements(
  books: Books,
  replacements: Replacement[],
): Promise<boolean> {
  const changes = replacements.filter(changesSomething);
  if (changes.length === 0) return false;

  await storeVersions(
    books,
    changes.map(({ next }) => next),
  );
  await keepLosers(books, changes);
  await markRefusalsReplaced(books, changes);
  return true;
}
