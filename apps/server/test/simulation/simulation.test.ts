import fc from 'fast-check';
import { test } from 'vitest';

import { expectClosingInvariants } from './invariants';
import { FAULTS } from './network';
import { type DeviceName, type Happening, startSimulation, type Step } from './simulation';
import { WORK, type WorkName } from './work';
import { DAY } from '../../src/durations';

const HISTORIES = Number(process.env.HISTORIES ?? 40);

/** The last device to catch up frees the numbers, and a clash found then takes a third pass. */
const CLOSING_SYNCS: DeviceName[] = ['a', 'b', 'c', 'a', 'b', 'c', 'a', 'b', 'c'];

const on = fc.constantFrom<DeviceName>('a', 'b', 'c');
const pick = fc.nat(5);
const skew = fc.constantFrom(0, -3000, 3000, -DAY, DAY);

const work = fc.record({
  do: fc.constant('work'),
  on,
  work: fc.constantFrom<WorkName>('sell', 'issueDraft', ...(Object.keys(WORK) as WorkName[])),
  pick,
});

const happening: fc.Arbitrary<Happening> = fc.oneof(
  { weight: 16, arbitrary: work },
  fc.record({ do: fc.constant('backUp') }),
  fc.record({ do: fc.constant('restore'), pick }),
  fc.record({ do: fc.constant('deliverStragglers') }),
);

const calls = fc.array(fc.oneof(fc.constant('delivered'), fc.constantFrom(...FAULTS), happening), {
  maxLength: 3,
});

const step: fc.Arbitrary<Step> = fc.oneof(
  { weight: 8, arbitrary: happening },
  { weight: 6, arbitrary: fc.record({ do: fc.constant('sync'), on, calls }) },
  fc.record({ do: fc.constant('crashInSync'), on, afterStatements: fc.nat(80) }),
);

const skews = fc.record({ a: skew, b: skew, c: skew });
const history = fc.array(step, { maxLength: 60, size: 'max' });

async function playOut(clockSkews: Record<DeviceName, number>, steps: Step[]) {
  const simulation = await startSimulation(clockSkews);
  try {
    for (const each of steps) await simulation.take(each);
    for (const name of CLOSING_SYNCS) await simulation.take({ do: 'sync', on: name, calls: [] });
    await expectClosingInvariants(simulation);
  } finally {
    await simulation.close();
  }
}

test('no history of faults loses a bill, a payment or a number', { timeout: 0 }, async () => {
  await fc.assert(fc.asyncProperty(skews, history, playOut), { numRuns: HISTORIES });
});
