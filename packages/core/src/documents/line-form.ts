import { z } from 'zod';

import { batchId, expiryText, typedExpiry } from '../items';
import {
  moneyText,
  parseMoney,
  percentText,
  type Quantity,
  quantityText,
  typedMoneyOrBlank,
  typedMoneyOrZero,
  typedPercentOrZero,
  typedQuantity,
} from '../money';
import { baseQuantity, field } from '../records';

import type { NewLine } from './lines';

const lineFields = z.object({
  name: field.name,
  qty: typedQuantity,
  rate: typedMoneyOrZero,
  discount: typedPercentOrZero,
  gstRate: field.gstRate,
  taxIncluded: z.boolean(),
  hsn: field.hsn,
  note: field.shortText,
  godownId: field.id.nullable(),
  batchCode: field.shortText,
  expiry: typedExpiry,
  mrp: typedMoneyOrBlank,
});

export type LineFormValues = z.input<typeof lineFields>;
type LineEntry = z.output<typeof lineFields>;

export function lineFormValues(line: NewLine): LineFormValues {
  return {
    name: line.name,
    qty: quantityText(line.qty),
    rate: line.rate === 0 ? '' : moneyText(line.rate),
    discount: line.discount === 0 ? '' : percentText(line.discount),
    gstRate: line.gstRate,
    taxIncluded: line.taxIncluded,
    hsn: line.hsn,
    note: line.note ?? '',
    godownId: line.godownId,
    batchCode: line.batch?.code ?? '',
    expiry: expiryText(line.batch?.expiry ?? null),
    mrp: line.mrp === undefined ? '' : moneyText(line.mrp),
  };
}

function withGstRate(line: NewLine, gstRate: NewLine['gstRate']): NewLine {
  if (gstRate === line.gstRate) return line;
  return { ...line, gstRate, treatment: gstRate === 0 ? 'exempt' : 'taxable' };
}

function enteredLine(line: NewLine, { batchCode, expiry, ...entry }: LineEntry): NewLine {
  const id = line.itemId && batchCode ? batchId(line.itemId, batchCode) : null;
  const kept = batchCode === (line.batch?.code ?? '') ? line : null;
  return {
    ...withGstRate(line, entry.gstRate),
    ...entry,
    note: entry.note || undefined,
    mrp: entry.mrp ?? undefined,
    batch: id ? { id: kept?.batch?.id ?? id, code: batchCode, expiry } : undefined,
    autoBatch: kept?.autoBatch,
  };
}

export interface LineRules {
  needsBatch?: boolean;
  /** On a return: the base units that can still come back. */
  atMost?: Quantity;
}

export function lineFormSchema(
  line: NewLine,
  { needsBatch = false, atMost = Infinity }: LineRules = {},
): z.ZodType<NewLine, LineFormValues> {
  return lineFields
    .refine(({ batchCode }) => batchCode !== '' || !needsBatch, {
      path: ['batchCode'],
      error: 'common.required',
    })
    .transform((entry) => enteredLine(line, entry))
    .refine((entered) => baseQuantity(entered) > 0, {
      path: ['qty'],
      error: 'common.mustBeAboveZero',
    })
    .refine((entered) => baseQuantity(entered) <= atMost, {
      path: ['qty'],
      error: 'documents.tooManyBack',
    });
}

/** The line at the prices typed so far, ready for a change of unit or batch to work on. */
export function withTypedPrices(line: NewLine, { rate, mrp }: LineFormValues): NewLine {
  return { ...line, rate: parseMoney(rate) ?? 0, mrp: parseMoney(mrp) ?? undefined };
}
