import { z } from 'zod';

import { type Quantity, quantityText, typedQuantity } from '../money';
import { type Item, type Recipe, recipeSchema } from '../records';

import type { Saved } from '../books';
import type { FullRecipe } from './recipes';

const partField = z.object({
  itemId: z.string().min(1, 'common.required'),
  name: z.string(),
  unit: z.string(),
  qty: typedQuantity,
});

export const recipeFormSchema = z
  .object({ output: partField, lines: z.array(partField) })
  .transform(({ output, lines }): Recipe => ({
    outputItemId: output.itemId,
    outputQty: output.qty,
    lines,
  }))
  .pipe(recipeSchema);

export type RecipeFormValues = z.input<typeof recipeFormSchema>;

export function recipePartValues(item: Saved<Item>, qty?: Quantity): z.input<typeof partField> {
  return { itemId: item.id, name: item.name, unit: item.unit, qty: qty ? quantityText(qty) : '' };
}

export function recipeFormValues(recipe: FullRecipe | null): RecipeFormValues {
  if (!recipe) return { output: { itemId: '', name: '', unit: '', qty: '' }, lines: [] };
  return {
    output: recipePartValues(recipe.output.item, recipe.output.qty),
    lines: recipe.materials.map(({ item, qty }) => recipePartValues(item, qty)),
  };
}
