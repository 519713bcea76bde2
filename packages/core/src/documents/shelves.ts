import { sql } from 'kysely';

import { type Books, listOf, readVersions } from '../books';
import { postingOf } from '../records';
import { quantityIn } from './line-units';
import { itemIdsOf } from './lines';

import type { BillLine } from './bill';
import type { Quantity } from '../money';

/** Base units by `shelfOf`. */
export type Shelves = Map<string, Quantity>;

interface Shelf {
  itemId: string | null;
  godownId: string | null;
  batchId: string | null;
}

function shelfKey({ itemId, godownId, batchId }: Shelf): string {
  return `${itemId} ${godownId} ${batchId ?? ''}`;
}

/** Where a line's goods lie, or would lie if they were of another batch. */
export function shelfOf(
  { itemId, godownId, batch }: Pick<BillLine, 'itemId' | 'godownId' | 'batch'>,
  batchId = batch?.id ?? '',
): string {
  return shelfKey({ itemId, godownId, batchId });
}

export function takeFrom(shelves: Shelves, shelf: string, qty: Quantity): void {
  shelves.set(shelf, (shelves.get(shelf) ?? 0) - qty);
}

/** The stock of some items as it would be without one bill, whose saved version may hold some. */
export async function shelvesWithout(
  books: Books,
  billId: string,
  itemIds: string[],
): Promise<Shelves> {
  const levels = await books.db
    .selectFrom('stockLevels')
    .selectAll()
    .where('itemId', 'in', listOf(itemIds))
    .execute();
  const saved = (await readVersions(books, [billId])).get(billId);
  const ownMoves = saved ? (postingOf(saved).moves ?? []) : [];

  const shelves = new Map(levels.map((level) => [shelfKey(level), level.qty]));
  for (const move of ownMoves) takeFrom(shelves, shelfKey(move), move.qty);
  return shelves;
}

/** What is on the shelf that a line sells from, in the line's unit. Null unless it is stocked. */
export async function stockBehind(
  books: Books,
  billId: string,
  line: BillLine,
): Promise<Quantity | null> {
  if (line.godownId === null) return null;
  const shelves = await shelvesWithout(books, billId, itemIdsOf([line]));
  return quantityIn(line, shelves.get(shelfOf(line)) ?? 0);
}

/** Those of some items that stock was ever entered for. A customer's return does not count. */
export async function everStocked({ db }: Books, itemIds: string[]): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select id from items where id in ${listOf(itemIds)} and exists (
      select 1 from stockMoves left join documents using (source)
      where itemId = items.id and qty > 0 and kind is not 'creditNote'
    )`.execute(db);
  return rows.map((row) => row.id);
}
