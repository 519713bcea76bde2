import { Problem } from '../problems';

import type { Books, Saved } from '../books';
import type { Item } from '../records';

export async function hasMoved(books: Books, itemId: string): Promise<boolean> {
  const move = await books.db
    .selectFrom('stockMoves')
    .select('source')
    .where('itemId', '=', itemId)
    .limit(1)
    .executeTakeFirst();
  return move !== undefined;
}

type Counting = Pick<Item, 'unit' | 'stocked' | 'batchTracked'>;

/** Why an item cannot be changed so, if that would misstate its stock or put it out of reach. */
export async function itemChangeProblem(
  books: Books,
  before: Saved<Item>,
  after: Counting,
): Promise<Problem | null> {
  // Even with nothing on hand, old bills can be returned or cancelled in the old unit.
  if (after.unit !== before.unit && (await hasMoved(books, before.id))) {
    return new Problem('items.unitInUse', { field: 'unit', unit: before.unit });
  }
  if (after.stocked === before.stocked && after.batchTracked === before.batchTracked) return null;

  const shelves = await books.db
    .selectFrom('stockLevels')
    .select('batchId')
    .where('itemId', '=', before.id)
    .where('qty', '<>', 0)
    .execute();
  if (!after.stocked && shelves.length > 0) return new Problem('items.serviceHasStock');

  const stranded = shelves.some((shelf) => (shelf.batchId !== '') !== after.batchTracked);
  return stranded ? new Problem('items.batchesHaveStock') : null;
}
