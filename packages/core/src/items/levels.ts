import { sql, type SqlBool } from 'kysely';

import type { Books } from '../books';
import type { Quantity } from '../money';
import type { Item } from '../records';

export type StockLevel = 'enough' | 'low' | 'out';

/** Null for a service, which has no stock. */
export function stockLevelOf(item: Item, qty: Quantity): StockLevel | null {
  if (!item.stocked) return null;
  if (qty <= 0) return 'out';
  return item.reorderLevel !== null && qty <= item.reorderLevel ? 'low' : 'enough';
}

// Parts of queries on `items`.

export const ON_HAND = sql<Quantity>`(
  select coalesce(sum(qty), 0) from stockLevels where stockLevels.itemId = items.id
)`;

export const NEEDS_REORDER = sql<SqlBool>`(
  items.stocked and not items.archived
  and items.reorderLevel is not null and ${ON_HAND} <= items.reorderLevel
)`;

/** How many items are at or under their reorder level, over all godowns. */
export async function countLowStock(books: Books): Promise<number> {
  const { count } = await books.db
    .selectFrom('items')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where(NEEDS_REORDER)
    .executeTakeFirstOrThrow();
  return count;
}
