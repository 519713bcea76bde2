import { z } from 'zod';

import * as field from '../fields';

import type { Posting } from '../posting';

export const stockTransferSchema = z
  .object({
    date: field.day,
    itemId: field.id,
    batchId: field.id.nullable().default(null),
    fromGodownId: field.id,
    toGodownId: field.id,
    qty: field.positiveQuantity,
    note: field.shortText.default(''),
  })
  .refine((transfer) => transfer.fromGodownId !== transfer.toGodownId, {
    path: ['toGodownId'],
    error: 'stock.sameGodown',
  });

type StockTransfer = z.infer<typeof stockTransferSchema>;

export function postStockTransfer({
  itemId,
  batchId,
  fromGodownId,
  toGodownId,
  qty,
}: StockTransfer): Posting {
  return {
    moves: [
      { itemId, batchId, godownId: fromGodownId, qty: -qty },
      { itemId, batchId, godownId: toGodownId, qty },
    ],
  };
}
