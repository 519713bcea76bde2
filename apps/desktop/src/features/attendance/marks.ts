import type { WorkDay } from '@bahi/core/records';
import type { Tone } from '@bahi/theme';

/** The letter that a day shows in every language, which is also the key that marks it. */
export const DAY_LOOKS: Record<WorkDay['status'], { letter: string; tone: Tone }> = {
  present: { letter: 'P', tone: 'good' },
  absent: { letter: 'A', tone: 'bad' },
  halfDay: { letter: 'H', tone: 'warning' },
  paidLeave: { letter: 'L', tone: 'brand' },
  unpaidLeave: { letter: 'U', tone: 'bad' },
  holiday: { letter: 'O', tone: 'neutral' },
  weeklyOff: { letter: '–', tone: 'neutral' },
};
