import { z } from 'zod';

import { DOCUMENT_KINDS, DOCUMENT_RULES } from './kinds';
import { documentNumberSchema } from './number';
import { SCHEMES, TAX_SPLITS, TREATMENTS } from '../../gst';
import { ONE_RUPEE, ONE_UNIT, type Paise, type Quantity, shareOf, sumOf } from '../../money';
import { LIMITS } from '../../problems';
import * as field from '../fields';

// A document freezes all that it prints or posts, so later changes to an item, a party or the
// business never alter it. What most bills lack is optional, which keeps large books small.

const traderSchema = z.object({
  name: field.name,
  address: field.longText,
  phone: field.phone,
  gstin: field.gstin,
  stateCode: field.stateCode,
  scheme: z.enum(SCHEMES),
});

export const documentLineSchema = z.object({
  /** Stays with the line through edits, so that a return can name it. */
  key: z.int().min(0),
  /** Null for something that is not in the item list. */
  itemId: field.id.nullable(),
  name: field.name,
  note: field.shortText.optional(),
  hsn: field.hsn,
  qty: field.positiveQuantity,
  unit: field.unit,
  /** Base units in one `unit`, when that is the item's alternate unit. */
  unitFactor: field.positiveQuantity.optional(),
  rate: field.paise,
  /** The unit that the rate and MRP are quoted for, and the base units in it, when not `unit`. */
  ratePer: z.object({ unit: field.unit, factor: field.positiveQuantity }).optional(),
  mrp: field.paise.optional(),
  discount: field.percent,
  gstRate: field.gstRate,
  treatment: z.enum(TREATMENTS),
  taxIncluded: z.boolean(),
  apparel: z.boolean().optional(),
  /** Null when the line is not stocked. */
  godownId: field.id.nullable(),
  batch: z.object({ id: field.id, code: field.name, expiry: field.day.nullable() }).optional(),
  /** On a return, the key of the line that is coming back. */
  originalKey: z.int().min(0).optional(),
  taxable: field.paise,
  cgst: field.paise,
  sgst: field.paise,
  igst: field.paise,
});

/** Money that changed hands with the document, net of change. On a return it is the refund. */
const moneyPartSchema = z.object({
  accountId: field.id,
  mode: field.paymentMode,
  amount: field.positivePaise,
});

export const documentFields = z.object({
  kind: z.enum(DOCUMENT_KINDS),
  state: z.enum(['draft', 'issued', 'cancelled']),
  number: documentNumberSchema.nullable(),
  date: field.day,
  dueDate: field.day.optional(),
  /** The phone number of whoever made it, which later edits leave alone. */
  madeBy: field.shortText,
  shop: traderSchema,
  party: traderSchema.extend({ id: field.id }).nullable(),
  placeOfSupply: field.stateCode,
  tax: z.enum(TAX_SPLITS),
  /** On a purchase: its tax is input credit, not cost. */
  claimsCredit: z.boolean().optional(),
  lines: z
    .array(documentLineSchema)
    .min(1, 'common.noLines')
    .max(LIMITS.documentLines, 'common.tooManyLines'),
  billDiscount: field.paise,
  taxableTotal: field.paise,
  cgst: field.paise,
  sgst: field.paise,
  igst: field.paise,
  roundOff: field.signedPaise,
  grandTotal: field.paise,
  money: z.array(moneyPartSchema).max(20),
  /** The cash handed over, before change. It is printed and never posted. */
  tendered: field.paise.optional(),
  /** The estimate, order or challan that this was converted from. */
  sourceId: field.id.optional(),
  /** The schedule that drafted it. */
  scheduleId: field.id.optional(),
  /** The bill that a return is against. Its id is null when that bill is not in the books. */
  original: z
    .object({ id: field.id.nullable(), number: field.shortText, date: field.day })
    .optional(),
  supplierBill: z.object({ number: field.shortText, date: field.day }).optional(),
  deliveryAddress: field.longText.optional(),
  vehicleNumber: field.shortText.optional(),
  ewayBillNumber: field.shortText.optional(),
  notes: field.longText.optional(),
  terms: field.longText.optional(),
});

export type Trader = z.infer<typeof traderSchema>;
export type DocumentLine = z.infer<typeof documentLineSchema>;
export type MoneyPart = z.infer<typeof moneyPartSchema>;
export type Document = z.infer<typeof documentFields>;

export function taxOf(figures: { cgst: Paise; sgst: Paise; igst: Paise }): Paise {
  return figures.cgst + figures.sgst + figures.igst;
}

export function moneyWith(document: { money: readonly MoneyPart[] }): Paise {
  return sumOf(document.money, (part) => part.amount);
}

/** A line's quantity in the unit that its item is stocked in. */
export function baseQuantity(line: { qty: Quantity; unitFactor?: Quantity }): Quantity {
  return line.unitFactor ? shareOf(line.qty, line.unitFactor, ONE_UNIT) : line.qty;
}

function addsUp(document: Document): boolean {
  const { lines } = document;
  // A return's round-off also makes up for the rounding of however many came before it.
  const followsItsBill = DOCUMENT_RULES[document.kind].isReturn && !!document.original?.id;
  return (
    document.taxableTotal === sumOf(lines, (line) => line.taxable) &&
    document.cgst === sumOf(lines, (line) => line.cgst) &&
    document.sgst === sumOf(lines, (line) => line.sgst) &&
    document.igst === sumOf(lines, (line) => line.igst) &&
    document.grandTotal === document.taxableTotal + taxOf(document) + document.roundOff &&
    (followsItsBill || Math.abs(document.roundOff) < 2 * ONE_RUPEE)
  );
}

function taxFollowsSplit({ tax, cgst, sgst, igst }: Document): boolean {
  return (
    cgst === sgst && (tax === 'intraState' || cgst === 0) && (tax === 'interState' || igst === 0)
  );
}

function hasDistinctLineKeys({ lines }: Document): boolean {
  return new Set(lines.map((line) => line.key)).size === lines.length;
}

function quantitiesFit({ lines }: Document): boolean {
  return lines.every((line) => baseQuantity(line) <= LIMITS.quantity);
}

function isNumberedOnceIssued({ state, number }: Document): boolean {
  return (state === 'draft') === (number === null);
}

function leavesNoStrangerOwing(document: Document): boolean {
  const posts = document.state === 'issued' && DOCUMENT_RULES[document.kind].posts;
  return !posts || document.party !== null || moneyWith(document) === document.grandTotal;
}

export const documentSchema = documentFields
  .refine(addsUp, { path: ['grandTotal'], error: 'common.doesNotAddUp' })
  .refine(taxFollowsSplit, { path: ['tax'], error: 'common.doesNotAddUp' })
  .refine(hasDistinctLineKeys, { path: ['lines'] })
  .refine(quantitiesFit, { path: ['lines'], error: 'common.tooLarge' })
  .refine(isNumberedOnceIssued, { path: ['number'] })
  .refine(leavesNoStrangerOwing, { path: ['party'], error: 'common.creditNeedsParty' });
