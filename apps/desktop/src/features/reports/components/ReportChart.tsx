import { BarChart } from '@mantine/charts';
import { Box, Progress, Text } from '@mantine/core';
import { Fragment, type ReactNode } from 'react';

import { useText } from '@/providers/text';
import { formatPercent, formatRupees } from '@bahi/core/money';

import type { Chart, ChartPoint } from '@bahi/core/reports';

function Comparison({ points }: { points: ChartPoint[] }): ReactNode {
  const largest = Math.max(1, ...points.map((point) => Math.abs(point.amount)));
  return (
    <Box
      display="grid"
      style={{
        gridTemplateColumns: 'fit-content(50%) 1fr auto',
        gap: '6px 12px',
        alignItems: 'center',
      }}
    >
      {points.map(({ label, amount, share }, index) => (
        <Fragment key={index}>
          <Text size="sm" c="dimmed" lineClamp={2}>
            {label}
          </Text>
          <Progress
            aria-hidden
            value={(100 * Math.abs(amount)) / largest}
            color={amount < 0 ? 'var(--bad)' : 'var(--accent)'}
            bg="var(--divider)"
          />
          <Text size="sm" fw={500} ta="right">
            {share === undefined ? formatRupees(amount) : formatPercent(share)}
          </Text>
        </Fragment>
      ))}
    </Box>
  );
}

export function ReportChart({
  chart: { kind, points },
  height,
}: {
  chart: Chart;
  height: number;
}): ReactNode {
  const t = useText();
  if (kind === 'comparison') return <Comparison points={points} />;

  return (
    <BarChart
      h={height}
      pl="xs"
      data={points}
      dataKey="label"
      series={[{ name: 'amount', label: t('common.amount'), color: 'var(--accent)' }]}
      valueFormatter={(amount) => formatRupees(Math.round(amount))}
      tickLine="none"
      gridColor="var(--divider)"
      maxBarWidth={28}
      barProps={{ radius: [4, 4, 0, 0] }}
      yAxisProps={{ width: 'auto', tickCount: 3, allowDecimals: false }}
    />
  );
}
