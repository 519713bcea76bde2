import { Problem } from '../problems';
import {
  type Envelope,
  type InputOf,
  nextStamp,
  stageOf,
  type Table,
  type Version,
} from '../records';
import { type Books, inTransaction } from './books';
import { insertRows } from './bulk';
import { guardFiledPeriods } from './filed-periods';
import { readVersions } from './read';
import { guardRole } from './role-guard';
import { storeVersions } from './store';

import type { Written } from './derived';
import type { LocalChange } from './local-change';
import type { Database } from './tables';

/** What a record should now hold. */
export type Edit<T extends Table = Table> = {
  [Name in T]: { table: Name; id: string; data: InputOf<Name>; deleted?: boolean };
}[T];

type AnyEdit = Pick<Envelope, 'table' | 'id' | 'data'> & { deleted?: boolean };

function stamped(books: Books, edit: AnyEdit, previous: Version | undefined): Envelope {
  const saver = { deviceId: books.device.id, author: books.user.phone, now: books.clock.now() };
  return {
    table: edit.table,
    id: edit.id,
    data: edit.data,
    ...nextStamp(previous, saver, edit.deleted ?? false),
  };
}

/** Refuses what sync would only undo: reviving a deleted record, or lowering a document's stage. */
function guardStage({ before, after }: LocalChange): void {
  if (!before) return;
  if (before.deleted || before.table !== after.table) throw new Problem('common.notFound');
  if (stageOf(after) < stageOf(before)) throw new Problem('common.changedElsewhere');
}

function queue(db: Database, written: Written[]): Promise<void> {
  const rows = written.map(({ source }) => ({ source }));
  return insertRows(db, 'outbox', rows, 'on conflict do nothing');
}

function saveEdits(books: Books, edits: readonly AnyEdit[]): Promise<void> {
  return inTransaction(books, async (books) => {
    const previous = await readVersions(
      books,
      edits.map((edit) => edit.id),
    );
    const written = await storeVersions(
      books,
      edits.map((edit) => stamped(books, edit, previous.get(edit.id))),
    );

    // A guard that throws rolls the whole save back.
    const changes = written.map(({ version }) => ({
      before: previous.get(version.id),
      after: version,
    }));
    changes.forEach(guardStage);
    guardRole(books, changes);
    await guardFiledPeriods(books, changes);

    await queue(books.db, written);
  });
}

/** Saves what a person did, all or nothing, and queues it for the server. */
export function saveRecords(books: Books, edits: readonly Edit[]): Promise<void> {
  return saveEdits(books, edits);
}

/** Saves one record, a new one unless an id is given, and returns its id. */
export async function saveRecord<T extends Table>(
  books: Books,
  table: T,
  data: InputOf<T>,
  id: string = books.newId(),
): Promise<string> {
  await saveEdits(books, [{ table, id, data }]);
  return id;
}

/** A delete is final. The record stays as a tombstone, so that other devices learn of it. */
export function deleteRecord(books: Books, id: string): Promise<void> {
  return inTransaction(books, async (books) => {
    const version = (await readVersions(books, [id])).get(id);
    if (!version) throw new Problem('common.notFound');
    await saveEdits(books, [{ ...version, deleted: true }]);
  });
}

/**
 * Saves what the app made by itself, such as a recurring draft, and returns how many were new.
 * Ids that exist are skipped, and the stamp of 0 loses to any person's version from elsewhere.
 */
export function saveAutomaticRecords(books: Books, edits: readonly Edit[]): Promise<number> {
  return inTransaction(books, async (books) => {
    const existing = await readVersions(
      books,
      edits.map((edit) => edit.id),
    );
    const fresh = edits.filter((edit) => !existing.has(edit.id));
    const envelopes = fresh.map((edit) => ({ ...stamped(books, edit, undefined), updatedAt: 0 }));
    await queue(books.db, await storeVersions(books, envelopes));
    return fresh.length;
  });
}

export async function countPending(books: Books): Promise<number> {
  const { pending } = await books.db
    .selectFrom('outbox')
    .select((eb) => eb.fn.countAll<number>().as('pending'))
    .executeTakeFirstOrThrow();
  return pending;
}
