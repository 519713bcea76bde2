import { sql } from 'kysely';

import { type Books, FIRST_PAGE, listOf, type Page, type Role } from '../books';
import { type Day, today } from '../dates';
import { DOCUMENT_KINDS, DOCUMENT_RULES, type DocumentKind } from '../records';
import { isPayable } from './bill';
import { type BillRow, readRows, type Sql, type Way } from './rows';
import { idsNumbered, kindsNumbered, partiesNamed } from './search';

export const BILL_FILTERS = [
  'all',
  'unpaid',
  'overdue',
  'paid',
  'open',
  'converted',
  'draft',
  'cancelled',
] as const;

export type BillFilter = (typeof BILL_FILTERS)[number];

export interface BillQuery {
  /** A number, or part of a party's name or phone. */
  search?: string;
  kinds?: readonly DocumentKind[];
  filter?: BillFilter;
  partyId?: string;
}

const PAYMENT_FILTERS: BillFilter[] = ['unpaid', 'overdue', 'paid'];

function canMatch(kind: DocumentKind, filter: BillFilter): boolean {
  if (filter === 'open' || filter === 'converted') return !!DOCUMENT_RULES[kind].convertsTo;
  if (PAYMENT_FILTERS.includes(filter)) return isPayable({ kind });
  return true;
}

/** The filters that mean something: an estimate is never overdue, and a biller sees no payments. */
export function filtersFor(kinds: readonly DocumentKind[], role: Role): BillFilter[] {
  const known = BILL_FILTERS.filter(
    (filter) => role === 'owner' || !PAYMENT_FILTERS.includes(filter),
  );
  return known.filter((filter) => kinds.some((kind) => canMatch(kind, filter)));
}

function filterConditions(filter: BillFilter, day: Day): Sql[] {
  const converted = sql`exists (select 1 from conversions where fromId = bill.id)`;
  const issued = sql`state = 'issued'`;
  const conditions: Record<BillFilter, Sql[]> = {
    all: [],
    unpaid: [sql`due > 0`],
    overdue: [sql`due > 0`, sql`dueDate < ${day}`],
    paid: [issued, sql`coalesce(due, 0) = 0`],
    open: [sql`not ${converted}`, issued],
    converted: [converted, issued],
    draft: [sql`state = 'draft'`],
    cancelled: [sql`state in ('cancelled', 'deleted')`],
  };
  return conditions[filter];
}

interface Selection {
  filter: BillFilter;
  kinds: readonly DocumentKind[];
  partyIds?: string[];
  onlyIds?: string[];
  exceptIds?: string[];
}

const FEW_PARTIES = 20;
const FEW_BILLS = 2000;

/** Otherwise their bills are so common that the newest of all the books soon fill a page. */
async function areQuickToGather(books: Books, partyIds: string[]): Promise<boolean> {
  if (partyIds.length <= FEW_PARTIES) return true;
  const { rows } = await sql`
    select 1 from json_each(${JSON.stringify(partyIds)})
    cross join documents indexed by documentsByParty where partyId = value
    limit 1 offset ${FEW_BILLS}`.execute(books.db);
  return rows.length === 0;
}

async function wayFor(books: Books, { filter, kinds, partyIds, onlyIds }: Selection): Promise<Way> {
  if (onlyIds) return { index: 'id', each: onlyIds };
  if (filter === 'draft') return { index: 'draftDocuments' };
  if (filter === 'cancelled') return { index: 'cancelledDocuments' };
  if (filter === 'unpaid' || filter === 'overdue') return { index: 'dueDebtsByDate' };
  if (partyIds && (await areQuickToGather(books, partyIds))) {
    return { index: 'documentsByParty', each: partyIds };
  }

  const hasAllSales = kinds.includes('invoice') && kinds.includes('cashSale');
  return hasAllSales ? { index: 'documentsByDate' } : { index: 'documentsByKind', each: kinds };
}

async function select(books: Books, selection: Selection, page: Page): Promise<BillRow[]> {
  const { filter, partyIds, exceptIds } = selection;
  const kinds = selection.kinds.filter((kind) => canMatch(kind, filter));
  // A plus keeps SQLite from using a list to enter the index, which would lose the date order.
  const conditions = [
    sql`+bill.kind in ${listOf(kinds)}`,
    ...filterConditions(filter, today(books.clock)),
  ];
  if (partyIds) conditions.push(sql`+bill.partyId in ${listOf(partyIds)}`);
  if (exceptIds) conditions.push(sql`bill.id not in ${listOf(exceptIds)}`);
  return readRows(books, await wayFor(books, { ...selection, kinds }), conditions, page);
}

/** Documents with the number that was typed come first, and then those of matching parties. */
async function searchIn(
  books: Books,
  selection: Selection,
  search: string,
  page: Page,
): Promise<BillRow[]> {
  const ids = await idsNumbered(books, search);
  const named = await partiesNamed(books, search);
  if (ids.length === 0 && named.length === 0) {
    const numbered = await kindsNumbered(books, search);
    const kinds = selection.kinds.filter((kind) => numbered.includes(kind));
    return select(books, { ...selection, kinds }, page);
  }

  const byNumber = await select(
    books,
    { ...selection, onlyIds: ids },
    { offset: 0, limit: ids.length },
  );
  const first = byNumber.slice(page.offset, page.offset + page.limit);
  const partyIds = named.filter((id) => selection.partyIds?.includes(id) ?? true);
  const rest = {
    offset: Math.max(0, page.offset - byNumber.length),
    limit: page.limit - first.length,
  };
  return [...first, ...(await select(books, { ...selection, partyIds, exceptIds: ids }, rest))];
}

/** A page of documents, newest first. */
export function listBills(
  books: Books,
  { search = '', kinds = DOCUMENT_KINDS, filter = 'all', partyId }: BillQuery = {},
  page: Page = FIRST_PAGE,
): Promise<BillRow[]> {
  const selection = { filter, kinds, partyIds: partyId ? [partyId] : undefined };
  if (search.trim() === '') return select(books, selection, page);
  return searchIn(books, selection, search.trim(), page);
}
