import { z } from 'zod';

import * as field from '../fields';

import type { Posting } from '../posting';

export const WRITE_OFF_REASONS = ['expired', 'damaged', 'lost', 'ownUse', 'gift'] as const;
const ADJUSTMENT_REASONS = ['count', ...WRITE_OFF_REASONS] as const;

export type WriteOffReason = (typeof WRITE_OFF_REASONS)[number];

/** The difference found by a count, or a write-off. */
export const stockAdjustmentSchema = z.object({
  date: field.day,
  reason: z.enum(ADJUSTMENT_REASONS),
  itemId: field.id,
  godownId: field.id,
  batchId: field.id.nullable().default(null),
  qty: field.signedQuantity,
  /** What a surplus is worth, frozen when it was counted. */
  cost: field.paise.default(0),
  note: field.shortText.default(''),
});

export type StockAdjustment = z.infer<typeof stockAdjustmentSchema>;

export function postStockAdjustment({
  itemId,
  godownId,
  batchId,
  qty,
  cost,
}: StockAdjustment): Posting {
  return {
    moves: [{ itemId, godownId, batchId, qty }],
    lots: qty > 0 ? [{ lineKey: 0, itemId, qty, cost }] : [],
  };
}
