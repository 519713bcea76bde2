import { StyleSheet, View } from 'react-native';

import { layout, space, useTheme } from '@/theme';

import { Text } from '../Text';
import { useIsNarrow } from '../useIsNarrow';
import { TabStrip } from './TabStrip';

import type { ChoiceProps } from '../form/option';
import type { ReactNode } from 'react';

/** Underlined tabs that head a screen with several parts. */
export function TopTabs<Value>(choice: ChoiceProps<Value>): ReactNode {
  const { colors } = useTheme();
  const isNarrow = useIsNarrow();

  function renderTab(label: string, selected: boolean): ReactNode {
    return (
      <View style={[styles.tab, layout.centre, selected && { borderColor: colors.brand }]}>
        <Text variant={isNarrow ? 'smallStrong' : 'strong'} tone={selected ? 'brand' : 'secondary'}>
          {label}
        </Text>
      </View>
    );
  }

  return (
    <View style={[styles.bar, { borderColor: colors.divider }]}>
      <TabStrip {...choice} ground={colors.page} renderTab={renderTab} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1, marginBottom: space.md },
  tab: {
    flexGrow: 1,
    minHeight: 56,
    paddingHorizontal: 6,
    borderBottomWidth: 3,
    borderColor: 'transparent',
  },
});
