import { StyleSheet, View } from 'react-native';

import { Column, Row, Text } from '@/components';
import { radius, space, useTheme } from '@/theme';
import { formatMoney, formatPercent, HUNDRED_PERCENT } from '@bahi/core/money';

import type { ChartPoint } from '@bahi/core/reports';
import type { ReactNode } from 'react';

/** A few named amounts side by side, drawn on a HeroCard. */
export function BarChart({ points }: { points: ChartPoint[] }): ReactNode {
  const { colors } = useTheme();
  const highest = Math.max(1, ...points.map((point) => point.amount));
  const lengthOf = (amount: number, share?: number): number =>
    share === undefined ? Math.max(0, amount) / highest : share / HUNDRED_PERCENT;
  const paint = [styles.bar, { backgroundColor: colors.onHero }];

  return (
    <Column gap="sm">
      {points.map(({ label, amount, share }, index) => (
        <Column key={index} gap="xs" accessible>
          <Row wrap gap="none">
            <Text variant="small" tone="onHero" numberOfLines={1} style={styles.label}>
              {label}
            </Text>
            <Text variant="smallStrong" tone="onHero" align="right" style={styles.figure}>
              {share === undefined ? formatMoney(amount) : formatPercent(share)}
            </Text>
          </Row>
          <View>
            <View style={[paint, StyleSheet.absoluteFill, styles.track]} />
            <View style={[paint, { width: `${100 * lengthOf(amount, share)}%` }]} />
          </View>
        </Column>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1, paddingRight: space.sm },
  figure: { flexGrow: 1 },
  bar: { height: space.xs, borderRadius: radius.round },
  track: { opacity: 0.25 },
});
