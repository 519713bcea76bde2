import { ScrollView, StyleSheet, View } from 'react-native';

import { layout, space, useTheme } from '@/theme';

import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { useChosenInSight } from './useChosenInSight';

import type { ChoiceProps } from '../form/option';
import type { ReactNode } from 'react';

/** Underlined tabs that head a screen with several parts. */
export function TopTabs<Value>({ options, value, onChange }: ChoiceProps<Value>): ReactNode {
  const { colors } = useTheme();
  const [row, noteLayout] = useChosenInSight(options.findIndex((option) => option.value === value));

  return (
    <View role="tablist" style={[styles.bar, { borderColor: colors.divider }]}>
      <ScrollView
        ref={row}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tabs}
      >
        {options.map((option, index) => {
          const active = option.value === value;
          const underline = active && { borderColor: colors.brand };
          return (
            <Tappable
              key={option.label}
              role="tab"
              onLayout={(event) => noteLayout(index, event)}
              aria-selected={active}
              style={[styles.tab, layout.centre, underline]}
              onPress={() => onChange(option.value)}
            >
              <Text variant="strong" tone={active ? 'brand' : 'secondary'}>
                {option.label}
              </Text>
            </Tappable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1, marginBottom: space.md },
  tabs: { flexGrow: 1, paddingHorizontal: space.sm },
  tab: {
    flexGrow: 1,
    minHeight: 56,
    paddingHorizontal: space.sm,
    borderBottomWidth: 3,
    borderColor: 'transparent',
  },
});
