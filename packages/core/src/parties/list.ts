import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';

import { type Books, findRecords, FIRST_PAGE, type Page, type Saved, type Tables } from '../books';
import { searchWords } from '../text';
import { lastRefund, OWING_SIDE } from './over-refunded';

import type { Day } from '../dates';
import type { Paise } from '../money';
import type { Party } from '../records';

export const PARTY_TYPES = ['customer', 'supplier'] as const;
export type PartyType = Party['type'];

export const PARTY_ORDERS = ['recent', 'amount', 'age', 'name'] as const;
export type PartyOrder = (typeof PARTY_ORDERS)[number];

export interface PartyFilter {
  /** Customers and suppliers together, unless given. */
  type?: PartyType;
  search?: string;
  order?: PartyOrder;
  /** Lists the archived parties in place of the others. */
  archived?: boolean;
}

export interface PartyRow extends Saved<Pick<Party, 'type' | 'name' | 'phone'>> {
  /** Positive when the party owes the shop. */
  balance: Paise;
  /** The date of its oldest unpaid debt. */
  dueSince: Day | null;
}

const RECENT_PARTIES = 8;

const balance = sql<Paise>`coalesce(balances.balance, 0)`;

const dueSince = sql<Day | null>`coalesce((
  select min(date) from debts
  where partyId = parties.id and side = iif(${balance} < 0, -1, 1) and due > 0
), iif(${OWING_SIDE} * ${balance} > 0, ${lastRefund('date')}, null))`;

const lastEntry = sql`(
  select date || printf('%012d', source) from ledgerEntries
  where holderId = parties.id order by date desc, source desc limit 1
)`;

const isArchived = sql<boolean>`archived`;

/** An archived party comes back into sight if a later entry leaves money owed either way. */
const isInUse = sql<boolean>`(
  not archived
  or (select balance <> 0 from balances where account = 'party' and holderId = parties.id)
)`;

const ORDER_BY: Record<PartyOrder, RawBuilder<unknown>> = {
  recent: sql`${lastEntry} desc, parties.id desc`,
  amount: sql`abs(${balance}) desc, parties.name, parties.id`,
  age: sql`${dueSince} nulls last, parties.name, parties.id`,
  name: sql`parties.name, parties.id`,
};

function matching(
  books: Books,
  { type, search = '', archived = false }: PartyFilter,
): SelectQueryBuilder<Tables, 'parties', object> {
  let query = books.db.selectFrom('parties').where(archived ? isArchived : isInUse);
  if (type) query = query.where('type', '=', type);
  for (const word of searchWords(search)) query = query.where('searchKey', 'like', `%${word}%`);
  return query;
}

export function listParties(
  books: Books,
  filter: PartyFilter = {},
  page: Page = FIRST_PAGE,
): Promise<PartyRow[]> {
  return matching(books, filter)
    .leftJoin('balances', (join) =>
      join.on('account', '=', 'party').onRef('holderId', '=', 'parties.id'),
    )
    .select(['id', 'type', 'name', 'phone', balance.as('balance'), dueSince.as('dueSince')])
    .orderBy(ORDER_BY[filter.order ?? 'recent'])
    .limit(page.limit)
    .offset(page.offset)
    .execute();
}

export async function hasArchivedParties(books: Books): Promise<boolean> {
  const rows = await matching(books, { archived: true }).select('id').limit(1).execute();
  return rows.length > 0;
}

async function wholeParties(books: Books, rows: { id: string }[]): Promise<Saved<Party>[]> {
  const ids = rows.map((row) => row.id);
  const parties = await findRecords(books, 'party', ids);
  return ids.flatMap((id) => parties.get(id) ?? []);
}

/** Those the shop dealt with last, and after them the newest. */
export async function recentParties(books: Books, type: PartyType): Promise<Saved<Party>[]> {
  const rows = await matching(books, { type })
    .select('id')
    .orderBy(ORDER_BY.recent)
    .limit(RECENT_PARTIES)
    .execute();
  return wholeParties(books, rows);
}

/** Recent ones first. A party can be on either side of a bill, so the other type comes after. */
export async function partiesToPick(
  books: Books,
  { type, search }: { type: PartyType; search: string },
  page: Page = FIRST_PAGE,
): Promise<Saved<Party>[]> {
  const rows = await matching(books, { search })
    .select('id')
    .orderBy(sql`type <> ${type}`)
    .orderBy(ORDER_BY.recent)
    .limit(page.limit)
    .offset(page.offset)
    .execute();
  return wholeParties(books, rows);
}
