import { z } from 'zod';

import * as field from '../fields';
import { credit, debit, type Posting } from '../posting';

export const openingStockSchema = z.object({
  date: field.day,
  itemId: field.id,
  godownId: field.id,
  batchId: field.id.nullable().default(null),
  qty: field.quantity,
  /** Of the whole quantity. */
  cost: field.paise,
});

export type OpeningStock = z.infer<typeof openingStockSchema>;

export function postOpeningStock({ itemId, godownId, batchId, qty, cost }: OpeningStock): Posting {
  if (qty === 0) return {};
  return {
    entries: [debit('openingStock', cost), credit('capital', cost)],
    moves: [{ itemId, godownId, batchId, qty }],
    lots: [{ lineKey: 0, itemId, qty, cost }],
  };
}
