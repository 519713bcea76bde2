import { Text } from '@mantine/core';
import { IoChevronBack, IoChevronForward } from 'react-icons/io5';

import { IconButton, Segments } from '@/components';
import { useToday } from '@/providers/session';
import { useText } from '@/providers/text';
import { periodAfter, periodBefore, RETURN_SPANS, returnPeriod, spanOf } from '@bahi/core/reports';
import { monthsName } from '@bahi/i18n';

import type { Period } from '@bahi/core/dates';
import type { ReactNode } from 'react';

export function ReturnPeriodPicker({
  period,
  onChange,
}: {
  period: Period;
  onChange: (period: Period) => void;
}): ReactNode {
  const t = useText();
  const today = useToday();
  const isOver = period.to < today;

  return (
    <>
      <Segments
        options={RETURN_SPANS.map((value) => ({ value, label: t(`reports.gstr1.${value}`) }))}
        value={spanOf(period)}
        onChange={(span) => onChange(returnPeriod(span, isOver ? period.to : today))}
      />
      <IconButton
        variant="default"
        icon={IoChevronBack}
        label={t('reports.gstr1.earlier')}
        onClick={() => onChange(periodBefore(period))}
      />
      <Text size="sm" fw={600} miw={124} ta="center" aria-live="polite">
        {monthsName(t, period)}
      </Text>
      <IconButton
        variant="default"
        icon={IoChevronForward}
        label={t('reports.gstr1.later')}
        disabled={!isOver}
        onClick={() => onChange(periodAfter(period))}
      />
    </>
  );
}
