import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type Option, OptionSheet, Row, Tappable, Text } from '@/components';
import { useText } from '@/providers/text';
import { layout, radius, space, TOUCH_SIZE, useTheme } from '@/theme';
import { type GaveOrGot, type Handed, modeOptions } from '@bahi/core/payments';

interface GaveOrGotButtonProps {
  direction: GaveOrGot;
  handed: Handed;
  onHanded: (handed: Handed) => void;
  onPress: () => unknown;
}

/** Its face saves the entry. Its arrow changes what was handed over: goods, cash, UPI and so on. */
export function GaveOrGotButton({
  direction,
  handed,
  onHanded,
  onPress,
}: GaveOrGotButtonProps): ReactNode {
  const t = useText();
  const { colors } = useTheme();
  const [choosing, setChoosing] = useState(false);
  const ground = { backgroundColor: direction === 'gave' ? colors.bad : colors.good };
  const question = t(`payments.what.${direction}`);
  const options: Option<Handed>[] = [
    { value: 'goods', label: t('payments.goods') },
    ...modeOptions(t),
  ];
  const chosen = options.find((option) => option.value === handed)?.label;

  return (
    <Row fill align="stretch" style={styles.button}>
      <Tappable
        aria-label={t(`parties.${direction}`)}
        accessibilityHint={chosen}
        style={[styles.face, layout.centre, ground]}
        onPress={onPress}
      >
        <Text variant="strong" tone="onFill" numberOfLines={1} adjustsFontSizeToFit>
          {t(`parties.${direction}`)}
        </Text>
        <Text variant="label" tone="onFill" numberOfLines={1} adjustsFontSizeToFit>
          {chosen}
        </Text>
      </Tappable>
      <Tappable
        aria-label={question}
        style={[styles.arrow, layout.centre, ground]}
        onPress={() => setChoosing(true)}
      >
        <Icon name="chevron-down" tone="onFill" />
      </Tappable>
      {choosing && (
        <OptionSheet
          title={question}
          options={options}
          value={handed}
          onChange={onHanded}
          onClose={() => setChoosing(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { gap: 1, minHeight: 56, borderRadius: radius.control, overflow: 'hidden' },
  face: { flex: 1, padding: space.xs },
  arrow: { width: TOUCH_SIZE },
});
