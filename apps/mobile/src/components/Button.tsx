import { ActivityIndicator, StyleSheet } from 'react-native';

import { layout, radius, space, type Tone, TOUCH_SIZE, useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Row } from './layout/Stacks';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { useIsNarrow, useIsOneColumn } from './useIsNarrow';

import type { ReactNode } from 'react';

/** Something a person can do, wherever it is drawn. */
export interface Action {
  label: string;
  icon?: IconName;
  onPress: () => unknown;
}

interface ButtonProps extends Action {
  variant?: 'filled' | 'tinted' | 'plain';
  tone?: Tone;
  disabled?: boolean;
  /** Shares a row equally with its neighbours. On a narrow screen that leaves no room for an icon. */
  fill?: boolean;
}

export function Button({
  label,
  icon,
  onPress,
  variant = 'filled',
  tone = 'brand',
  disabled,
  fill,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const looks = {
    filled: { ground: colors[tone], ink: 'onFill' },
    tinted: { ground: colors.tint[tone], ink: tone },
    plain: { ground: 'transparent', ink: tone },
    disabled: { ground: colors.divider, ink: 'placeholder' },
  } as const;
  const { ground, ink } = looks[disabled ? 'disabled' : variant];
  const isNarrow = useIsNarrow();
  const isCramped = useIsOneColumn() || (isNarrow && fill);

  return (
    <Tappable
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.button, layout.centre, fill && styles.sharing, { backgroundColor: ground }]}
    >
      {(working) => (
        <>
          <Row gap="sm" style={[layout.shrink, working && styles.unseen]}>
            {!isCramped && icon && <Icon name={icon} tone={ink} />}
            <Text variant="strong" tone={ink} align="center" style={layout.shrink}>
              {label}
            </Text>
          </Row>
          {working && <ActivityIndicator color={colors[ink]} style={StyleSheet.absoluteFill} />}
        </>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    minHeight: TOUCH_SIZE,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
  // The label keeps its room, so that the button stays the same size while it works.
  unseen: { opacity: 0 },
  sharing: { flex: 1, paddingHorizontal: space.xs },
});
