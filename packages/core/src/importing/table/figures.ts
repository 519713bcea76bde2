import { type Paise, parseMoney, parseQuantity, type Quantity, shareOf } from '../../money';
import { LIMITS } from '../../problems';
import { latinDigits } from '../../text';

export type Mark = 'dr' | 'cr';

export interface MarkedAmount {
  /** Negative when it is written with a minus or in brackets. */
  amount: Paise;
  mark: Mark | null;
}

const CURRENCY = /₹|\binr|\brs\.?|\/-$/g;
const MARK = /^(dr|cr)\.?|\(?(dr|cr)\.?\)?$/;
const NEGATIVE = /^[-−–](.+)$|^(.+)-$|^\((.+)\)$/;

/** Parts a figure such as `INR (1,250.50) Dr` into its digits, sign and mark. */
function splitFigure(cell: string): { digits: string; sign: number; mark: Mark | null } {
  const text = latinDigits(cell)
    .toLowerCase()
    .replace(CURRENCY, '')
    .replace(/[\s'’]/g, '');
  const signed = text.replace(MARK, '');
  const unsigned = signed.replace(NEGATIVE, '$1$2$3');
  const digits = unsigned.replace(/^\+/, '');
  const mark = text.includes('dr') ? 'dr' : 'cr';
  return {
    // A program that counts in floats writes 1100.35 as 1100.3499999999999.
    digits: /^\d+\.\d{8,}$/.test(digits) ? Number(digits).toFixed(6) : digits,
    sign: unsigned === signed ? 1 : -1,
    mark: signed === text ? null : mark,
  };
}

function withSign(sign: number, size: number): number {
  return size === 0 ? 0 : sign * size;
}

/** An exact amount of money. Null if the cell holds anything else. */
export function readAmount(cell: string): MarkedAmount | null {
  const { digits, sign, mark } = splitFigure(cell);
  const size = parseMoney(digits);
  return size === null || size > LIMITS.amount ? null : { amount: withSign(sign, size), mark };
}

/** A price, to the nearest paisa: other apps keep prices before tax to four places or more. */
export function readPrice(cell: string): Paise | null {
  const { digits, sign } = splitFigure(cell);
  const tenthsOfPaise = parseQuantity(digits.replace(/(\.\d{3})\d+$/, '$1'));
  return tenthsOfPaise === null ? null : withSign(sign, shareOf(tenthsOfPaise, 1, 10));
}

/** A quantity, with its unit if the cell names one, as in `12.5 Kgs`. */
export function readQuantity(cell: string): { qty: Quantity; unit: string } | null {
  const unitStart = cell.search(/[a-z]/i);
  const unit = unitStart < 0 ? '' : cell.slice(unitStart);
  const { digits, sign } = splitFigure(
    cell.slice(0, cell.length - unit.length).replace('(-)', '-'),
  );
  const size = parseQuantity(digits);
  return size === null || /\d/.test(unit) ? null : { qty: withSign(sign, size), unit };
}
