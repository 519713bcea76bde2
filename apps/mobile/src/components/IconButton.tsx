import { StyleSheet } from 'react-native';

import { layout, radius, type Tone, TOUCH_SIZE, useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

import type { ReactNode } from 'react';

interface IconButtonProps {
  icon: IconName;
  /** Read out by screen readers. */
  label: string;
  onPress: () => unknown;
  /** Gives it a tinted ground. */
  tone?: Tone;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, tone, disabled }: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Tappable
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.button, layout.centre, tone && { backgroundColor: colors.tint[tone] }]}
    >
      <Icon name={icon} tone={tone ?? 'text'} size={24} faded={disabled} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { width: TOUCH_SIZE, height: TOUCH_SIZE, borderRadius: radius.control },
});
