import { latinDigits } from '../text';
import { isStateCode } from './states';

const SHAPES = [
  /^\d{2}[A-Z]{5}\d{4}[A-Z][1-9A-Z][Z1-9A-J][0-9A-Z]$/, // a dealer
  /^\d{2}[A-Z]{4}[A-Z0-9]\d{4}[A-Z][1-9A-Z]D[0-9A-Z]$/, // a tax deductor
  /^\d{4}[A-Z]{3}\d{5}(UN|ON|NR)[0-9A-Z]$/, // an embassy, UN body or non-resident
];

/** A GSTIN as typed or pasted, in its proper form. */
export function tidyGstin(text: string): string {
  return latinDigits(text).replace(/\s/g, '').toUpperCase();
}

/** The fifteenth character that goes with the first fourteen. */
export function gstinCheckCharacter(gstin: string): string {
  let total = 0;
  for (let position = 0; position < 14; position += 1) {
    const value = parseInt(gstin.charAt(position), 36) * (position % 2 === 0 ? 1 : 2);
    total += Math.floor(value / 36) + (value % 36);
  }
  return ((36 - (total % 36)) % 36).toString(36).toUpperCase();
}

export function stateOfGstin(gstin: string): string {
  return gstin.slice(0, 2);
}

/** Says that the number is well formed, not that it is registered. */
export function isGstin(gstin: string): boolean {
  return (
    SHAPES.some((shape) => shape.test(gstin)) &&
    isStateCode(stateOfGstin(gstin)) &&
    gstin.endsWith(gstinCheckCharacter(gstin))
  );
}
