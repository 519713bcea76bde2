import { stateName } from '../../gst';

import type { Day } from '../../dates';

// The offline tool matches these words against its own lists, so they are spelt as it spells them.

const STATE_SPELLINGS: Partial<Record<string, string>> = {
  '26': 'Dadra & Nagar Haveli & Daman & Diu',
  '31': 'Lakshdweep',
};

const UNIT_NAMES: Partial<Record<string, string>> = {
  BAG: 'BAGS',
  BDL: 'BUNDLES',
  BOX: 'BOX',
  BTL: 'BOTTLES',
  BUN: 'BUNCHES',
  CAN: 'CANS',
  CMS: 'CENTIMETERS',
  CTN: 'CARTONS',
  DOZ: 'DOZENS',
  DRM: 'DRUMS',
  GMS: 'GRAMMES',
  KGS: 'KILOGRAMS',
  LTR: 'LITRES',
  MLT: 'MILILITRE',
  MTR: 'METERS',
  MTS: 'METRIC TON',
  NOS: 'NUMBERS',
  OTH: 'OTHERS',
  PAC: 'PACKS',
  PCS: 'PIECES',
  PRS: 'PAIRS',
  QTL: 'QUINTAL',
  ROL: 'ROLLS',
  SET: 'SETS',
  SQF: 'SQUARE FEET',
  SQM: 'SQUARE METERS',
  TBS: 'TABLETS',
  TUB: 'TUBES',
  YDS: 'YARDS',
};

const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

/** `27-Maharashtra` */
export function placeLabel(stateCode: string): string {
  return `${stateCode}-${STATE_SPELLINGS[stateCode] ?? stateName(stateCode)}`;
}

/** `KGS-KILOGRAMS`, or blank for a service. */
export function unitLabel(unitCode: string): string | null {
  const name = UNIT_NAMES[unitCode];
  return name ? `${unitCode}-${name}` : null;
}

/** `05-Dec-2026` */
export function dateLabel(day: Day): string {
  return `${day.slice(8)}-${MONTHS[Number(day.slice(5, 7)) - 1]}-${day.slice(0, 4)}`;
}
