import { GST_RATES, isStateCode, STATE_NAMES, UNIT_CODES, UNITS } from '../../gst';
import { parsePercent, type Percent } from '../../money';
import { type Item, type Party, type Side, TO_GET, TO_GIVE } from '../../records';
import { plainKey } from '../table/headings';

// What other apps and people write in a cell. Each reader gives null for what it does not know.

function meaningOf<Value>(cell: string, meanings: [RegExp, Value][]): Value | null {
  const key = plainKey(cell);
  return meanings.find(([words]) => words.test(key))?.[1] ?? null;
}

export function readYesOrNo(cell: string): boolean | null {
  return meaningOf(cell, [
    [/^(y|yes|true|1|incl.*|with(tax|gst)|हाँ|हां)$/, true],
    [/^(n|no|false|0|excl.*|without(tax|gst)|नहीं)$/, false],
  ]);
}

export function readZeroTreatment(cell: string): Item['zeroTreatment'] | null {
  return meaningOf<Item['zeroTreatment']>(cell, [
    [/^(exempt(ed)?|none|notax|taxfree)$/, 'exempt'],
    [/^nil(rated)?$/, 'nilRated'],
    [/^nongst$/, 'nonGst'],
  ]);
}

/** `18`, `GST@18%`, `Exempt`, or the `0.18` of a percentage that has lost its format. */
export function readGstRate(cell: string): Percent | null {
  if (readZeroTreatment(cell)) return 0;
  const rate = parsePercent(cell.replace(/i?gst|tax|@/gi, ''));
  if (rate === null) return null;
  const readings = cell.includes('%') ? [rate] : [rate, rate * 100];
  return readings.find((reading) => GST_RATES.includes(reading)) ?? null;
}

/** The whole rate, from the centre's half of it. */
export function readCgstRate(cell: string): Percent | null {
  const half = parsePercent(cell);
  return GST_RATES.find((rate) => rate / 2 === half) ?? null;
}

const UNIT_SPELLINGS: [RegExp, string][] = [
  [/^(pc|piece)s?$/, 'pcs'],
  [/^(no|number)s?$/, 'nos'],
  [/^kilo(gram)?s?$/, 'kg'],
  [/^(gm|gram(me)?)s?$/, 'g'],
  [/^(l|lt|ltr|liter)s?$/, 'litre'],
  [/^(pkt|pack)s?$/, 'packet'],
  [/^boxes$/, 'box'],
  [/^tabs?$/, 'tablet'],
  [/^(mtr|meter)s?$/, 'metre'],
];

/** Our name for a unit, where we have one. Any other is kept as it is written. */
export function readUnit(cell: string): string {
  const key = plainKey(cell);
  if (UNIT_CODES.has(key)) return key;

  const code = key === 'oth' ? null : key.toUpperCase();
  const known = UNITS.find((unit) => key === `${unit}s` || code === UNIT_CODES.get(unit));
  return known ?? meaningOf(cell, UNIT_SPELLINGS) ?? cell;
}

/** A code of chapters 01 to 09 that was kept as a number is a digit short, and gets its 0 back. */
export function readHsn(cell: string): string {
  return cell.replace(/[\s.]/g, '').replace(/^[1-9](0[1-9]|1[0-4])(\d\d){0,2}$/, '0$&');
}

export function readPartyType(cell: string): Party['type'] | null {
  return meaningOf<Party['type']>(cell, [
    [/^(customer|client|buyer|(sundry)?debtor|ग्राहक)s?(name)?$/, 'customer'],
    [/^(supplier|vendor|seller|(sundry)?creditor)s?(name)?$/, 'supplier'],
  ]);
}

export function readSide(cell: string): Side | null {
  return meaningOf(cell, [
    [/^(dr?|debit|(to|you(wi)?ll)?(get|receive|collect)|receivable)$/, TO_GET],
    [/^(cr?|credit|(to|you(wi)?ll)?(give|pay)|payable)$/, TO_GIVE],
  ]);
}

export function readComposition(cell: string): boolean {
  return readYesOrNo(cell) ?? /composit/i.test(cell);
}

export function readDays(cell: string): number | null {
  return /^\d{1,3}(\.0+)? ?(days?)?$/i.test(cell) ? parseInt(cell, 10) : null;
}

function stateKey(name: string): string {
  return plainKey(name.replace(/&/g, 'and')).replace(/\d/g, '');
}

const OTHER_STATE_NAMES = {
  '01': 'jk jandk',
  '02': 'hp',
  '03': 'pb',
  '05': 'uk uttaranchal',
  '06': 'hr',
  '07': 'dl newdelhi',
  '08': 'rj',
  '09': 'up',
  '10': 'br',
  '19': 'wb',
  '20': 'jh',
  '21': 'od orissa',
  '22': 'cg chattisgarh',
  '23': 'mp',
  '24': 'gj',
  '26': 'damananddiu dadraandnagarhaveli',
  '27': 'mh',
  '29': 'ka',
  '32': 'kl',
  '33': 'tn',
  '34': 'pondicherry',
  '36': 'ts tg',
  '37': 'ap',
};

const STATE_CODES = new Map(
  Object.entries(STATE_NAMES).map(([code, name]) => [stateKey(name), code]),
);
for (const [code, names] of Object.entries(OTHER_STATE_NAMES)) {
  for (const name of names.split(' ')) STATE_CODES.set(name, code);
}

/** `Maharashtra`, `27-Maharashtra`, `27` or `MH` */
export function readState(cell: string): string | null {
  const code = cell.padStart(2, '0');
  return isStateCode(code) ? code : (STATE_CODES.get(stateKey(cell)) ?? null);
}
