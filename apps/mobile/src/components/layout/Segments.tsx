import { StyleSheet, View } from 'react-native';

import { layout, radius, space, useTheme } from '@/theme';

import { Text } from '../Text';
import { TabStrip } from './TabStrip';

import type { ChoiceProps } from '../form/option';
import type { ReactNode } from 'react';

/** A segmented filter. */
export function Segments<Value>(choice: ChoiceProps<Value>): ReactNode {
  const { colors } = useTheme();

  function renderTab(label: string, selected: boolean): ReactNode {
    return (
      <View style={[styles.segment, layout.centre, selected && { backgroundColor: colors.card }]}>
        <Text variant="smallStrong" tone={selected ? 'brand' : 'secondary'}>
          {label}
        </Text>
      </View>
    );
  }

  return (
    <View style={styles.track}>
      <TabStrip {...choice} ground={colors.tint.neutral} renderTab={renderTab} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.control, overflow: 'hidden' },
  segment: {
    flexGrow: 1,
    marginVertical: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radius.control - space.xs,
  },
});
