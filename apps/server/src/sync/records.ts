import { chunksOf, listOf } from '@bahi/core/books';
import { financialYearOf } from '@bahi/core/dates';
import { type Business, confirmedNumberOf, type Version } from '@bahi/core/records';

import type { BooksDatabase, BookTables } from '../storage/books';

/** One business's part of the server's books. */
export interface Shop {
  db: BooksDatabase;
  businessId: string;
}

/** A version on its way into the log. */
export interface Entry {
  version: Version;
  outcome: BookTables['versions']['outcome'];
}

export type Receipt = Pick<BookTables['versions'], 'receivedAt' | 'sentBy'>;

/** Each kind of document is numbered on its own in each financial year. A draft is in no series. */
export function seriesOf(version: Version): string | null {
  if (version.table !== 'document' || !version.data.number) return null;
  return `${version.data.kind}/${financialYearOf(version.data.date)}`;
}

/** Stored JSON was checked on its way in, so reading trusts it. */
export function versionOf({ body }: { body: string }): Version {
  return JSON.parse(body);
}

/** The versions of these records that stand, by id. */
export async function readStanding(shop: Shop, ids: string[]): Promise<Map<string, Version>> {
  if (ids.length === 0) return new Map();
  const positions = shop.db
    .selectFrom('records')
    .select('position')
    .where('businessId', '=', shop.businessId)
    .where('id', 'in', listOf(ids));
  const rows = await shop.db
    .selectFrom('versions')
    .select(['id', 'body'])
    .where('businessId', '=', shop.businessId)
    .where('position', 'in', positions)
    .execute();
  return new Map(rows.map((row) => [row.id, versionOf(row)]));
}

export async function readBusiness(shop: Shop): Promise<Business | null> {
  const version = (await readStanding(shop, [shop.businessId])).get(shop.businessId);
  return version?.table === 'business' ? version.data : null;
}

export async function lastPosition({ db, businessId }: Shop): Promise<number> {
  const { last } = await db
    .selectFrom('versions')
    .select(({ fn }) => fn.max<number | null>('position').as('last'))
    .where('businessId', '=', businessId)
    .executeTakeFirstOrThrow();
  return last ?? 0;
}

/** Adds entries to the log. Each that was stored or numbered becomes the version that stands. */
export async function append(shop: Shop, entries: Entry[], receipt: Receipt): Promise<void> {
  if (entries.length === 0) return;
  const { db, businessId } = shop;
  const first = (await lastPosition(shop)) + 1;
  const versions: BookTables['versions'][] = [];
  const records: BookTables['records'][] = [];

  for (const [index, { version, outcome }] of entries.entries()) {
    const place = { businessId, id: version.id, position: first + index };
    versions.push({ ...place, ...receipt, outcome, body: JSON.stringify(version) });
    if (outcome === 'stale' || outcome === 'refused') continue;
    const sequence = confirmedNumberOf(version)?.sequence ?? null;
    records.push({ ...place, series: seriesOf(version), sequence });
  }

  for (const chunk of chunksOf(versions)) await db.insertInto('versions').values(chunk).execute();
  for (const chunk of chunksOf(records)) {
    await db
      .insertInto('records')
      .values(chunk)
      .onConflict((conflict) =>
        conflict.columns(['businessId', 'id']).doUpdateSet(({ ref }) => ({
          position: ref('excluded.position'),
          series: ref('excluded.series'),
          sequence: ref('excluded.sequence'),
        })),
      )
      .execute();
  }
}
