/** The units a shop sells in, each with the code (UQC) that GST returns know it by. */
export const UNIT_CODES: ReadonlyMap<string, string> = new Map([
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
]);

export const UNITS: readonly string[] = [...UNIT_CODES.keys()];

export function unitCode(unit: string): string {
  return UNIT_CODES.get(unit) ?? 'OTH';
}
