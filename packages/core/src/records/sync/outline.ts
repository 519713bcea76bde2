import { z } from 'zod';

import { DOCUMENT_KINDS } from '../documents';
import * as field from '../fields';

import type { Posting } from '../posting';

/**
 * What a biller holds in place of a record they may not see, under that record's id: enough to
 * count stock, propose the next number and know that an estimate is converted, and no amount.
 */
export const outlineSchema = z.object({
  date: field.day,
  moves: z.array(
    z.object({
      itemId: field.id,
      godownId: field.id,
      batchId: field.id.nullable(),
      qty: z.number(),
    }),
  ),
  number: z.object({ kind: z.enum(DOCUMENT_KINDS), sequence: z.int() }).optional(),
  sourceId: field.id.optional(),
});

export type Outline = z.infer<typeof outlineSchema>;

export function postOutline({ moves }: Outline): Posting {
  return { moves };
}
