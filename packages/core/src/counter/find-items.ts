import { sql } from 'kysely';

import { type Books, listOf, type Page, type Saved, savedFromRow } from '../books';
import { monthOf, plusMonths, today } from '../dates';
import { hasWordStarting, holdsEveryWord, nearSpellings, ON_HAND, tidySearch } from '../items';
import { searchKey } from '../text';

import type { Quantity } from '../money';
import type { Item } from '../records';

/** An item with its stock over all godowns. */
export type ItemOnOffer = Saved<Item> & { stock: Quantity };

export interface ItemSearch {
  search: string;
  /** From `rankBestSellers`. It is handed in so that a sale never reshuffles what is on screen. */
  ranking: readonly string[];
}

const RANKED = 60;

async function readItems(books: Books, sources: readonly number[]): Promise<ItemOnOffer[]> {
  const rows = await books.db
    .selectFrom('items')
    .innerJoin('records', 'records.key', 'items.source')
    .select(['items.source', 'items.id', 'records.data', ON_HAND.as('stock')])
    .where('items.source', 'in', listOf(sources))
    .execute();

  const bySource = new Map(
    rows.map((row) => [row.source, { ...savedFromRow<Item>(row), stock: row.stock }]),
  );
  return sources.flatMap((source) => bySource.get(source) ?? []);
}

/** The ids of the items on the most bills this month and last, best first. */
export async function rankBestSellers(books: Books): Promise<string[]> {
  const lastMonth = monthOf(plusMonths(today(books.clock), -1));
  const { rows } = await sql<{ id: string }>`
    select id from items cross join itemMonths on itemId = id and month >= ${lastMonth}
    group by id having sum(saleLines) > 0
    order by sum(saleLines) desc, id limit ${RANKED}`.execute(books.db);
  return rows.map((row) => row.id);
}

/** Names with a word that starts as typed come first, then best sellers, then the rest by name. */
export async function findItems(
  books: Books,
  { search, ranking }: ItemSearch,
  page: Page,
): Promise<ItemOnOffer[]> {
  const typed = tidySearch(search);
  const { rows } = await sql<{ source: number }>`
    with best as materialized (
      select items.source, ranked.key as place
      from json_each(${JSON.stringify(ranking)}) as ranked cross join items on items.id = ranked.value
    )
    select source from items left join best using (source)
    where not archived and ${typed === '' ? sql`true` : holdsEveryWord(typed)}
    order by ${hasWordStarting(searchKey(typed))} desc, place nulls last, name, source
    limit ${page.limit} offset ${page.offset}`.execute(books.db);

  return readItems(
    books,
    rows.map((row) => row.source),
  );
}

/** A shop that has sold few things gets other items after them. */
export async function listBestSellers(books: Books, limit: number): Promise<ItemOnOffer[]> {
  const ranking = await rankBestSellers(books);
  return findItems(books, { search: '', ranking }, { offset: 0, limit });
}

/** Forgives spelling, and is slow: for when typing has paused and `findItems` found nothing. */
export async function findSimilarItems(books: Books, search: string): Promise<ItemOnOffer[]> {
  const similar = await readItems(books, await nearSpellings(books, tidySearch(search)));
  return similar.filter((item) => !item.archived);
}

/** What a search that found nothing tells of the item that is missing. */
export function nameOrBarcode(search: string): { name?: string; barcode?: string } {
  const typed = search.trim();
  return /^\d{8,14}$/.test(typed) ? { barcode: typed } : { name: typed };
}
