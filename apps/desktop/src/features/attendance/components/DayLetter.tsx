import { Box } from '@mantine/core';

import { DAY_LOOKS } from '../marks';
import classes from './Attendance.module.css';

import type { WorkDay } from '@bahi/core/records';
import type { ReactNode } from 'react';

/** "Present" is drawn quietly, so that every other day stands out. */
export function DayLetter({ status }: Pick<WorkDay, 'status'>): ReactNode {
  const { letter, tone } = DAY_LOOKS[status];
  const look = status === 'present' ? { fw: 400 } : { bg: `var(--tint-${tone})` };
  return (
    <Box component="span" className={classes.letter} c={`var(--${tone})`} {...look}>
      {letter}
    </Box>
  );
}
