import {
  type Books,
  findRecords,
  getRecord,
  inTransaction,
  listRecords,
  type Saved,
  saveRecord,
} from '../books';
import { Problem } from '../problems';

import type { Quantity } from '../money';
import type { Item, Recipe } from '../records';

export interface RecipePart {
  item: Saved<Item>;
  /** In the item's base unit. */
  qty: Quantity;
}

/** A recipe with its items looked up. */
export interface FullRecipe {
  id: string;
  output: RecipePart;
  materials: RecipePart[];
}

/** A recipe whose items have not all arrived on this device is left out until they do. */
async function withItems(books: Books, recipes: Saved<Recipe>[]): Promise<FullRecipe[]> {
  const itemIds = recipes.flatMap(({ outputItemId, lines }) => [
    outputItemId,
    ...lines.map((line) => line.itemId),
  ]);
  const items = await findRecords(books, 'item', itemIds);

  return recipes.flatMap(({ id, outputItemId, outputQty, lines }) => {
    const made = items.get(outputItemId);
    const materials = lines.flatMap(({ itemId, qty }) => {
      const item = items.get(itemId);
      return item ? { item, qty } : [];
    });
    if (!made || materials.length < lines.length) return [];
    return { id, output: { item: made, qty: outputQty }, materials };
  });
}

export async function listRecipes(books: Books): Promise<FullRecipe[]> {
  return withItems(books, await listRecords(books, 'recipe'));
}

export async function getRecipe(books: Books, id: string): Promise<FullRecipe> {
  const [recipe] = await withItems(books, [await getRecord(books, 'recipe', id)]);
  if (!recipe) throw new Problem('common.notFound');
  return recipe;
}

export function guardAllStocked({ output, materials }: FullRecipe): void {
  const service = [output, ...materials].find(({ item }) => !item.stocked);
  if (service) throw new Problem('stock.notStocked', { name: service.item.name });
}

export function saveRecipe(books: Books, recipe: Recipe, id?: string): Promise<string> {
  return inTransaction(books, async (books) => {
    const savedId = await saveRecord(books, 'recipe', recipe, id);
    guardAllStocked(await getRecipe(books, savedId));
    return savedId;
  });
}
