import { type Day, daysBetween, plusDays, plusMonths } from '../dates';

import type { Schedule } from '../records';

// A schedule's dates are its turns, and the first is turn 0.

type Rhythm = Pick<Schedule, 'frequency' | 'firstDate'>;

const LONGEST_GAP_DAYS = { weekly: 7, monthly: 31 };

export function dateOfTurn({ frequency, firstDate }: Rhythm, turn: number): Day {
  return frequency === 'weekly' ? plusDays(firstDate, 7 * turn) : plusMonths(firstDate, turn);
}

/** The first turn that falls on this day or later. */
export function turnFrom(rhythm: Rhythm, day: Day): number {
  const days = Math.max(0, daysBetween(rhythm.firstDate, day));
  let turn = Math.floor(days / LONGEST_GAP_DAYS[rhythm.frequency]);
  while (dateOfTurn(rhythm, turn) < day) turn += 1;
  return turn;
}

/** The earliest turn that may get a draft. */
export function firstTurnOf(schedule: Schedule): number {
  return turnFrom(schedule, schedule.notBefore ?? schedule.firstDate);
}
