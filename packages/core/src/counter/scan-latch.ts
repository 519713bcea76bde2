import { barcodeKey } from '../records';

import type { Clock } from '../dates';

const OUT_OF_SIGHT_MS = 1000;

/**
 * A camera reports a code again and again while it is in view. The function returned says whether
 * a report is a new showing, which it is once the code has been out of sight for a second.
 */
export function createScanLatch(clock: Clock): (code: string) => boolean {
  const lastSeen = new Map<string, number>();

  return (code) => {
    const key = barcodeKey(code);
    const now = clock.now();
    const before = lastSeen.get(key);
    lastSeen.set(key, now);
    return before === undefined || now - before > OUT_OF_SIGHT_MS;
  };
}
