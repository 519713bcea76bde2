import { z } from 'zod';

import { type Bill, type BillLine, taxSplitOf, withChangedLine } from '../documents';
import { stockLabel } from '../items';
import {
  divideRounded,
  formatQuantity,
  HUNDRED_PERCENT,
  moneyText,
  ONE_UNIT,
  type Paise,
  type Quantity,
  quantityText,
  typedMoneyOrBlank,
  typedMoneyOrZero,
  typedQuantityOrZero,
} from '../money';
import { Problem } from '../problems';

import type { UnitKey } from '../gst';
import type { Labels } from '../text';

/** Units of goods that are weighed, poured or cut, and so can be sold in any amount. */
const LOOSE_UNITS = ['kg', 'g', 'quintal', 'tonne', 'litre', 'ml', 'metre', 'cm', 'foot', 'yard'];

/** What a thousandth of a unit is called. */
const THOUSANDTHS = new Map([
  ['kg', 'g'],
  ['litre', 'ml'],
]);

export function isLoose(unit: string): boolean {
  return LOOSE_UNITS.includes(unit);
}

/** The amounts that customers ask for most, such as 250 g. */
export function commonMeasures(
  t: Labels<UnitKey>,
  unit: string,
): { label: string; qty: Quantity }[] {
  const small = THOUSANDTHS.get(unit);
  if (!small) return [];
  return [100, 250, 500, 750].map((qty) => ({
    label: stockLabel(t, { unit: small }, qty * ONE_UNIT),
    qty,
  }));
}

/** `3` of what is counted, but `0.25 kg`, and `4 tablets` of something priced by the strip. */
export function countText(t: Labels<UnitKey>, line: BillLine): string {
  const needsUnit = isLoose(line.unit) || line.unitFactor || line.ratePer;
  return needsUnit ? stockLabel(t, line, line.qty) : formatQuantity(line.qty);
}

/**
 * "₹20 worth". Counted goods come in whole pieces. Loose goods are weighed up to the next gram and
 * the fraction over is taken off as a discount, so that the customer pays what they asked to.
 */
function lineWorth(bill: Bill, line: BillLine, worth: Paise): BillLine {
  const taxOnTop = line.taxIncluded || taxSplitOf(bill) === 'none' ? 0 : line.gstRate;
  const unitSize = line.unitFactor ?? ONE_UNIT;
  const packSize = line.ratePer?.factor ?? unitSize;

  // Both are scaled alike, so that `money / price` is the exact quantity.
  const money = BigInt(worth) * BigInt(packSize) * BigInt(ONE_UNIT * HUNDRED_PERCENT);
  const price = BigInt(line.rate) * BigInt(unitSize) * BigInt(HUNDRED_PERCENT + taxOnTop);
  const least = isLoose(line.unit) ? 1n : BigInt(ONE_UNIT);
  if (price === 0n || money < price * least) throw new Problem('counter.tooLittle');

  if (!isLoose(line.unit)) {
    return { ...line, qty: Number(money / (price * least)) * ONE_UNIT, discount: 0 };
  }
  const qty = (money + price - 1n) / price;
  const discount = divideRounded((qty * price - money) * BigInt(HUNDRED_PERCENT), qty * price);
  return { ...line, qty: Number(qty), discount };
}

/** Either a quantity or an amount to sell by. */
export const measureFormSchema = z
  .object({
    qty: typedQuantityOrZero,
    worth: typedMoneyOrZero,
    rate: typedMoneyOrBlank.pipe(z.number('common.required')),
  })
  .refine(({ qty, worth }) => qty > 0 || worth > 0, {
    path: ['qty'],
    error: 'common.mustBeAboveZero',
  });

export type Measure = z.output<typeof measureFormSchema>;

export function measureFormValues(line: BillLine): z.input<typeof measureFormSchema> {
  return { qty: quantityText(line.qty), worth: '', rate: moneyText(line.rate) };
}

export function withMeasure(bill: Bill, line: BillLine, { qty, worth, rate }: Measure): Bill {
  const typed = { ...line, qty, rate, discount: 0 };
  return withChangedLine(bill, line.key, worth > 0 ? lineWorth(bill, typed, worth) : typed);
}
