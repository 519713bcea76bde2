import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { radius, space, useTheme } from '@/theme';

import { Tappable } from '../Tappable';

import type { ReactNode } from 'react';

interface CardProps {
  /** Has screen readers read the card as this one phrase. */
  label?: string;
  onPress?: () => unknown;
  /** Tells screen readers that a card which can be tapped is chosen. */
  selected?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ label, onPress, selected, style, children }: CardProps): ReactNode {
  const { colors } = useTheme();
  const look = [styles.card, { backgroundColor: colors.card, borderColor: colors.divider }, style];
  if (!onPress)
    return (
      <View accessible={!!label} aria-label={label} style={look}>
        {children}
      </View>
    );
  return (
    <Tappable aria-label={label} aria-selected={selected} onPress={onPress} style={look}>
      {children}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.lg, gap: space.md, borderRadius: radius.card, borderWidth: 1 },
});
