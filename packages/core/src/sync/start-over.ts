import { sql } from 'kysely';

import {
  type Books,
  inTransaction,
  type Role,
  storeVersions,
  type Tables,
  versionFromRow,
} from '../books';
import { updateReplica } from './replica';

import type { Version } from '../records';

// Readies a file to be pulled from the start, when the server or the person's role has changed.

/** These hold a person's own work, or what must never be proposed again, and nobody else's data. */
const KEPT_TABLES: (keyof Tables)[] = [
  'replica',
  'refusals',
  'media',
  'provisionalCopies',
  'sequences',
];

async function queueRecords({ db }: Books, records = db.selectFrom('records')): Promise<void> {
  const keys = records.select('key');
  await db.insertInto('outbox').orIgnore().columns(['source']).expression(keys).execute();
}

/** The server was restored from a backup, so all that it may have lost is queued again. */
export function enterGeneration(books: Books, generation: string): Promise<void> {
  return inTransaction(books, async (books) => {
    if (books.user.role === 'owner') {
      await queueRecords(books);
      await books.db.updateTable('media').set({ sent: 0 }).execute();
    } else {
      // A biller's copies of other people's records have parts left out.
      const ownWork = books.db
        .selectFrom('records')
        .where('table', 'in', ['document', 'party'])
        .where('author', '=', books.user.phone);
      await queueRecords(books, ownWork);
    }
    await updateReplica(books, { id: books.newId(), generation });
  });
}

async function emptyTables({ db }: Books): Promise<void> {
  const { rows } = await sql<{ name: string }>`
    select name from pragma_table_list
    where schema = 'main' and type in ('table', 'virtual')
      and name not like 'sqlite%' and name not in (${sql.join(KEPT_TABLES)})`.execute(db);
  for (const { name } of rows) await sql`delete from ${sql.table(name)}`.execute(db);
  await db.deleteFrom('media').where('sent', '=', 1).execute();
}

/** What is queued, and what was refused, which may be allowed under the next role. */
async function readUnsent({ db }: Books): Promise<Version[]> {
  const queued = db.selectFrom('outbox').select('source');
  const refused = db.selectFrom('refusals').select('recordId').where('replaced', '=', 0);
  const rows = await db
    .selectFrom('records')
    .selectAll()
    .where((eb) => eb('key', 'in', queued).or('id', 'in', refused))
    .orderBy('key')
    .execute();
  return rows.map((row) => versionFromRow(row));
}

/** Takes all but unsent work out of the file, ready to be pulled again under the given role. */
export async function keepOnlyUnsent(books: Books, role: Role): Promise<void> {
  await inTransaction(books, async (books) => {
    const unsent = await readUnsent(books);
    await emptyTables(books);
    await storeVersions(books, unsent);
    await queueRecords(books);
    await updateReplica(books, { id: books.newId(), role, complete: 0 });
  });
  // Deleted rows stay readable in the file until it is rewritten.
  await sql`vacuum`.execute(books.db);
}
