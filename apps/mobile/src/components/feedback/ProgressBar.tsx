import { StyleSheet, View } from 'react-native';

import { radius, space, type Tone, useTheme } from '@/theme';

import type { ReactNode } from 'react';

interface ProgressBarProps {
  /** Read out by screen readers. */
  label: string;
  done: number;
  total: number;
  tone?: Tone;
}

export function ProgressBar({ label, done, total, tone = 'brand' }: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  const percent = total > 0 ? Math.round(100 * Math.min(done / total, 1)) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.tint.neutral }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[tone] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: space.sm, borderRadius: radius.round, alignSelf: 'stretch' },
});
