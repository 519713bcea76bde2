import { StyleSheet, View } from 'react-native';

import { Column, Row, Text } from '@/components';
import { layout, space, useTheme } from '@/theme';
import { formatRupees, type Paise, sumOf } from '@bahi/core/money';

import type { ReactNode } from 'react';

const HEIGHT = 56;
const STUB_HEIGHT = 2;

/** If the labels come to more characters than this, only the first and the last are shown. */
const ROOM_FOR_LABELS = 28;

interface ColumnChartProps {
  points: { label: string; amount: Paise }[];
  /** Dims all but the last column, which is today's. */
  stressLast?: boolean;
}

/** Amounts over time, drawn on a HeroCard. */
export function ColumnChart({ points, stressLast }: ColumnChartProps): ReactNode {
  const { colors } = useTheme();
  const highest = Math.max(1, ...points.map((point) => point.amount));
  const last = points.length - 1;
  const few = sumOf(points, (point) => point.label.length) <= ROOM_FOR_LABELS;
  const labelled = points.filter((_, index) => few || index === 0 || index === last);
  const gap = few ? space.sm : 2;
  const spoken = points
    .filter((point) => point.amount !== 0)
    .map((point) => `${point.label}: ${formatRupees(point.amount)}`);

  return (
    <Column gap="xs" accessible role="img" aria-label={spoken.join(', ')}>
      <Row align="flex-end" style={{ height: HEIGHT, gap }}>
        {points.map(({ label, amount }, index) => (
          <View
            key={label}
            style={[
              styles.column,
              {
                height: Math.max(STUB_HEIGHT, (HEIGHT * amount) / highest),
                backgroundColor: colors.onHero,
                opacity: amount <= 0 || (stressLast && index < last) ? 0.4 : 0.95,
              },
            ]}
          />
        ))}
      </Row>
      <Row justify="space-between" style={{ gap }}>
        {labelled.map(({ label }) => (
          <Text
            key={label}
            variant="label"
            tone="onHero"
            align="center"
            numberOfLines={1}
            style={few && layout.fill}
          >
            {label}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, borderTopLeftRadius: space.xs, borderTopRightRadius: space.xs },
});
