import { StyleSheet, View } from 'react-native';

import { layout, radius, space, TOUCH_SIZE, useTheme } from '@/theme';

import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

import type { Action } from './Button';
import type { ReactNode } from 'react';

export function Chip({
  label,
  icon,
  onPress,
  selected,
}: Action & { selected?: boolean }): ReactNode {
  const { colors } = useTheme();
  const ink = selected ? 'brand' : 'secondary';
  const look = selected
    ? { backgroundColor: colors.tint.brand, borderColor: colors.brand }
    : { backgroundColor: colors.card, borderColor: colors.border };

  return (
    <Tappable aria-label={label} aria-selected={selected} onPress={onPress} style={styles.target}>
      <View style={[styles.chip, layout.centre, look]}>
        {icon && <Icon name={icon} tone={ink} size={16} />}
        <Text variant="smallStrong" tone={ink} style={layout.shrink}>
          {label}
        </Text>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE, maxWidth: 280, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    gap: space.xs,
    minHeight: 38,
    paddingHorizontal: space.md,
    borderRadius: radius.round,
    borderWidth: 1,
  },
});
