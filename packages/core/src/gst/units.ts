import { ONE_UNIT, type Quantity } from '../money';

import type { Labels } from '../text';

/** The units a shop sells in, each with the code (UQC) that GST returns know it by. */
const CODED_UNITS = [
  ['pcs', 'PCS'],
  ['kg', 'KGS'],
  ['g', 'GMS'],
  ['litre', 'LTR'],
  ['ml', 'MLT'],
  ['packet', 'PAC'],
  ['box', 'BOX'],
  ['bottle', 'BTL'],
  ['bag', 'BAG'],
  ['carton', 'CTN'],
  ['dozen', 'DOZ'],
  ['strip', 'PAC'],
  ['tablet', 'TBS'],
  ['tube', 'TUB'],
  ['can', 'CAN'],
  ['pair', 'PRS'],
  ['set', 'SET'],
  ['metre', 'MTR'],
  ['cm', 'CMS'],
  ['foot', 'OTH'],
  ['yard', 'YDS'],
  ['sqft', 'SQF'],
  ['sqm', 'SQM'],
  ['roll', 'ROL'],
  ['bundle', 'BDL'],
  ['bunch', 'BUN'],
  ['drum', 'DRM'],
  ['quintal', 'QTL'],
  ['tonne', 'MTS'],
  ['nos', 'NOS'],
  ['plate', 'OTH'],
  ['cup', 'OTH'],
  ['hour', 'OTH'],
  ['day', 'OTH'],
  ['month', 'OTH'],
] as const;

type KnownUnit = (typeof CODED_UNITS)[number][0];
export type UnitKey = `common.units.${KnownUnit}`;

export const UNIT_CODES: ReadonlyMap<string, string> = new Map(CODED_UNITS);

export const UNITS: readonly string[] = [...UNIT_CODES.keys()];

export function unitCode(unit: string): string {
  return UNIT_CODES.get(unit) ?? 'OTH';
}

function isKnown(unit: string): unit is KnownUnit {
  return UNIT_CODES.has(unit);
}

/**
 * The unit's word as it stands after this quantity: `bottle`, or `bottles`. An imported item may
 * have a unit that is not one of ours, which stays as it was written.
 */
export function unitLabel(t: Labels<UnitKey>, unit: string, qty: Quantity = ONE_UNIT): string {
  return isKnown(unit) ? t(`common.units.${unit}`, { count: Math.abs(qty) / ONE_UNIT }) : unit;
}
