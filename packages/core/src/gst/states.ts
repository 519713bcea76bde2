import type { Labels } from '../text';

/** GST state codes in use, with their names. */
export const STATE_NAMES = {
  '01': 'Jammu & Kashmir',
  '02': 'Himachal Pradesh',
  '03': 'Punjab',
  '04': 'Chandigarh',
  '05': 'Uttarakhand',
  '06': 'Haryana',
  '07': 'Delhi',
  '08': 'Rajasthan',
  '09': 'Uttar Pradesh',
  '10': 'Bihar',
  '11': 'Sikkim',
  '12': 'Arunachal Pradesh',
  '13': 'Nagaland',
  '14': 'Manipur',
  '15': 'Mizoram',
  '16': 'Tripura',
  '17': 'Meghalaya',
  '18': 'Assam',
  '19': 'West Bengal',
  '20': 'Jharkhand',
  '21': 'Odisha',
  '22': 'Chhattisgarh',
  '23': 'Madhya Pradesh',
  '24': 'Gujarat',
  '26': 'Dadra & Nagar Haveli and Daman & Diu',
  '27': 'Maharashtra',
  '29': 'Karnataka',
  '30': 'Goa',
  '31': 'Lakshadweep',
  '32': 'Kerala',
  '33': 'Tamil Nadu',
  '34': 'Puducherry',
  '35': 'Andaman & Nicobar Islands',
  '36': 'Telangana',
  '37': 'Andhra Pradesh',
  '38': 'Ladakh',
  '97': 'Other Territory',
};

type StateCode = keyof typeof STATE_NAMES;
export type StateKey = `common.states.${StateCode}`;

const UNION_TERRITORY_TAX_CODES = ['04', '26', '31', '35', '38', '97'];

function isKnown(code: string): code is StateCode {
  return Object.hasOwn(STATE_NAMES, code);
}

/** Not a type guard, so that a schema's state code stays a string. */
export function isStateCode(code: string): boolean {
  return isKnown(code);
}

export function stateName(code: string): string {
  return isKnown(code) ? STATE_NAMES[code] : code;
}

export function stateLabel(t: Labels<StateKey>, code: string): string {
  return isKnown(code) ? t(`common.states.${code}`) : code;
}

/** Every state code, in the order of the names. */
export function stateCodes(): string[] {
  return Object.keys(STATE_NAMES).sort((a, b) => (stateName(a) < stateName(b) ? -1 : 1));
}

/** What the state's half of the tax is called there. Only the label differs. */
export function stateTaxName(code: string): 'SGST' | 'UTGST' {
  return UNION_TERRITORY_TAX_CODES.includes(code) ? 'UTGST' : 'SGST';
}
