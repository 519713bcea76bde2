import { z } from 'zod';

import { TREATMENTS } from '../../gst';
import { latinDigits } from '../../text';
import * as field from '../fields';

/** Phones read one UPC-A code as 12 or 13 digits, so codes are compared in their longer form. */
export function barcodeKey(barcode: string): string {
  const code = latinDigits(barcode).trim();
  return /^\d{12}$/.test(code) ? `0${code}` : code;
}

export const itemFields = z.object({
  name: field.name,
  barcode: field.shortText.overwrite(latinDigits).default(''),
  category: field.shortText.default(''),
  hsn: field.hsn.default(''),
  /** False for services and charges, which have no stock. */
  stocked: z.boolean().default(true),
  /** The unit that stock is counted in: the smallest piece of counted goods. */
  unit: field.unit,
  /** A second unit, holding `factor` of the first: a strip of 15 tablets has 15000. */
  altUnit: z.object({ unit: field.unit, factor: field.positiveQuantity }).nullable().default(null),
  /** Whether the three prices are quoted for the alternate unit. */
  pricedPerAltUnit: z.boolean().default(false),
  /** Null until someone names a price. */
  salePrice: field.paise.nullable().default(null),
  /** Whether the sale price includes tax. The purchase price never does. */
  taxIncluded: z.boolean().default(false),
  purchasePrice: field.paise.nullable().default(null),
  mrp: field.paise.nullable().default(null),
  gstRate: field.gstRate,
  /** Which kind of zero a zero rate is. */
  zeroTreatment: z.enum(TREATMENTS).exclude(['taxable']).default('exempt'),
  /** Clothes and shoes, whose rate follows their price. */
  apparel: z.boolean().default(false),
  /** Null when the owner wants no low-stock alert. */
  reorderLevel: field.quantity.nullable().default(null),
  batchTracked: z.boolean().default(false),
  archived: z.boolean().default(false),
});

export const itemSchema = itemFields.refine(
  (item) => item.altUnit !== null || !item.pricedPerAltUnit,
  {
    path: ['altUnit'],
    error: 'common.required',
  },
);

export type Item = z.infer<typeof itemSchema>;
