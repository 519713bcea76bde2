import { View } from 'react-native';

import { layout, radius, useTheme } from '@/theme';

import { Text } from './Text';

import type { ReactNode } from 'react';

/** Sizes and units, as in "Besan 500 g", are too short to count as words. */
function initialsOf(name: string): string {
  const words = name.split(/[\s(),.&"'-]+/).filter((word) => /^\D{3}/.test(word));
  return words
    .slice(0, 2)
    .map(([first]) => first)
    .join('')
    .toUpperCase();
}

export function Avatar({ name, size = 44 }: { name: string; size?: number }): ReactNode {
  const { colors } = useTheme();
  const shape = { width: size, height: size, borderRadius: radius.round };
  return (
    <View aria-hidden style={[layout.centre, shape, { backgroundColor: colors.tint.brand }]}>
      <Text variant="strong" tone="brand" allowFontScaling={false}>
        {initialsOf(name) || name.slice(0, 1)}
      </Text>
    </View>
  );
}
