import { type UnitKey, unitLabel } from '../gst';
import {
  formatPercent,
  formatQuantity,
  formatRupees,
  ONE_UNIT,
  type Paise,
  type Quantity,
} from '../money';
import { priceUnit } from './units';

import type { ProblemDetails } from '../problems';
import type { Item } from '../records';
import type { Labels } from '../text';
import type { ItemFilter } from './list';

type Field =
  | 'salePrice'
  | 'mrp'
  | 'purchasePrice'
  | 'reorderLevel'
  | 'altUnit'
  | 'gstRate'
  | 'hsn'
  | 'barcode';
type FactKey = `items.fields.${Field}` | 'stock.value';

export const ITEM_FILTER_LABELS = {
  all: 'common.all',
  low: 'items.filters.low',
  out: 'items.filters.out',
  expiring: 'items.filters.expiring',
  archived: 'common.archived',
} as const satisfies Record<ItemFilter, string>;

/** `34 tablets`: how every screen and message says a quantity with its unit. */
export function stockLabel(t: Labels<UnitKey>, item: Pick<Item, 'unit'>, qty: Quantity): string {
  return `${formatQuantity(qty)} ${unitLabel(t, item.unit, qty)}`;
}

/** Stock as it stands on the shelf, `2 strips + 4 tablets`. Null when it fills no whole pack. */
export function packsText(
  t: Labels<UnitKey>,
  item: Pick<Item, 'unit' | 'altUnit'>,
  qty: Quantity,
): string | null {
  const pack = item.altUnit;
  if (!pack || pack.factor <= ONE_UNIT || qty < pack.factor) return null;

  const packs = stockLabel(t, pack, Math.floor(qty / pack.factor) * ONE_UNIT);
  const loose = qty % pack.factor;
  return loose === 0 ? packs : `${packs} + ${stockLabel(t, item, loose)}`;
}

/** A warning or refusal gives a `unit`, and any `qty` of it, as stored. This puts them in words. */
export function withUnitWords(t: Labels<UnitKey>, details: ProblemDetails): ProblemDetails {
  const { qty, unit } = details;
  if (typeof unit !== 'string') return details;
  if (typeof qty === 'number') return { ...details, qty: stockLabel(t, { unit }, qty) };
  return { ...details, unit: unitLabel(t, unit) };
}

/** Keeps a pack size such as "5 kg" on one line. */
export function withSizeUnbroken(name: string): string {
  return name.replace(/(\d) (?=[a-z]{1,2}\b)/gi, '$1\u00a0');
}

/** `₹33.70 / strip` */
export function priceText(
  item: Item,
  price: Paise | null,
  t: Labels<UnitKey | 'items.noPrice'>,
): string {
  if (price === null) return t('items.noPrice');
  return `${formatRupees(price)} / ${unitLabel(t, priceUnit(item).unit)}`;
}

/** What is known of an item. A biller's books hold no cost, so those rows drop out. */
export function itemFacts(
  { item, value }: { item: Item; value: Paise | null },
  chargesGst: boolean,
  t: Labels<FactKey | UnitKey | `items.${'noPrice' | 'plusGst' | 'byPrice'}`>,
): { label: string; value: string }[] {
  const { purchasePrice, mrp, altUnit, reorderLevel, gstRate } = item;
  const taxOnTop = chargesGst && gstRate > 0 && item.salePrice !== null && !item.taxIncluded;
  const price = priceText(item, item.salePrice, t);

  const rows: [FactKey, string | false | null][] = [
    ['items.fields.salePrice', taxOnTop ? t('items.plusGst', { price }) : price],
    ['items.fields.mrp', mrp !== null && priceText(item, mrp, t)],
    ['items.fields.purchasePrice', purchasePrice !== null && priceText(item, purchasePrice, t)],
    ['stock.value', item.stocked && value !== null && formatRupees(value)],
    ['items.fields.reorderLevel', reorderLevel !== null && stockLabel(t, item, reorderLevel)],
    [
      'items.fields.altUnit',
      altUnit && `${stockLabel(t, altUnit, ONE_UNIT)} = ${stockLabel(t, item, altUnit.factor)}`,
    ],
    [
      'items.fields.gstRate',
      item.apparel ? t('items.byPrice') : gstRate > 0 && formatPercent(gstRate),
    ],
    ['items.fields.hsn', item.hsn],
    ['items.fields.barcode', item.barcode],
  ];
  return rows.flatMap(([key, text]) => (text ? { label: t(key), value: text } : []));
}
