import { z } from 'zod';

import {
  moneyText,
  quantityText,
  typedMoneyOrBlank,
  typedQuantityOrBlank,
  typedQuantityOrZero,
} from '../money';
import { type Business, field, type Item, itemFields } from '../records';
import { typedExpiry } from './expiry';
import { inBaseUnit, priceUnit } from './units';

import type { ItemEntry } from './save';

export const ZERO_TREATMENTS = itemFields.shape.zeroTreatment.unwrap().options;

const formFields = z.object({
  name: field.name,
  barcode: field.shortText,
  category: field.shortText,
  hsn: field.hsn,
  stocked: z.boolean(),
  unit: field.unit,
  /** Blank for none. */
  altUnit: z.string(),
  altFactor: typedQuantityOrZero,
  pricedPerAltUnit: z.boolean(),
  salePrice: typedMoneyOrBlank,
  taxIncluded: z.boolean(),
  purchasePrice: typedMoneyOrBlank,
  mrp: typedMoneyOrBlank,
  /** Null until it is chosen. */
  gstRate: z.number().nullable().pipe(z.number('common.notAGstRate')).pipe(field.gstRate),
  zeroTreatment: z.enum(ZERO_TREATMENTS),
  apparel: z.boolean(),
  reorderLevel: typedQuantityOrBlank,
  batchTracked: z.boolean(),
  archived: z.boolean(),
  /** In the unit that the prices are quoted for. */
  openingQty: typedQuantityOrZero,
  openingBatch: field.shortText,
  openingExpiry: typedExpiry,
});

type Typed = z.output<typeof formFields>;

function entryOf(typed: Typed): ItemEntry {
  const { altUnit, altFactor, openingQty, openingBatch, openingExpiry, ...details } = typed;
  const item: Item = {
    ...details,
    altUnit: altUnit === '' ? null : { unit: altUnit, factor: altFactor },
    pricedPerAltUnit: altUnit !== '' && details.pricedPerAltUnit,
    reorderLevel: details.stocked ? details.reorderLevel : null,
    batchTracked: details.stocked && details.batchTracked,
  };
  if (!item.stocked || openingQty === 0) return item;

  const qty = inBaseUnit(item, openingQty, priceUnit(item).unit);
  const batch = item.batchTracked ? { code: openingBatch, expiry: openingExpiry } : null;
  return { ...item, opening: { qty, batch } };
}

function namesItsBatch({ stocked, batchTracked, openingQty, openingBatch }: Typed): boolean {
  return !stocked || !batchTracked || openingQty === 0 || openingBatch !== '';
}

export const itemFormSchema = formFields
  .refine((form) => form.altUnit !== form.unit, { path: ['altUnit'], error: 'items.sameUnit' })
  .refine((form) => form.altUnit === '' || form.altFactor > 0, {
    path: ['altFactor'],
    error: 'common.mustBeAboveZero',
  })
  .refine(namesItsBatch, { path: ['openingBatch'], error: 'items.needsBatch' })
  .transform(entryOf);

export type ItemFormValues = z.input<typeof itemFormSchema>;

const BLANK_ITEM: ItemFormValues = {
  name: '',
  barcode: '',
  category: '',
  hsn: '',
  stocked: true,
  unit: 'pcs',
  altUnit: '',
  altFactor: '',
  pricedPerAltUnit: false,
  salePrice: '',
  taxIncluded: false,
  purchasePrice: '',
  mrp: '',
  gstRate: null,
  zeroTreatment: 'exempt',
  apparel: false,
  reorderLevel: '',
  batchTracked: false,
  archived: false,
  openingQty: '',
  openingBatch: '',
  openingExpiry: '',
};

/** A guess would be a wrong tax, even for a composition dealer, whose levy spares exempt goods. */
export function mustChooseGstRate(scheme: Business['scheme']): boolean {
  return scheme !== 'unregistered';
}

export function newItemFormValues(
  business: Pick<Business, 'scheme' | 'shopType'>,
  typed: Partial<ItemFormValues> = {},
): ItemFormValues {
  return {
    ...BLANK_ITEM,
    stocked: business.shopType !== 'services',
    gstRate: mustChooseGstRate(business.scheme) ? null : 0,
    ...typed,
  };
}

function textOrBlank(value: number | null, toText: (value: number) => string): string {
  return value === null ? '' : toText(value);
}

export function itemFormValues(item: Item): ItemFormValues {
  return {
    ...BLANK_ITEM,
    ...item,
    altUnit: item.altUnit?.unit ?? '',
    altFactor: textOrBlank(item.altUnit?.factor ?? null, quantityText),
    salePrice: textOrBlank(item.salePrice, moneyText),
    purchasePrice: textOrBlank(item.purchasePrice, moneyText),
    mrp: textOrBlank(item.mrp, moneyText),
    reorderLevel: textOrBlank(item.reorderLevel, quantityText),
  };
}
