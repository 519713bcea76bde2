import { StyleSheet } from 'react-native';

import { Column, Icon, Row, Tappable, Text } from '@/components';
import { useText } from '@/providers/text';
import { layout, radius, TOUCH_SIZE, useTheme } from '@/theme';
import { withKey } from '@bahi/core/payments';

import type { ReactNode } from 'react';

const ERASE = 'erase';

/** Three rows where a dial pad has four, which leaves more of the khata in sight. */
const KEYS = [
  ['1', '2', '3', ERASE],
  ['4', '5', '6', '.'],
  ['7', '8', '9', '0'],
];

interface AmountKeysProps {
  amount: string;
  onChange: (amount: string) => void;
}

export function AmountKeys({ amount, onChange }: AmountKeysProps): ReactNode {
  const t = useText();
  const { colors } = useTheme();
  const look = [styles.key, layout.centre, { backgroundColor: colors.page }];

  function renderKey(key: string): ReactNode {
    if (key === ERASE) {
      return (
        <Tappable
          key={key}
          aria-label={t('payments.erase')}
          style={look}
          onPress={() => onChange(amount.slice(0, -1))}
          onLongPress={() => onChange('')}
        >
          <Icon name="backspace-outline" tone="text" size={24} />
        </Tappable>
      );
    }
    return (
      <Tappable key={key} style={look} onPress={() => onChange(withKey(amount, key))}>
        <Text variant="title">{key}</Text>
      </Tappable>
    );
  }

  return (
    <Column gap="xs">
      {KEYS.map((keys) => (
        <Row key={keys.join()} gap="xs">
          {keys.map(renderKey)}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  key: { flex: 1, minHeight: TOUCH_SIZE, borderRadius: radius.control },
});
