import { ONE_RUPEE, type Paise } from './units';

/** Divides by a positive number. Halves round away from zero. */
export function divideRounded(dividend: bigint, divisor: bigint): number {
  const half = dividend < 0n ? -divisor : divisor;
  return Number((2n * dividend + half) / (2n * divisor));
}

/** `amount × part ÷ whole`, exact at any size and rounded once. */
export function shareOf(amount: number, part: number, whole: number): number {
  return divideRounded(BigInt(amount) * BigInt(part), BigInt(whole));
}

export function roundToRupee(amount: Paise): Paise {
  return shareOf(amount, 1, ONE_RUPEE) * ONE_RUPEE;
}

export function sumOf<Row>(rows: readonly Row[], pick: (row: Row) => number): number {
  return rows.reduce((sum, row) => sum + pick(row), 0);
}

/**
 * Splits an amount in proportion to the weights, so that the parts add up to it exactly. Leftover
 * paise go to the largest remainders, the earlier part first.
 */
export function spread(amount: Paise, weights: readonly number[]): Paise[] {
  if (amount === 0) return weights.map(() => 0);

  const whole = BigInt(sumOf(weights, (weight) => weight));
  const parts = weights.map((weight, position) => {
    const exact = BigInt(amount) * BigInt(weight);
    return { position, paise: Number(exact / whole), remainder: Number(exact % whole) };
  });

  const leftover = amount - sumOf(parts, (part) => part.paise);
  const byRemainder = [...parts].sort(
    (a, b) => b.remainder - a.remainder || a.position - b.position,
  );
  for (const part of byRemainder.slice(0, leftover)) part.paise += 1;

  return parts.map((part) => part.paise);
}
