import {
  type Books,
  inTransaction,
  listOf,
  readVersions,
  storeVersions,
  versionFromRow,
} from '../books';
import { LIMITS, Problem } from '../problems';
import { checkVersion, confirmedNumberOf, isSameVersion, type Version } from '../records';
import { keepRefusal, numberOnly, type Replacement, takeReplacements } from './take';

import type { PushResult } from './protocol';

/** No character of a JavaScript string takes more in UTF-8. */
const BYTES_PER_CHARACTER = 3;

interface Answer {
  held: Version;
  result: PushResult;
  /** False when the record was saved again while the push was on its way. */
  isCurrent: boolean;
}

/** The oldest queued changes that fit in one push. */
export async function nextChanges(books: Books, atMost: number): Promise<Version[]> {
  const oldest = books.db.selectFrom('outbox').select('source').orderBy('source').limit(atMost);
  const rows = await books.db
    .selectFrom('records')
    .selectAll()
    .where('key', 'in', oldest)
    .orderBy('key')
    .execute();

  const changes: Version[] = [];
  let bytes = 0;
  for (const change of rows.map(versionFromRow)) {
    bytes += JSON.stringify(change).length * BYTES_PER_CHARACTER;
    if (bytes > LIMITS.pushBytes && changes.length > 0) break;
    changes.push(change);
  }
  return changes;
}

async function matchAnswers(
  books: Books,
  sent: Version[],
  results: PushResult[],
): Promise<Answer[]> {
  const versions = await readVersions(
    books,
    sent.map((change) => change.id),
  );
  return sent.map((change, index) => {
    const result = results[index];
    const held = versions.get(change.id);
    if (!held || result?.id !== change.id) throw new Problem('sync.serverFailed');
    return { held, result, isCurrent: isSameVersion(held, change) };
  });
}

function replacementFor({ held, result, isCurrent }: Answer): Replacement | [] {
  if (result.outcome === 'stored') return numberOnly(held, result.number);
  if (!result.copy) return [];

  const copy = checkVersion(result.copy);
  if (!isCurrent) return numberOnly(held, confirmedNumberOf(copy));
  return result.outcome === 'stale' ? { held, next: copy } : [];
}

/** An earlier refusal of these records goes too, since the server has now answered afresh. */
async function dequeue({ db }: Books, ids: string[]): Promise<void> {
  const keys = db.selectFrom('records').select('key').where('id', 'in', listOf(ids));
  await db.deleteFrom('outbox').where('source', 'in', keys).execute();
  await db
    .deleteFrom('refusals')
    .where('replaced', '=', 0)
    .where('recordId', 'in', listOf(ids))
    .execute();
}

async function takeRefusal(books: Books, { held, result }: Answer): Promise<void> {
  if (result.outcome !== 'refused') return;
  await keepRefusal(books, held, { reason: result.reason, replaced: result.copy !== null });
  if (result.copy) await storeVersions(books, [result.copy]);
}

/** A queued change is cleared only by a result for that same version. */
export function takeResults(books: Books, sent: Version[], results: PushResult[]): Promise<void> {
  return inTransaction(books, async (books) => {
    const answers = await matchAnswers(books, sent, results);
    const current = answers.filter((answer) => answer.isCurrent);

    await dequeue(
      books,
      current.map(({ held }) => held.id),
    );
    for (const answer of current) await takeRefusal(books, answer);
    await takeReplacements(books, answers.flatMap(replacementFor));
  });
}
