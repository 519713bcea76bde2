import { type Paise, type Quantity, roundToRupee, shareOf, sumOf } from '../money';
import { Problem } from '../problems';
import { baseQuantity, type Document, type DocumentLine, taxOf } from '../records';
import { quantityIn } from './line-units';
import { lineAmount, type LineFigures, type PricedDocument, totalsOf } from './pricing';

/** A bill, and the returns that stand against it apart from the one being written. */
export interface Returnable {
  original: Document;
  returns: readonly Document[];
}

/** One line of a bill, and what has come back of it. Quantities are in base units. */
export interface ReturnableLine {
  line: DocumentLine;
  back: LineFigures & { qty: Quantity };
  left: Quantity;
}

type ReturnLine = Pick<
  DocumentLine,
  'itemId' | 'name' | 'qty' | 'unit' | 'unitFactor' | 'originalKey'
>;

function takeBack(sold: ReturnableLine, qty: Quantity, figures: LineFigures): void {
  sold.left = Math.max(0, sold.left - qty);
  sold.back.qty += qty;
  sold.back.taxable += figures.taxable;
  sold.back.cgst += figures.cgst;
  sold.back.sgst += figures.sgst;
  sold.back.igst += figures.igst;
}

/** Every line of the bill, by its key. */
export function returnableLines({ original, returns }: Returnable): Map<number, ReturnableLine> {
  const lines = new Map<number, ReturnableLine>();
  for (const line of original.lines) {
    const back = { qty: 0, taxable: 0, cgst: 0, sgst: 0, igst: 0 };
    lines.set(line.key, { line, back, left: baseQuantity(line) });
  }
  for (const line of returns.flatMap((earlier) => earlier.lines)) {
    const sold = lines.get(line.originalKey ?? -1);
    if (sold) takeBack(sold, baseQuantity(line), line);
  }
  return lines;
}

/** The part of one of a line's figures that goes with this much of its quantity. */
function shareFor(figure: Paise, qty: Quantity, line: DocumentLine): Paise {
  const sold = baseQuantity(line);
  return qty >= sold ? figure : shareOf(figure, qty, sold);
}

function figuresFor({ line, back }: ReturnableLine, qty: Quantity): LineFigures {
  // Once a return that rounded down is cancelled, the others can be ahead of their share.
  const next = (figure: keyof LineFigures): Paise =>
    Math.max(0, shareFor(line[figure], back.qty + qty, line) - back[figure]);
  return { taxable: next('taxable'), cgst: next('cgst'), sgst: next('sgst'), igst: next('igst') };
}

function billDiscountOn(line: DocumentLine): Paise {
  return lineAmount(line) - line.taxable - (line.taxIncluded ? taxOf(line) : 0);
}

/** What all the returns together refund: whole rupees, until the last takes the bill's round-off. */
function refundSoFar(original: Document, lines: ReturnableLine[]): Paise {
  const sum = sumOf(lines, ({ back }) => back.taxable + taxOf(back));
  if (lines.every(({ left }) => left === 0)) return sum + original.roundOff;
  return Math.min(roundToRupee(sum), original.grandTotal);
}

/**
 * A return is never priced again. Each figure is the bill's own, in the share of all that has come
 * back so far, less what the earlier returns took. So the returns of a whole bill add up to it.
 */
export function priceReturn<Line extends ReturnLine>(
  returnable: Returnable,
  comingBack: readonly Line[],
): PricedDocument<Line> & { billDiscount: Paise } {
  const soldLines = returnableLines(returnable);
  const lines = comingBack.map((line) => {
    // The bill may have been edited since a draft of this return was written.
    const named = soldLines.get(line.originalKey ?? -1);
    const sold = named?.line.itemId === line.itemId ? named : undefined;
    const qty = baseQuantity(line);
    if (!sold || qty > sold.left) {
      const left = quantityIn(line, sold?.left ?? 0);
      throw new Problem('documents.moreThanLeft', { name: line.name, qty: left, unit: line.unit });
    }
    const figures = figuresFor(sold, qty);
    takeBack(sold, qty, figures);
    return { ...line, gstRate: sold.line.gstRate, ...figures };
  });

  const { original, returns } = returnable;
  const tallied = [...soldLines.values()];
  const discountSoFar = sumOf(tallied, ({ line, back }) =>
    shareFor(billDiscountOn(line), back.qty, line),
  );
  const refunded = sumOf(returns, (earlier) => earlier.grandTotal);
  const grandTotal = Math.max(0, refundSoFar(original, tallied) - refunded);
  const totals = totalsOf(lines);
  return {
    lines,
    ...totals,
    billDiscount: Math.max(0, discountSoFar - sumOf(returns, (earlier) => earlier.billDiscount)),
    roundOff: grandTotal - totals.taxableTotal - taxOf(totals),
    grandTotal,
  };
}
