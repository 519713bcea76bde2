import { checkVersion, dateOf, type Envelope, postingOf, type Version } from '../records';
import { type Books, inTransaction } from './books';
import { insertRows, listOf } from './bulk';
import { DERIVATIONS, type Written } from './derived';
import { runSql } from './driver';
import { versionFromRow } from './read';
import { type Database, flag } from './tables';

/** The highest key in use, and the keys of those of these records that are stored already. */
async function readKeys(
  db: Database,
  versions: Version[],
): Promise<{ highest: number; known: Record<string, number> }> {
  const [row] = await runSql<{ highest: number | null; known: string }>(
    db,
    `select (select max(key) from records) as highest,
       json_group_object(records.id, records.key) as known
     from json_each(?) cross join records on records.id = value`,
    [JSON.stringify(versions.map((version) => version.id))],
  );
  return { highest: row?.highest ?? 0, known: JSON.parse(row?.known ?? '{}') };
}

function withPosting(source: number, version: Version): Written {
  return { source, version, date: dateOf(version) ?? '', posting: postingOf(version) };
}

async function takeOutRecords(db: Database, keys: number[]): Promise<Written[]> {
  if (keys.length === 0) return [];
  const rows = await db
    .deleteFrom('records')
    .where('key', 'in', listOf(keys))
    .returningAll()
    .execute();
  return rows.map((row) => withPosting(row.key, versionFromRow(row)));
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
    const { highest, known } = await readKeys(db, versions);
    const replaced = await takeOutRecords(db, Object.values(known));

    const written = versions.map((version, index) =>
      withPosting(known[version.id] ?? highest + 1 + index, version),
    );
    await insertRecords(db, written);

    for (const derive of DERIVATIONS) await derive(db, { written, replaced });
    return written;
  });
}
