import { saveAsNew } from './save-as-new';
import { type Books, storeVersions } from '../../books';
import { Problem } from '../../problems';
import { asDeal, RECORD_RULES, type Version } from '../../records';
import { summariesOf, summaryOf } from '../summary';

import type { Choice, Concern } from './concern';

function choicesFor(version: Version, isReplaced: boolean): Choice[] {
  if (isReplaced) return asDeal(version) ? ['saveAsNew', 'discard'] : ['discard'];
  return RECORD_RULES[version.table].permanent ? ['retry'] : ['retry', 'discard'];
}

/** A refused record that has been put right and queued again is left out until it is answered. */
export async function listRefusals(books: Books): Promise<Concern[]> {
  const rows = await books.db
    .selectFrom('refusals')
    .leftJoin('records', 'records.id', 'refusals.recordId')
    .leftJoin('outbox', 'outbox.source', 'records.key')
    .selectAll('refusals')
    .where((eb) => eb('replaced', '=', 1).or('outbox.source', 'is', null))
    .orderBy('recordId')
    .execute();
  const concerns: Concern[] = [];
  for (const row of rows) {
    const version: Version = JSON.parse(row.version);
    concerns.push({
      kind: 'refusal',
      id: row.id,
      reason: row.reason,
      subject: summaryOf(version),
      others: row.replaced ? await summariesOf(books, [row.recordId]) : [],
      choices: choicesFor(version, row.replaced === 1),
    });
  }
  return concerns;
}

async function queueAgain({ db }: Books, id: string): Promise<void> {
  const record = db.selectFrom('records').select('key').where('id', '=', id);
  await db.insertInto('outbox').orIgnore().columns(['source']).expression(record).execute();
}

export async function settleRefusal(books: Books, id: string, choice: Choice): Promise<void> {
  const row = await books.db
    .deleteFrom('refusals')
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
  if (!row) throw new Problem('common.notFound');

  const version: Version = JSON.parse(row.version);
  const deal = asDeal(version);
  if (choice === 'retry') await queueAgain(books, version.id);
  if (choice === 'saveAsNew' && deal) await saveAsNew(books, deal);
  // The server never had it, so there is nobody to tell.
  if (choice === 'discard' && !row.replaced) {
    await storeVersions(books, [{ ...version, deleted: true }]);
  }
}
