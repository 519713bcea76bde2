import { latinDigits } from '../text';

import type { Paise, Percent, Quantity } from './units';

// Commas must stand where lakh or thousand commas do: "12,50" may mean 12.50, so it is refused.
const DECIMAL = /^(\d*|\d{1,3}(?:,\d{2,3})*,\d{3})(?:\.(\d*))?$/;

function parseScaled(text: string, places: number): number | null {
  const match = DECIMAL.exec(latinDigits(text).trim());
  if (!match) return null;

  const [, whole = '', fraction = ''] = match;
  if (whole === '' && fraction === '') return null;
  if (/[1-9]/.test(fraction.slice(places))) return null;

  const scaled = Number(whole.replace(/,/g, '') + fraction.slice(0, places).padEnd(places, '0'));
  return Number.isSafeInteger(scaled) ? scaled : null;
}

/** Reads typed rupees. Null unless it is zero or more, in whole paise. */
export function parseMoney(text: string): Paise | null {
  return parseScaled(text.replace('₹', ''), 2);
}

export function parseQuantity(text: string): Quantity | null {
  return parseScaled(text, 3);
}

export function parsePercent(text: string): Percent | null {
  return parseScaled(text.replace('%', ''), 2);
}
