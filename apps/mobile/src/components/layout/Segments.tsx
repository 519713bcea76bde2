import { ScrollView, StyleSheet, View } from 'react-native';

import { layout, radius, space, TOUCH_SIZE, useTheme } from '@/theme';

import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { useChosenInSight } from './useChosenInSight';

import type { ChoiceProps } from '../form/option';
import type { ReactNode } from 'react';

/** A segmented filter. It scrolls sideways when its labels need more room than there is. */
export function Segments<Value>({ options, value, onChange }: ChoiceProps<Value>): ReactNode {
  const { colors } = useTheme();
  const [row, noteLayout] = useChosenInSight(options.findIndex((option) => option.value === value));

  return (
    <View role="tablist" style={[styles.track, { backgroundColor: colors.tint.neutral }]}>
      <ScrollView
        ref={row}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.segments}
      >
        {options.map((option, index) => {
          const selected = option.value === value;
          return (
            <Tappable
              key={String(option.value)}
              role="tab"
              onLayout={(event) => noteLayout(index, event)}
              aria-selected={selected}
              onPress={() => onChange(option.value)}
              style={styles.target}
            >
              <View
                style={[
                  styles.segment,
                  layout.centre,
                  selected && { backgroundColor: colors.card },
                ]}
              >
                <Text variant="smallStrong" tone={selected ? 'brand' : 'secondary'}>
                  {option.label}
                </Text>
              </View>
            </Tappable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.control, overflow: 'hidden' },
  segments: { flexGrow: 1, paddingHorizontal: space.xs },
  target: { flexGrow: 1, minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE, paddingVertical: space.xs },
  segment: { flexGrow: 1, paddingHorizontal: space.sm, borderRadius: radius.control - space.xs },
});
