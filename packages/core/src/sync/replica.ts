import { sql } from 'kysely';

import {
  type Books,
  inTransaction,
  type Role,
  storeVersions,
  type Tables,
  versionFromRow,
} from '../books';

import type { Version } from '../records';

export type Replica = Tables['replica'];

/** These hold a person's own work, or what must never be proposed again, and nobody else's data. */
const KEPT_TABLES: (keyof Tables)[] = [
  'replica',
  'refusals',
  'media',
  'provisionalCopies',
  'sequences',
];

export function readReplica({ db }: Books): Promise<Replica> {
  return db.selectFrom('replica').selectAll().executeTakeFirstOrThrow();
}

export async function updateReplica({ db }: Books, changes: Partial<Replica>): Promise<void> {
  await db.updateTable('replica').set(changes).execute();
}

/** Reads how a file stands with the server. A new file is empty and has not joined. */
export async function openReplica(books: Books): Promise<Replica> {
  const existing = await books.db.selectFrom('replica').selectAll().executeTakeFirst();
  if (existing) return existing;

  const { role } = books.user;
  const replica: Replica = { id: books.newId(), role, suffix: null, generation: null, complete: 0 };
  await books.db.insertInto('replica').values(replica).execute();
  return replica;
}

async function queueRecords({ db }: Books, savedOn?: string): Promise<void> {
  const all = db.selectFrom('records').select('key');
  const records = savedOn ? all.where('deviceId', '=', savedOn) : all;
  await db.insertInto('outbox').orIgnore().columns(['source']).expression(records).execute();
}

/** The server was restored from a backup, so all that it may have lost is queued again. */
export function enterGeneration(books: Books, generation: string): Promise<void> {
  return inTransaction(books, async (books) => {
    if (books.user.role === 'owner') {
      await queueRecords(books);
      await books.db.updateTable('media').set({ sent: 0 }).execute();
    } else {
      // A biller's copies of other people's records have parts left out.
      await queueRecords(books, books.device.id);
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
