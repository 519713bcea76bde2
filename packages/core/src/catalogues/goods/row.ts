import { ONE_UNIT } from '../../money';

import type { Item } from '../../records';

type Traits = Partial<Item>;

/** An id names its text and gives the item its own id, so it never changes once released. */
export type Row<Id extends string = string> = readonly [
  id: Id,
  unit: string,
  hsn: string,
  gstPercent: number,
  traits?: Traits,
];

export type Groups = Record<string, readonly Row[]>;

export const SERVICE: Traits = { stocked: false };
export const BY_PRICE: Traits = { apparel: true };
export const BATCHES: Traits = { batchTracked: true };
export const DOZENS: Traits = { altUnit: { unit: 'dozen', factor: 12 * ONE_UNIT } };
export const STRIPS: Traits = {
  ...BATCHES,
  altUnit: { unit: 'strip', factor: 10 * ONE_UNIT },
  pricedPerAltUnit: true,
};
