import type { Clock, Day } from '../src/dates';

export interface TestClock extends Clock {
  /** Moves to that day in India, at 10 in the morning unless told. */
  setDay(day: Day, time?: string): void;
  advance(milliseconds: number): void;
}

export const TEST_DAY: Day = '2027-01-07';

export function testClock(firstDay: Day = TEST_DAY): TestClock {
  let now = 0;
  const clock: TestClock = {
    now: () => now,
    setDay: (day, time = '10:00') => {
      now = Date.parse(`${day}T${time}:00+05:30`);
    },
    advance: (milliseconds) => {
      now += milliseconds;
    },
  };
  clock.setDay(firstDay);
  return clock;
}
