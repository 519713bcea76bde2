import { z } from 'zod';

import { type Scheme, SCHEMES, stateOfGstin } from '../../gst';
import { DOCUMENT_KINDS } from '../documents/kinds';
import { seriesSchema } from '../documents/number';
import * as field from '../fields';

export const SHOP_TYPES = [
  'kirana',
  'grocery',
  'pharmacy',
  'clothing',
  'footwear',
  'electronics',
  'mobile',
  'hardware',
  'wholesaler',
  'distributor',
  'bakery',
  'cafe',
  'services',
  'other',
] as const;

export type ShopType = (typeof SHOP_TYPES)[number];

export const mediaKeySchema = z.string().regex(/^[\w-]{1,80}\.(png|jpg)$/);

export const businessFields = z.object({
  name: field.name,
  gstin: field.gstin.default(''),
  scheme: z.enum(SCHEMES),
  /** Those it has billed under and left, whose last returns are still to be made from these books. */
  formerSchemes: z.array(z.enum(SCHEMES)).max(SCHEMES.length).optional(),
  stateCode: field.stateCode,
  address: field.longText.default(''),
  phone: field.phone.default(''),
  shopType: z.enum(SHOP_TYPES, 'common.chooseShopType'),
  logoKey: mediaKeySchema.nullable().default(null),
  signatureKey: mediaKeySchema.nullable().default(null),
  upiId: field.upiId.default(''),
  bankDetails: field.longText.default(''),
  terms: field.longText.default(''),
  /** Kinds left out are numbered from 1 under their default prefix. */
  series: z.partialRecord(z.enum(DOCUMENT_KINDS), seriesSchema).default({}),
  defaultGodownId: field.id,
});

/** Its record has the business's own id. */
export const businessSchema = businessFields
  .refine((business) => (business.gstin === '') === (business.scheme === 'unregistered'), {
    path: ['gstin'],
    error: 'common.schemeNeedsGstin',
  })
  .refine(
    (business) => business.gstin === '' || stateOfGstin(business.gstin) === business.stateCode,
    {
      path: ['stateCode'],
      error: 'common.stateDiffersFromGstin',
    },
  );

export type Business = z.infer<typeof businessSchema>;

/** Today's scheme and the former ones. */
export function schemesOf({ scheme, formerSchemes = [] }: Business): Scheme[] {
  return SCHEMES.filter((each) => each === scheme || formerSchemes.includes(each));
}
