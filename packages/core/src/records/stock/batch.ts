import { z } from 'zod';

import * as field from '../fields';

export const batchSchema = z.object({
  itemId: field.id,
  code: field.name,
  /** The last day on which it may be sold. */
  expiry: field.day.nullable().default(null),
  /** Quoted for the same unit as the item's prices. */
  mrp: field.paise.nullable().default(null),
});

export type Batch = z.infer<typeof batchSchema>;
