import { checkVersion, dateOf, type Envelope, postingOf, type Version } from '../records';
import { type Books, inTransaction } from './books';
import { insertRows, listOf } from './bulk';
import { DERIVATIONS, type Written } from './derived';
import { type Database, flag } from './tables';

/** Takes the present rows of these records away, and tells which keys they had. */
async function removeRows(db: Database, versions: Version[]): Promise<Map<string, number>> {
  const rows = await db
    .deleteFrom('records')
    .where('id', 'in', listOf(versions.map((version) => version.id)))
    .returning(['id', 'key'])
    .execute();
  return new Map(rows.map((row) => [row.id, row.key]));
}

async function highestKey(db: Database): Promise<number> {
  const row = await db
    .selectFrom('records')
    .select('key')
    .orderBy('key', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row?.key ?? 0;
}

function insertRecords(db: Database, written: Written[]): Promise<void> {
  const rows = written.map(({ source, version }) => ({
    key: source,
    id: version.id,
    table: version.table,
    date: dateOf(version),
    deleted: flag(version.deleted),
    updatedAt: version.updatedAt,
    deviceId: version.deviceId,
    author: version.author,
    seen: JSON.stringify(version.seen),
    data: JSON.stringify(version.data),
  }));
  return insertRows(db, 'records', rows);
}

/**
 * The one write path, for a local save and a pulled change alike. In one transaction it checks
 * each record, stores it in place of the one with its id, and replaces all that is derived from
 * it. Deciding that a version should win is the caller's job. No id may appear twice.
 */
export function storeVersions(books: Books, envelopes: readonly Envelope[]): Promise<Written[]> {
  return inTransaction(books, async ({ db }) => {
    const versions = envelopes.map((envelope) => checkVersion(envelope));
    const firstFreeKey = (await highestKey(db)) + 1;
    const knownKeys = await removeRows(db, versions);

    const written = versions.map((version, index) => ({
      source: knownKeys.get(version.id) ?? firstFreeKey + index,
      version,
      date: dateOf(version) ?? '',
      posting: postingOf(version),
    }));
    await insertRecords(db, written);

    const replaced = [...knownKeys.values()];
    for (const derive of DERIVATIONS) await derive(db, { written, replaced });
    return written;
  });
}
