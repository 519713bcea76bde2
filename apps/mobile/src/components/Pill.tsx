import { StyleSheet, View } from 'react-native';

import { radius, space, type Tone, useTheme } from '@/theme';

import { Text } from './Text';

import type { ReactNode } from 'react';

export function Pill({ label, tone }: { label: string; tone: Tone }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.pill, { backgroundColor: colors.tint[tone] }]}>
      <Text variant="label" tone={tone} align="center">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    borderRadius: radius.control,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    flexShrink: 1,
  },
});
