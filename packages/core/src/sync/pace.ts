const SECOND = 1000;
const MINUTE = 60 * SECOND;

const PULL_EVERY = { onScreen: 30 * SECOND, offScreen: 15 * MINUTE };
const FIRST_RETRY = 2 * SECOND;
const LONGEST_RETRY = 5 * MINUTE;
const SMALLEST_PORTION = 1 / 256;

/** Milliseconds until the next round, given how many in a row have failed. */
export function delayAfter(failures: number, isOnScreen: boolean): number {
  if (failures > 0) return Math.min(FIRST_RETRY * 2 ** (failures - 1), LONGEST_RETRY);
  return isOnScreen ? PULL_EVERY.onScreen : PULL_EVERY.offScreen;
}

/** On a weak signal a full push would time out for ever, so each timeout quarters the next one. */
export function portionAfterTimeout(portion: number): number {
  return Math.max(portion / 4, SMALLEST_PORTION);
}
