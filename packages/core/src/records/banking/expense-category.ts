import { z } from 'zod';

import * as field from '../fields';

export const expenseCategorySchema = z.object({
  name: field.name,
  monthlyBudget: field.paise.nullable().default(null),
  archived: z.boolean().default(false),
});

export type ExpenseCategory = z.infer<typeof expenseCategorySchema>;
