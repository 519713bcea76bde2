import { Group, Text } from '@mantine/core';
import { IoChevronBack, IoChevronForward } from 'react-icons/io5';

import { useText } from '@/providers/text';
import { type Month, monthOf, monthPeriod, plusMonths } from '@bahi/core/dates';
import { monthName } from '@bahi/i18n';

import { IconButton } from '../Button';

import type { ReactNode } from 'react';
import type { IconType } from 'react-icons';

export function MonthStepper({
  value,
  onChange,
}: {
  value: Month;
  onChange: (month: Month) => void;
}): ReactNode {
  const t = useText();

  function step(months: number, icon: IconType): ReactNode {
    const month = monthOf(plusMonths(monthPeriod(value).from, months));
    return (
      <IconButton
        variant="default"
        icon={icon}
        label={monthName(t, month)}
        onClick={() => onChange(month)}
      />
    );
  }

  return (
    <Group gap={4} wrap="nowrap">
      {step(-1, IoChevronBack)}
      <Text size="sm" fw={600} miw={132} ta="center" aria-live="polite">
        {monthName(t, value)}
      </Text>
      {step(1, IoChevronForward)}
    </Group>
  );
}
