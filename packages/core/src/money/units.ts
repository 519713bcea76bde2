/** Money, in whole paise. */
export type Paise = number;

/** A quantity, in thousandths of its unit: 2.5 kg is 2500. */
export type Quantity = number;

/** A percentage, in hundredths: 18% is 1800. */
export type Percent = number;

export const ONE_RUPEE: Paise = 100;
export const ONE_UNIT: Quantity = 1000;
export const HUNDRED_PERCENT: Percent = 10_000;
