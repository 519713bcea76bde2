import { type ItemUnit, priceUnit } from '../items';
import { ONE_UNIT, type Paise, type Quantity, shareOf } from '../money';
import { baseQuantity, type DocumentLine, type Item } from '../records';

type Measured = Pick<DocumentLine, 'qty' | 'unit' | 'unitFactor' | 'rate' | 'ratePer' | 'mrp'>;

/** The unit that a line's rate and MRP are quoted for. */
export function rateUnit(line: Measured): ItemUnit {
  return line.ratePer ?? { unit: line.unit, factor: line.unitFactor ?? ONE_UNIT };
}

/** A price on a line, quoted as its item's prices are. */
export function asItemPrice(price: Paise, line: Measured, item: Item): Paise {
  return shareOf(price, priceUnit(item).factor, rateUnit(line).factor);
}

/** A price of an item or its batch, quoted as the line's rate is. */
export function asLinePrice(price: Paise, line: Measured, item: Item): Paise {
  return shareOf(price, rateUnit(line).factor, priceUnit(item).factor);
}

/**
 * The same line counted in another of its item's units. A carton gets a rate of its own. A tablet
 * keeps the rate of its strip, because a rate for one tablet would have to be rounded.
 */
export function inUnit<Line extends Measured>(line: Line, item: Item, unit: string): Line {
  if (unit === line.unit) return line;

  const unitFactor = unit === item.altUnit?.unit ? item.altUnit.factor : undefined;
  const size = unitFactor ?? ONE_UNIT;
  const quoted = rateUnit(line);
  const isExact = (BigInt(line.rate) * BigInt(size)) % BigInt(quoted.factor) === 0n;
  const keepsQuote = quoted.unit !== unit && (!isExact || size < priceUnit(item).factor);
  if (keepsQuote) return { ...line, unit, unitFactor, ratePer: quoted };

  return {
    ...line,
    unit,
    unitFactor,
    ratePer: undefined,
    rate: shareOf(line.rate, size, quoted.factor),
    mrp: line.mrp && shareOf(line.mrp, size, quoted.factor),
  };
}

/** Base units as a quantity of the line's own unit. */
export function quantityIn(line: Pick<Measured, 'unitFactor'>, baseQty: Quantity): Quantity {
  return shareOf(baseQty, ONE_UNIT, line.unitFactor ?? ONE_UNIT);
}

/** The line for exactly so many base units: in its own unit if they fit it, otherwise in those. */
export function forBaseQuantity<Line extends Measured>(
  line: Line,
  item: Item | undefined,
  baseQty: Quantity,
): Line {
  if (baseQty === baseQuantity(line)) return line;
  const fillsPacks = baseQty % (line.unitFactor ?? 1) === 0;
  if (fillsPacks || !item) return { ...line, qty: quantityIn(line, baseQty) };
  return { ...inUnit(line, item, item.unit), qty: baseQty };
}
