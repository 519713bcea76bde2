import { Group } from '@mantine/core';

import { useText } from '@/providers/text';
import { DAY_STATUSES } from '@bahi/core/records';

import { DayLetter } from './DayLetter';

import type { ReactNode } from 'react';

export function Legend(): ReactNode {
  const t = useText();
  return (
    <Group gap="8px 24px" px="xs">
      {DAY_STATUSES.map((status) => (
        <Group key={status} gap={6} c="dimmed">
          <DayLetter status={status} />
          {t(`payroll.days.${status}`)}
        </Group>
      ))}
    </Group>
  );
}
