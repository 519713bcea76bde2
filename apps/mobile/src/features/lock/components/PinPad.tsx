import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Icon, Row, Tappable, Text, useAnnouncement } from '@/components';
import { useText } from '@/providers/text';
import { layout, radius, space, useTheme } from '@/theme';

import { PIN_LENGTH } from '../pin';

interface PinPadProps {
  title: string;
  error?: string;
  onComplete: (pin: string) => unknown;
  /** Fills the corner to the left of the zero. */
  corner?: ReactNode;
}

const DIGIT_ROWS = ['123', '456', '789'];

export function PinPad({ title, error, onComplete, corner }: PinPadProps): ReactNode {
  const t = useText();
  const { colors } = useTheme();
  const [pin, setPin] = useState('');
  const progress = t('lock.digitsEntered', { done: pin.length });
  useAnnouncement(pin === '' ? (error ?? title) : progress);

  async function enter(digit: string): Promise<void> {
    if (pin.length === PIN_LENGTH) return;
    const entered = pin + digit;
    setPin(entered);
    if (entered.length < PIN_LENGTH) return;
    try {
      await onComplete(entered);
    } finally {
      setPin('');
    }
  }

  function digitKey(digit: string): ReactNode {
    return (
      <Tappable
        key={digit}
        onPress={() => enter(digit)}
        style={[styles.key, layout.centre, { backgroundColor: colors.tint.neutral }]}
      >
        <Text variant="title">{digit}</Text>
      </Tappable>
    );
  }

  return (
    <Column align="center">
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Row gap="lg" accessible aria-label={progress}>
        {Array.from({ length: PIN_LENGTH }, (_, place) => (
          <View
            key={place}
            style={[
              styles.dot,
              { backgroundColor: place < pin.length ? colors.brand : colors.border },
            ]}
          />
        ))}
      </Row>
      <Text variant="small" tone="bad" align="center" style={styles.error}>
        {error}
      </Text>
      {DIGIT_ROWS.map((digits) => (
        <Row key={digits}>{[...digits].map(digitKey)}</Row>
      ))}
      <Row>
        <View style={[styles.key, layout.centre]}>{corner}</View>
        {digitKey('0')}
        <Tappable
          aria-label={t('lock.erase')}
          onPress={() => setPin(pin.slice(0, -1))}
          disabled={pin.length === PIN_LENGTH}
          style={[styles.key, layout.centre]}
        >
          <Icon name="backspace-outline" size={24} />
        </Tappable>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  dot: { width: space.lg, height: space.lg, borderRadius: radius.round },
  error: { minHeight: space.xl },
  key: { width: 84, height: 60, borderRadius: radius.card },
});
