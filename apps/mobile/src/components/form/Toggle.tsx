import { Switch, View } from 'react-native';

import { TOUCH_SIZE, useTheme } from '@/theme';

import { Column, Row } from '../layout/Stacks';
import { Tappable } from '../Tappable';
import { Text } from '../Text';

import type { ReactNode } from 'react';

export interface ToggleProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
}

/** The whole row takes the tap, since a switch alone is too small for a thumb. */
export function Toggle({ label, hint, value, onChange }: ToggleProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Tappable
      role="switch"
      aria-label={label}
      accessibilityHint={hint}
      aria-checked={value}
      onPress={() => onChange(!value)}
    >
      <Row style={{ minHeight: TOUCH_SIZE }}>
        <Column gap="none" fill>
          <Text>{label}</Text>
          {!!hint && (
            <Text variant="small" tone="secondary">
              {hint}
            </Text>
          )}
        </Column>
        <View aria-hidden style={{ pointerEvents: 'none' }}>
          <Switch
            value={value}
            thumbColor={colors.onHero}
            trackColor={{ true: colors.accent, false: colors.placeholder }}
          />
        </View>
      </Row>
    </Tappable>
  );
}
