import { z } from 'zod';

import { typedExpiry } from '../items';
import { parseQuantity, quantityText, typedQuantity } from '../money';
import { field } from '../records';
import { type MakeOrder, type MaterialNeed, materialsFor, type RecipeStock } from './manufacture';

import type { Day } from '../dates';

const formFields = z.object({
  qty: typedQuantity,
  godownId: field.id,
  date: field.day,
  batchCode: field.shortText,
  expiry: typedExpiry,
});

export type MakeFormValues = z.input<typeof formFields>;

export function makeFormSchema({ output }: RecipeStock): z.ZodType<MakeOrder, MakeFormValues> {
  const { batchTracked } = output.item;
  return formFields
    .refine((form) => !batchTracked || form.batchCode !== '', {
      path: ['batchCode'],
      error: 'items.needsBatch',
    })
    .transform(({ batchCode: code, expiry, ...order }) =>
      batchTracked ? { ...order, batch: { code, expiry } } : order,
    );
}

export function makeFormValues({ recipe, output }: RecipeStock, date: Day): MakeFormValues {
  const godownId = output.godowns[0]?.id ?? '';
  return { qty: quantityText(recipe.output.qty), godownId, date, batchCode: '', expiry: '' };
}

/** The typed quantity with one round of the recipe more or less. It never steps down to nothing. */
export function steppedByRecipe({ recipe }: RecipeStock, typed: string, step: 1 | -1): string {
  const qty = (parseQuantity(typed) ?? 0) + step * recipe.output.qty;
  return qty > 0 ? quantityText(qty) : typed;
}

/** What the form would use up as it stands, while it is still being typed. */
export function materialsForTyped(
  stock: RecipeStock,
  form: Pick<MakeFormValues, 'qty' | 'godownId' | 'date'>,
): MaterialNeed[] {
  return materialsFor(stock, { ...form, qty: typedQuantity.safeParse(form.qty).data ?? 0 });
}
