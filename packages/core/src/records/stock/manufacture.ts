import { z } from 'zod';

import { LIMITS } from '../../problems';
import * as field from '../fields';

import type { Posting } from '../posting';

const goods = z.object({
  itemId: field.id,
  godownId: field.id,
  batchId: field.id.nullable().default(null),
  qty: field.positiveQuantity,
});

export const manufactureSchema = z.object({
  date: field.day,
  output: goods,
  materials: z
    .array(goods)
    .min(1, 'common.noLines')
    .max(LIMITS.documentLines, 'common.tooManyLines'),
  /** What the materials cost, frozen when they were used. */
  cost: field.paise,
});

export type Manufacture = z.infer<typeof manufactureSchema>;

export function postManufacture({ output, materials, cost }: Manufacture): Posting {
  return {
    moves: [output, ...materials.map((material) => ({ ...material, qty: -material.qty }))],
    lots: [{ lineKey: 0, itemId: output.itemId, qty: output.qty, cost }],
  };
}
