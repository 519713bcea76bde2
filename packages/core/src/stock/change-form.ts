import { z } from 'zod';

import { expiryText, inBaseUnit, priceUnit, typedExpiry } from '../items';
import { typedMoneyOrBlank, typedQuantity, typedQuantityOrBlank } from '../money';
import { field, WRITE_OFF_REASONS } from '../records';

import type { Day } from '../dates';
import type { Labels } from '../text';
import type { StockChange } from './changes';
import type { ItemStock } from './shelves';

type Kind = StockChange['kind'];

/** Chosen in place of a batch's id, to name a new one. */
export const NEW_BATCH = 'new';

const formFields = z.object({
  date: field.day,
  godownId: field.id,
  toGodownId: z.string(),
  batchId: z.string().nullable(),
  batchCode: field.shortText,
  expiry: typedExpiry,
  qty: typedQuantity,
  unit: field.unit,
  reason: z.enum(WRITE_OFF_REASONS),
  cost: typedMoneyOrBlank,
  note: field.shortText,
});

/** A count may find nothing at all. */
const countFields = formFields.extend({
  qty: typedQuantityOrBlank.pipe(z.number('common.required')),
});

export type StockChangeValues = z.input<typeof formFields>;

function changeOf(kind: Kind, { item }: ItemStock, form: z.output<typeof formFields>): StockChange {
  const { batchCode: code, expiry, unit, ...details } = form;
  const newBatch = form.batchId === NEW_BATCH ? { code, expiry } : undefined;
  return { ...details, kind, itemId: item.id, newBatch, qty: inBaseUnit(item, form.qty, unit) };
}

export function stockChangeSchema(
  kind: Kind,
  stock: ItemStock,
): z.ZodType<StockChange, StockChangeValues> {
  return (kind === 'count' ? countFields : formFields)
    .refine((form) => form.batchId !== NEW_BATCH || form.batchCode !== '', {
      path: ['batchCode'],
      error: 'items.needsBatch',
    })
    .refine((form) => kind !== 'transfer' || !['', form.godownId].includes(form.toGodownId), {
      path: ['toGodownId'],
      error: 'stock.sameGodown',
    })
    .transform((form) => changeOf(kind, stock, form));
}

/** Starts on the likeliest shelf: the batch that expires first, in a godown that holds it. */
export function stockChangeValues(kind: Kind, stock: ItemStock, date: Day): StockChangeValues {
  const { item, godowns, shelves } = stock;
  const batch = kind === 'opening' ? undefined : stock.batches.find(({ qty }) => qty !== 0);
  const batchId = batch?.id ?? (item.batchTracked ? NEW_BATCH : null);
  const holding = godowns.find(({ id }) =>
    shelves.some((shelf) => shelf.godownId === id && shelf.batchId === batchId),
  );
  const godownId = (holding ?? godowns[0])?.id ?? '';

  return {
    date,
    godownId,
    toGodownId: godowns.find(({ id, archived }) => id !== godownId && !archived)?.id ?? '',
    batchId,
    batchCode: '',
    expiry: '',
    qty: '',
    unit: priceUnit(item).unit,
    reason: batch?.expired ? 'expired' : 'damaged',
    cost: '',
    note: '',
  };
}

/** The batches that a change can be made to. Null is the stock that is in none. */
export function batchOptions(
  { item, batches, shelves }: ItemStock,
  t: Labels<`stock.${'expires' | 'noBatch' | 'newBatch'}`>,
): { value: string | null; label: string; hint?: string }[] {
  const holdsStock = (id: string | null): boolean => shelves.some((shelf) => shelf.batchId === id);
  const inStock = batches
    .filter((batch) => holdsStock(batch.id))
    .map(({ id, code, expiry }) => ({
      value: id,
      label: code,
      hint: expiry ? t('stock.expires', { expiry: expiryText(expiry) }) : undefined,
    }));

  const noBatch = { value: null, label: t('stock.noBatch') };
  if (!item.batchTracked) return [...inStock, noBatch];
  const newBatch = { value: NEW_BATCH, label: t('stock.newBatch') };
  return holdsStock(null) ? [...inStock, noBatch, newBatch] : [...inStock, newBatch];
}
