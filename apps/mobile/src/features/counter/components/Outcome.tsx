import { StyleSheet } from 'react-native';

import { Row, Text } from '@/components';
import { layout, radius, space, type Tone, useTheme } from '@/theme';
import { formatRupees, type Paise } from '@bahi/core/money';

import type { ReactNode } from 'react';

interface OutcomeProps {
  label: string;
  amount: Paise;
  tone: Tone;
}

/** The change or the udhaar, large enough to read while counting notes. */
export function Outcome({ label, amount, tone }: OutcomeProps): ReactNode {
  const { colors } = useTheme();
  const value = formatRupees(amount);
  return (
    <Row
      accessible
      aria-label={`${label} ${value}`}
      style={[styles.outcome, { backgroundColor: colors.tint[tone] }]}
    >
      <Text variant="strong" tone={tone} style={layout.fill}>
        {label}
      </Text>
      <Text variant="headline" tone={tone}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  outcome: { paddingHorizontal: space.md, paddingVertical: space.xs, borderRadius: radius.control },
});
