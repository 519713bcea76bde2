import { type Books, findRecords, inTransaction, savedFromRow, saveRecord } from '../books';
import { allotBatches, isExpiredOn } from '../documents';
import { ensureBatch, type NamedBatch } from '../items';
import { type Quantity, shareOf, sumOf } from '../money';
import { Problem } from '../problems';
import { type Manufacture } from '../records';
import { costOn } from './cost';
import { type FullRecipe, getRecipe, guardAllStocked, type RecipePart } from './recipes';
import { getItemStock, type ItemStock, qtyAt } from './shelves';

import type { Day } from '../dates';

/** A recipe with the stock of what it makes and of what goes into it. */
export interface RecipeStock {
  recipe: FullRecipe;
  output: ItemStock;
  materials: (RecipePart & { stock: ItemStock })[];
}

export interface MakeOrder {
  /** Of the finished goods. */
  qty: Quantity;
  godownId: string;
  date: Day;
  /** For finished goods that are kept in batches. */
  batch?: NamedBatch;
}

export interface MaterialNeed extends RecipePart {
  /** In that godown, leaving out what has expired. */
  available: Quantity;
  short: Quantity;
  /** Empty when it is kept in batches and has no unexpired one. */
  from: { batchId: string | null; qty: Quantity }[];
}

export async function getRecipeStock(books: Books, recipeId: string): Promise<RecipeStock> {
  const recipe = await getRecipe(books, recipeId);
  const materials: RecipeStock['materials'] = [];
  for (const part of recipe.materials) {
    materials.push({ ...part, stock: await getItemStock(books, part.item.id) });
  }
  return { recipe, materials, output: await getItemStock(books, recipe.output.item.id) };
}

function sourcesOf(
  { item, shelves, batches }: ItemStock,
  qty: Quantity,
  { godownId, date }: MakeOrder,
): Pick<MaterialNeed, 'available' | 'from'> {
  if (!item.batchTracked) {
    return { available: qtyAt(shelves, { godownId }), from: [{ batchId: null, qty }] };
  }
  const fresh = batches
    .filter((batch) => !isExpiredOn(date, batch))
    .map((batch) => ({ ...batch, qty: qtyAt(shelves, { godownId, batchId: batch.id }) }));
  return {
    available: sumOf(fresh, (batch) => Math.max(batch.qty, 0)),
    from: allotBatches(fresh, qty, date).map((batch) => ({ batchId: batch.id, qty: batch.qty })),
  };
}

/** What making that much would use up, and what is lacking. */
export function materialsFor({ recipe, materials }: RecipeStock, order: MakeOrder): MaterialNeed[] {
  return materials.map(({ item, stock, qty: perRecipe }) => {
    const qty = shareOf(perRecipe, order.qty, recipe.output.qty);
    const sources = sourcesOf(stock, qty, order);
    return { item, qty, ...sources, short: Math.max(qty - Math.max(sources.available, 0), 0) };
  });
}

/** Uses up the materials and brings in the goods, as one record. A shortage goes below zero. */
export function manufacture(books: Books, recipeId: string, order: MakeOrder): Promise<string> {
  return inTransaction(books, async (books) => {
    const { qty, godownId, date, batch } = order;
    const stock = await getRecipeStock(books, recipeId);
    const made = stock.output.item;
    guardAllStocked(stock.recipe);
    if (made.batchTracked && !batch) throw new Problem('items.needsBatch');

    const needs = materialsFor(stock, order).filter((need) => need.qty > 0);
    let cost = 0;
    for (const need of needs) {
      if (need.from.length === 0) throw new Problem('stock.noFreshBatch', { name: need.item.name });
      cost += await costOn(books, need.item, need.qty, date);
    }

    const batchId = batch ? await ensureBatch(books, made.id, batch) : null;
    return saveRecord(books, 'manufacture', {
      date,
      cost,
      output: { itemId: made.id, godownId, batchId, qty },
      materials: needs.flatMap(({ item, from }) =>
        from.map((source) => ({ ...source, itemId: item.id, godownId })),
      ),
    });
  });
}

const RECENT_RUNS = 10;

export type MadeRun = RecipePart & { id: string; date: Day };

export async function listRecentlyMade(books: Books): Promise<MadeRun[]> {
  const rows = await books.db
    .selectFrom('records')
    .select(['id', 'data'])
    .where('table', '=', 'manufacture')
    .where('deleted', '=', 0)
    .orderBy('date', 'desc')
    .orderBy('key', 'desc')
    .limit(RECENT_RUNS)
    .execute();
  const runs = rows.map((row) => savedFromRow<Manufacture>(row));
  const itemIds = runs.map((run) => run.output.itemId);
  const items = await findRecords(books, 'item', itemIds);

  return runs.flatMap(({ id, date, output }) => {
    const item = items.get(output.itemId);
    return item ? { id, date, item, qty: output.qty } : [];
  });
}
