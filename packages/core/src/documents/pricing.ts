import { apparelRate, type TaxSplit } from '../gst';
import {
  divideRounded,
  HUNDRED_PERCENT,
  ONE_RUPEE,
  ONE_UNIT,
  type Paise,
  type Percent,
  type Quantity,
  roundToRupee,
  shareOf,
  spread,
  sumOf,
} from '../money';
import { LIMITS, Problem } from '../problems';
import { baseQuantity, taxOf } from '../records';

export interface LineToPrice {
  qty: Quantity;
  rate: Paise;
  discount?: Percent;
  gstRate: Percent;
  taxIncluded?: boolean;
  /** Base units in the unit that `qty` counts. */
  unitFactor?: Quantity;
  /** Base units in the pack that `rate` is quoted for, when that is another unit. */
  ratePer?: { factor: Quantity };
  /** Clothes and shoes take their GST rate from their price. */
  apparel?: boolean;
}

export interface DocumentToPrice<Line extends LineToPrice> {
  tax: TaxSplit;
  billDiscount?: Paise;
  lines: readonly Line[];
  /** A supplier's printed total, which stands in for rounding to the rupee. */
  printedTotal?: Paise;
}

export interface Taxes {
  cgst: Paise;
  sgst: Paise;
  igst: Paise;
}

export interface LineFigures extends Taxes {
  taxable: Paise;
}

export interface PricedDocument<Line> extends Taxes {
  lines: (Line & LineFigures)[];
  taxableTotal: Paise;
  roundOff: Paise;
  grandTotal: Paise;
}

/** Quantity × rate less the line's own discount, rounded once. */
export function lineAmount(line: LineToPrice): Paise {
  const unitSize = line.unitFactor ?? ONE_UNIT;
  const packSize = line.ratePer?.factor ?? unitSize;
  return divideRounded(
    BigInt(line.qty) *
      BigInt(unitSize) *
      BigInt(line.rate) *
      BigInt(HUNDRED_PERCENT - (line.discount ?? 0)),
    BigInt(ONE_UNIT) * BigInt(packSize) * BigInt(HUNDRED_PERCENT),
  );
}

export function gstRateOf(line: LineToPrice, amount: Paise): Percent {
  return line.apparel ? apparelRate(amount, baseQuantity(line), !!line.taxIncluded) : line.gstRate;
}

/** CGST and SGST are each rounded by themselves, so they are always equal. */
export function taxOn(
  amount: Paise,
  gstRate: Percent,
  split: TaxSplit,
  taxIncluded: boolean,
): LineFigures {
  const whole = HUNDRED_PERCENT + (taxIncluded ? gstRate : 0);
  const half = split === 'intraState' ? shareOf(amount, gstRate, 2 * whole) : 0;
  const igst = split === 'interState' ? shareOf(amount, gstRate, whole) : 0;
  const taxes = { cgst: half, sgst: half, igst };
  return { taxable: taxIncluded ? amount - taxOf(taxes) : amount, ...taxes };
}

export function totalsOf(lines: readonly LineFigures[]): Taxes & { taxableTotal: Paise } {
  return {
    taxableTotal: sumOf(lines, (line) => line.taxable),
    cgst: sumOf(lines, (line) => line.cgst),
    sgst: sumOf(lines, (line) => line.sgst),
    igst: sumOf(lines, (line) => line.igst),
  };
}

function grandTotalOf(sum: Paise, printedTotal: Paise | undefined): Paise {
  if (printedTotal === undefined) return roundToRupee(sum);
  if (Math.abs(printedTotal - sum) > ONE_RUPEE) throw new Problem('documents.printedTotalTooFar');
  return printedTotal;
}

function guardWhole(value: number, most: number, problem: Problem['code']): void {
  if (!Number.isInteger(value) || value < 0 || value > most) throw new Problem(problem);
}

function guardLine({ qty, rate, discount = 0, gstRate }: LineToPrice): void {
  guardWhole(qty, Infinity, 'common.notAQuantity');
  guardWhole(rate, Infinity, 'common.notAnAmount');
  guardWhole(discount, HUNDRED_PERCENT, 'common.notAPercent');
  guardWhole(gstRate, HUNDRED_PERCENT, 'common.notAGstRate');
}

/** The one function that prices every document. */
export function priceDocument<Line extends LineToPrice>(
  document: DocumentToPrice<Line>,
): PricedDocument<Line> {
  if (document.lines.length > LIMITS.documentLines) throw new Problem('common.tooManyLines');

  const { billDiscount = 0 } = document;
  guardWhole(billDiscount, Infinity, 'common.notAnAmount');
  document.lines.forEach(guardLine);

  const amounts = document.lines.map(lineAmount);
  if (billDiscount > sumOf(amounts, (amount) => amount)) {
    throw new Problem('documents.discountAboveTotal');
  }
  const discounts = spread(billDiscount, amounts);

  const lines = document.lines.map((line, index) => {
    const amount = (amounts[index] ?? 0) - (discounts[index] ?? 0);
    const gstRate = gstRateOf(line, amount);
    const figures = taxOn(amount, gstRate, document.tax, !!line.taxIncluded);
    // In V8 a spread that gains fields gives each line a shape of its own, which slows every reader.
    return Object.assign({}, line, { gstRate }, figures);
  });

  const totals = totalsOf(lines);
  const sum = totals.taxableTotal + taxOf(totals);
  const grandTotal = grandTotalOf(sum, document.printedTotal);
  if (grandTotal > LIMITS.amount) throw new Problem('common.amountOverLimit');

  return { lines, ...totals, roundOff: grandTotal - sum, grandTotal };
}
