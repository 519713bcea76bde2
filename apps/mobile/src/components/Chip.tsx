import { StyleSheet, View } from 'react-native';

import { layout, space, TOUCH_SIZE, useTheme } from '@/theme';

import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

import type { Action } from './Button';
import type { ReactNode } from 'react';

const HEIGHT = 38;

interface ChipProps extends Action {
  selected?: boolean;
}

export function Chip({ label, icon, onPress, selected }: ChipProps): ReactNode {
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
  target: {
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    maxWidth: 252,
    paddingVertical: space.xs,
    justifyContent: 'center',
  },
  chip: {
    flexDirection: 'row',
    gap: space.xs,
    minHeight: HEIGHT,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: HEIGHT / 2,
    borderWidth: 1,
  },
});
