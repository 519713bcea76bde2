import {
  formatPercent,
  HUNDRED_PERCENT,
  ONE_UNIT,
  type Paise,
  type Percent,
  type Quantity,
} from '../money';

export const GST_RATES: readonly Percent[] = [0, 25, 150, 300, 500, 1200, 1800, 2800, 4000];

export const GST_RATE_OPTIONS = GST_RATES.map((value) => ({ value, label: formatPercent(value) }));

/** The return reports the three kinds of zero rate apart. */
export const TREATMENTS = ['taxable', 'exempt', 'nilRated', 'nonGst'] as const;
export type Treatment = (typeof TREATMENTS)[number];

const APPAREL = { lowRate: 500, highRate: 1800, lowRateUpTo: 250_000 };

/** Clothes and shoes pay 5% up to ₹2,500 a piece, before tax and after discounts, and 18% above. */
export function apparelRate(amount: Paise, pieces: Quantity, taxIncluded: boolean): Percent {
  const withTax = HUNDRED_PERCENT + (taxIncluded ? APPAREL.lowRate : 0);
  const ceiling = BigInt(APPAREL.lowRateUpTo) * BigInt(pieces) * BigInt(withTax);
  const charged = BigInt(amount) * BigInt(ONE_UNIT) * BigInt(HUNDRED_PERCENT);
  return charged <= ceiling ? APPAREL.lowRate : APPAREL.highRate;
}

/** HSN and SAC codes are text of 4, 6 or 8 digits. */
export function isHsn(code: string): boolean {
  return /^(\d{4}|\d{6}|\d{8})$/.test(code);
}
