import { Problem } from '../problems';
import { runSql } from './driver';

import type { Books } from './books';
import type { Tables } from './tables';
import type { DataOf, Table, Version } from '../records';

/** A record's data together with its id. */
export type Saved<Data> = Data & { id: string };

type DataRow = Pick<Tables['records'], 'id' | 'data'>;

// Stored JSON was checked on its way in, so reading trusts it.

export function versionFromRow<T extends Table>(
  row: Omit<Tables['records'], 'table'> & { table: T },
): Version<T> {
  return {
    table: row.table,
    id: row.id,
    deleted: row.deleted === 1,
    updatedAt: row.updatedAt,
    deviceId: row.deviceId,
    author: row.author,
    seen: JSON.parse(row.seen),
    data: JSON.parse(row.data),
  };
}

export function savedFromRow<Data>(row: DataRow): Saved<Data> {
  return Object.assign(JSON.parse(row.data), { id: row.id });
}

function idList(ids: readonly string[]): string {
  return JSON.stringify([...new Set(ids)].sort());
}

/** The stored versions of these records, deleted ones included, by id. */
export async function readVersions(
  books: Books,
  ids: readonly string[],
): Promise<Map<string, Version>> {
  const rows = await runSql<Tables['records']>(
    books.db,
    'select records.* from json_each(?) cross join records on records.id = value',
    [idList(ids)],
  );
  return new Map(rows.map((row) => [row.id, versionFromRow(row)]));
}

/** Those of these records that exist and are not deleted, by id. */
export async function findRecords<T extends Table>(
  books: Books,
  table: T,
  ids: readonly string[],
): Promise<Map<string, Saved<DataOf<T>>>> {
  if (ids.length === 0) return new Map();
  // The plus makes SQLite look up the ids, and never walk the whole table's index.
  const rows = await runSql<DataRow>(
    books.db,
    `select records.id, data from json_each(?) cross join records on records.id = value
     where +"table" = ? and deleted = 0`,
    [idList(ids), table],
  );
  return new Map(rows.map((row) => [row.id, savedFromRow<DataOf<T>>(row)]));
}

export async function findRecord<T extends Table>(
  books: Books,
  table: T,
  id: string,
): Promise<Saved<DataOf<T>> | null> {
  const found = await findRecords(books, table, [id]);
  return found.get(id) ?? null;
}

export async function getRecord<T extends Table>(
  books: Books,
  table: T,
  id: string,
): Promise<Saved<DataOf<T>>> {
  const record = await findRecord(books, table, id);
  if (!record) throw new Problem('common.notFound');
  return record;
}

/** Every live record of a kind that a shop has few of, in the order of their ids. */
export async function listRecords<T extends Table>(
  books: Books,
  table: T,
): Promise<Saved<DataOf<T>>[]> {
  const rows = await runSql<DataRow>(
    books.db,
    'select id, data from records where "table" = ? and deleted = 0 order by id',
    [table],
  );
  return rows.map((row) => savedFromRow<DataOf<T>>(row));
}
