import { type Kysely, sql } from 'kysely';

import { Problem } from '../problems';

/** SQL statements that run in one transaction. */
export type Migration = string[];

/** With these a commit is on the disk before it returns, so a power cut loses no saved bill. */
export const PRAGMAS = ['journal_mode = WAL', 'synchronous = FULL'];

/** Sets the pragmas and runs the migrations that the file has not had yet. */
export async function migrate<Schema>(db: Kysely<Schema>, migrations: Migration[]): Promise<void> {
  for (const pragma of PRAGMAS) await sql.raw(`pragma ${pragma}`).execute(db);

  const { rows } = await sql<{ user_version: number }>`pragma user_version`.execute(db);
  const done = rows[0]?.user_version ?? 0;
  if (done > migrations.length) throw new Problem('common.appTooOld');

  for (const [index, statements] of migrations.entries()) {
    if (index < done) continue;
    await db.transaction().execute(async (transaction) => {
      for (const statement of statements) await sql.raw(statement).execute(transaction);
      await sql.raw(`pragma user_version = ${index + 1}`).execute(transaction);
    });
  }
}
