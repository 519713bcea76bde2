import { type RawBuilder, sql, type SqlBool } from 'kysely';

import {
  type Books,
  FIRST_PAGE,
  listOf,
  listRecords,
  type Page,
  type Saved,
  savedFromRow,
} from '../books';
import { type Day, plusDays, today } from '../dates';
import { EXPIRING_WITHIN_DAYS } from './expiry';
import { NEEDS_REORDER, ON_HAND, type StockLevel, stockLevelOf } from './levels';
import { itemSearch } from './search';

import type { Quantity } from '../money';
import type { Item } from '../records';

export const ITEM_FILTERS = ['all', 'low', 'out', 'expiring', 'archived'] as const;
export type ItemFilter = (typeof ITEM_FILTERS)[number];

export interface ItemQuery {
  search?: string;
  filter?: ItemFilter;
  /** How far ahead "expiring" looks. */
  withinDays?: number;
}

export interface GodownStock {
  name: string;
  qty: Quantity;
}

export interface ExpiringBatch {
  id: string;
  code: string;
  expiry: Day;
  expired: boolean;
  qty: Quantity;
}

export interface ListedItem {
  item: Saved<Item>;
  qty: Quantity;
  level: StockLevel | null;
  /** The fullest first. Empty in a shop with one godown. */
  godowns: GodownStock[];
  /** Batches in stock that have expired or soon will, the earliest first. */
  expiring: ExpiringBatch[];
}

type OfItem<Row> = Row & { itemId: string };
type BatchRow = OfItem<Omit<ExpiringBatch, 'expired'>>;

const HAS_BATCHES = sql`stockLevels.itemId in (select itemId from batches)`;

function expiringBy(lastDay: Day, among: RawBuilder<unknown> = HAS_BATCHES): RawBuilder<BatchRow> {
  return sql`
    select batches.id, batches.itemId, code, expiry, sum(qty) as qty
    from stockLevels cross join batches on batches.id = stockLevels.batchId
    where ${among} and qty <> 0 and batchId <> '' and expiry <= ${lastDay}
    group by batchId having sum(qty) > 0 order by expiry`;
}

async function expiringBatches(
  books: Books,
  itemIds: string[],
  lastDay: Day,
): Promise<OfItem<ExpiringBatch>[]> {
  const among = sql`stockLevels.itemId in ${listOf(itemIds)}`;
  const { rows } = await expiringBy(lastDay, among).execute(books.db);
  const day = today(books.clock);
  return rows.map((batch) => ({ ...batch, expired: batch.expiry < day }));
}

async function stockByGodown(books: Books, itemIds: string[]): Promise<OfItem<GodownStock>[]> {
  const godowns = await listRecords(books, 'godown');
  if (godowns.filter((godown) => !godown.archived).length < 2) return [];

  const levels = await books.db
    .selectFrom('stockLevels')
    .select(({ fn }) => ['itemId', 'godownId', fn.sum<Quantity>('qty').as('qty')])
    .where('itemId', 'in', listOf(itemIds))
    .groupBy(['itemId', 'godownId'])
    .execute();
  const names = new Map(godowns.map(({ id, name }) => [id, name]));
  return levels
    .filter((level) => level.qty !== 0)
    .sort((a, b) => b.qty - a.qty)
    .map(({ itemId, godownId, qty }) => ({ itemId, name: names.get(godownId) ?? '', qty }));
}

const CONDITIONS: Record<ItemFilter, RawBuilder<SqlBool>> = {
  all: sql`not items.archived`,
  low: NEEDS_REORDER,
  out: sql`items.stocked and not items.archived and ${ON_HAND} <= 0`,
  // An archived item's stock goes bad all the same.
  expiring: sql`items.stocked`,
  archived: sql`items.archived`,
};

/** Items with their stock, by name. Expiring ones come in the order in which they expire. */
export async function listItems(
  books: Books,
  { search = '', filter = 'all', withinDays = EXPIRING_WITHIN_DAYS }: ItemQuery = {},
  page: Page = FIRST_PAGE,
): Promise<ListedItem[]> {
  const lastDay = plusDays(today(books.clock), withinDays);
  const { condition } = await itemSearch(books, search);
  const byExpiry = filter === 'expiring';
  const itemsByExpiry = sql`
    (select itemId, min(expiry) as expiry from (${expiringBy(lastDay)}) group by itemId)
    cross join items on items.id = itemId`;

  const { rows } = await sql<{ id: string; data: string; qty: Quantity }>`
    select items.id, records.data, ${ON_HAND} as qty
    from ${byExpiry ? itemsByExpiry : sql`items`} cross join records on records.key = items.source
    where ${condition} and ${CONDITIONS[filter]}
    order by ${byExpiry ? sql`expiry, items.name` : sql`items.name`}, items.source
    limit ${page.limit} offset ${page.offset}`.execute(books.db);

  const ids = rows.map((row) => row.id);
  const godowns = await stockByGodown(books, ids);
  const expiring = await expiringBatches(books, ids, lastDay);
  return rows.map((row) => {
    const item = savedFromRow<Item>(row);
    return {
      item,
      qty: row.qty,
      level: stockLevelOf(item, row.qty),
      godowns: godowns.filter(({ itemId }) => itemId === item.id),
      expiring: expiring.filter(({ itemId }) => itemId === item.id),
    };
  });
}

export async function listItemCategories(books: Books): Promise<string[]> {
  const rows = await books.db
    .selectFrom('items')
    .select('category')
    .distinct()
    .where('category', '<>', '')
    .where('archived', '=', 0)
    .orderBy('category')
    .execute();
  return rows.map((row) => row.category);
}

/** "Archived" is offered only once something is. */
export async function itemFiltersInUse(books: Books): Promise<ItemFilter[]> {
  const archived = await books.db
    .selectFrom('items')
    .select('source')
    .where('archived', '=', 1)
    .limit(1)
    .executeTakeFirst();
  return ITEM_FILTERS.filter((filter) => filter !== 'archived' || archived);
}
