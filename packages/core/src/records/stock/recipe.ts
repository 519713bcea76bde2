import { z } from 'zod';

import { LIMITS } from '../../problems';
import * as field from '../fields';

export const recipeSchema = z
  .object({
    outputItemId: field.id,
    outputQty: field.positiveQuantity,
    lines: z
      .array(z.object({ itemId: field.id, qty: field.positiveQuantity }))
      .min(1, 'common.noLines')
      .max(LIMITS.documentLines, 'common.tooManyLines'),
  })
  .refine((recipe) => recipe.lines.every((line) => line.itemId !== recipe.outputItemId), {
    path: ['lines'],
    error: 'stock.recipeHoldsItsOutput',
  });

export type Recipe = z.infer<typeof recipeSchema>;
