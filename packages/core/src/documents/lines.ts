import { ONE_UNIT, type Quantity } from '../money';
import { LIMITS, Problem } from '../problems';
import { type Bill, type BillLine, isPurchase } from './bill';
import { gstRateOf, lineAmount } from './pricing';

import type { Saved } from '../books';
import type { Item } from '../records';

export type NewLine = Omit<BillLine, 'key'>;

/** A line for some of an item, counted in the unit that its price is quoted for. */
export function lineForItem(bill: Bill, item: Saved<Item>, qty: Quantity = ONE_UNIT): NewLine {
  const pack = item.pricedPerAltUnit ? item.altUnit : null;
  return {
    itemId: item.id,
    name: item.name,
    hsn: item.hsn,
    qty,
    unit: pack?.unit ?? item.unit,
    unitFactor: pack?.factor,
    rate: (isPurchase(bill) ? item.purchasePrice : item.salePrice) ?? 0,
    mrp: item.mrp ?? undefined,
    discount: 0,
    gstRate: item.gstRate,
    treatment: item.gstRate === 0 && !item.apparel ? item.zeroTreatment : 'taxable',
    taxIncluded: !isPurchase(bill) && item.taxIncluded,
    apparel: item.apparel || undefined,
    godownId: item.stocked ? bill.godownId : null,
  };
}

/** Freight, or anything else that is not in the item list. A charge is taxed like its goods. */
export function unlistedLine(bill: Bill): NewLine {
  const gstRate = Math.max(0, ...bill.lines.map((line) => gstRateOf(line, lineAmount(line))));
  return {
    itemId: null,
    name: '',
    hsn: '',
    qty: ONE_UNIT,
    unit: 'nos',
    rate: 0,
    discount: 0,
    gstRate,
    treatment: gstRate === 0 ? 'exempt' : 'taxable',
    taxIncluded: false,
    godownId: null,
  };
}

export function highestLineKey(bill: Bill): number {
  return bill.lines.reduce((highest, line) => Math.max(highest, line.key), 0);
}

export function withLine(bill: Bill, line: NewLine): Bill {
  if (bill.lines.length >= LIMITS.documentLines) throw new Problem('common.tooManyLines');
  return { ...bill, lines: [...bill.lines, { ...line, key: highestLineKey(bill) + 1 }] };
}

/** Every other line stays the same object, so a screen need not draw it again. */
export function withChangedLine(bill: Bill, key: number, changes: Partial<NewLine>): Bill {
  const lines = bill.lines.map((line) => (line.key === key ? { ...line, ...changes } : line));
  return { ...bill, lines };
}

export function withoutLine(bill: Bill, key: number): Bill {
  return { ...bill, lines: bill.lines.filter((line) => line.key !== key) };
}

/** One more or one less. A line that comes to nothing leaves the bill. */
export function withStep(bill: Bill, key: number, step: 1 | -1): Bill {
  const qty = (bill.lines.find((line) => line.key === key)?.qty ?? 0) + step * ONE_UNIT;
  return qty > 0 ? withChangedLine(bill, key, { qty }) : withoutLine(bill, key);
}

/** One more of an item: on its line, unless a note or a chosen batch has made that line special. */
export function withItem(bill: Bill, item: Saved<Item>): Bill {
  const fresh = lineForItem(bill, item);
  const plain = bill.lines.find(
    ({ itemId, unit, note, batch, autoBatch }) =>
      itemId === item.id && unit === fresh.unit && !note && (!batch || autoBatch),
  );
  return plain ? withStep(bill, plain.key, 1) : withLine(bill, fresh);
}

/** Moves all the goods of a bill to one godown. */
export function withGodown(bill: Bill, godownId: string): Bill {
  const lines = bill.lines.map((line) => (line.godownId ? { ...line, godownId } : line));
  return { ...bill, godownId, lines };
}

export function itemIdsOf(lines: readonly Pick<BillLine, 'itemId'>[]): string[] {
  return [...new Set(lines.flatMap((line) => line.itemId ?? []))];
}
