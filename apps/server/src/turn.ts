import { setImmediate } from 'node:timers/promises';

import { takeTurns } from '@bahi/core/books';

const inTurn = takeTurns();

/**
 * Lets one caller through in each turn of the event loop, in order. SQLite blocks the loop, and
 * Node accepts one connection a turn, so a busy server would otherwise leave newcomers to time out.
 */
export function waitForTurn(): Promise<void> {
  return inTurn(() => setImmediate());
}
