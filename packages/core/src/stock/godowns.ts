import { sql } from 'kysely';
import { z } from 'zod';

import { type Books, inTransaction, listRecords, type Saved, saveRecord } from '../books';
import { getBusiness, updateBusiness } from '../business';
import { Problem } from '../problems';
import { field, type Godown } from '../records';

export interface ListedGodown extends Saved<Godown> {
  /** New bills take goods from it and bring them to it. */
  isDefault: boolean;
  /** How many items have stock in it, above or below zero. */
  items: number;
}

export const godownFormSchema = z.object({ name: field.name });

/** The default first and archived ones last. */
export async function listGodowns(books: Books): Promise<ListedGodown[]> {
  const { defaultGodownId } = await getBusiness(books);
  const counts = await books.db
    .selectFrom('stockLevels')
    .select(['godownId', sql<number>`count(distinct itemId)`.as('items')])
    // Going by item keeps SQLite off the months' rows, which grow with the years.
    .where('itemId', 'in', books.db.selectFrom('items').select('id'))
    .where('qty', '<>', 0)
    .groupBy('godownId')
    .execute();

  const godowns = (await listRecords(books, 'godown')).map((godown) => ({
    ...godown,
    isDefault: godown.id === defaultGodownId,
    items: counts.find((count) => count.godownId === godown.id)?.items ?? 0,
  }));
  return godowns.sort(
    (a, b) => Number(b.isDefault) - Number(a.isDefault) || Number(a.archived) - Number(b.archived),
  );
}

async function getGodown(books: Books, id: string): Promise<ListedGodown> {
  const godown = (await listGodowns(books)).find((godown) => godown.id === id);
  if (!godown) throw new Problem('common.notFound');
  return godown;
}

/** Adds a godown, or renames the one with this id. */
export function saveGodown(books: Books, name: string, id?: string): Promise<string> {
  return inTransaction(books, async (books) => {
    const godowns = await listRecords(books, 'godown');
    const namesake = godowns.find(
      (godown) => godown.id !== id && godown.name.toLowerCase() === name.trim().toLowerCase(),
    );
    if (namesake) throw new Problem('stock.godownNameTaken', { name: namesake.name });

    const before = godowns.find((godown) => godown.id === id);
    return saveRecord(books, 'godown', { ...before, name }, id);
  });
}

export function archiveGodown(books: Books, id: string): Promise<void> {
  return inTransaction(books, async (books) => {
    const { name, isDefault, items } = await getGodown(books, id);
    if (isDefault) throw new Problem('stock.godownIsDefault');
    if (items > 0) throw new Problem('stock.godownHasStock', { name });
    await saveRecord(books, 'godown', { name, archived: true }, id);
  });
}

export function restoreGodown(books: Books, id: string): Promise<void> {
  return inTransaction(books, async (books) => {
    const { name, archived } = await getGodown(books, id);
    if (archived) await saveRecord(books, 'godown', { name, archived: false }, id);
  });
}

export function makeDefaultGodown(books: Books, id: string): Promise<void> {
  return inTransaction(books, async (books) => {
    await restoreGodown(books, id);
    await updateBusiness(books, { defaultGodownId: id });
  });
}
