import { Column, Text } from '@/components';
import { useText } from '@/providers/text';
import { toLocalDate } from '@bahi/core/dates';
import { formatRupees } from '@bahi/core/money';

import { ColumnChart } from './ColumnChart';
import { useSalesTrend } from '../hooks/useSalesTrend';

import type { ReactNode } from 'react';

/** The last week's sales, for Home's HeroCard. A week without any draws nothing. */
export function SalesTrend(): ReactNode {
  const t = useText();
  const trend = useSalesTrend().data;
  if (!trend?.days.some((day) => day.bills > 0)) return null;

  const points = trend.days.map(({ date, total }) => ({
    label: String(toLocalDate(date).getDate()),
    amount: total,
  }));
  return (
    <Column gap="xs">
      <ColumnChart points={points} stressLast />
      <Text variant="small" tone="onHero">
        {t('reports.lastWeek', { amount: formatRupees(trend.total) })}
      </Text>
    </Column>
  );
}
