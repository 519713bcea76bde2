import { ONE_UNIT, type Paise, type Quantity, shareOf } from '../money';

import type { Item } from '../records';

/** A unit, with how much of the item's base unit one of it holds. */
export interface ItemUnit {
  unit: string;
  factor: Quantity;
}

type Units = Pick<Item, 'unit' | 'altUnit'>;
type PricedUnits = Units & Pick<Item, 'pricedPerAltUnit'>;

export function unitsOf({ unit, altUnit }: Units): ItemUnit[] {
  const base = { unit, factor: ONE_UNIT };
  return altUnit ? [base, altUnit] : [base];
}

/** The unit that the item's prices are quoted for. */
export function priceUnit({ unit, altUnit, pricedPerAltUnit }: PricedUnits): ItemUnit {
  return pricedPerAltUnit && altUnit ? altUnit : { unit, factor: ONE_UNIT };
}

/** A quantity in either of the item's units, in the unit that it is stocked in. */
export function inBaseUnit({ altUnit }: Units, qty: Quantity, unit: string): Quantity {
  return unit === altUnit?.unit ? shareOf(qty, altUnit.factor, ONE_UNIT) : qty;
}

/** What a quantity in the base unit costs at the item's purchase price. */
export function costAtPurchasePrice(item: Item, qty: Quantity): Paise {
  return shareOf(item.purchasePrice ?? 0, qty, priceUnit(item).factor);
}
