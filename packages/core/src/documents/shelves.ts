import { type Books, listOf } from '../books';

import type { BillLine } from './bill';
import type { Quantity } from '../money';

/** Base units by `shelfOf`. */
export type Shelves = Map<string, Quantity>;

interface Shelf {
  itemId: string | null;
  godownId: string | null;
  batchId: string;
}

function shelfKey({ itemId, godownId, batchId }: Shelf): string {
  return `${itemId} ${godownId} ${batchId}`;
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
  { db }: Books,
  billId: string,
  itemIds: string[],
): Promise<Shelves> {
  const columns = ['itemId', 'godownId', 'batchId', 'qty'] as const;
  const levels = await db
    .selectFrom('stockLevels')
    .select(columns)
    .where('itemId', 'in', listOf(itemIds))
    .execute();
  const ownMoves = await db
    .selectFrom('stockMoves')
    .select(columns)
    .where('source', '=', db.selectFrom('documents').select('source').where('id', '=', billId))
    .execute();

  const shelves = new Map(levels.map((level) => [shelfKey(level), level.qty]));
  for (const move of ownMoves) takeFrom(shelves, shelfKey(move), move.qty);
  return shelves;
}
