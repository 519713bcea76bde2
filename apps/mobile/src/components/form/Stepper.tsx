import { StyleSheet } from 'react-native';

import { useText } from '@/providers/text';
import { layout, space, TOUCH_SIZE } from '@/theme';

import { IconButton } from '../IconButton';
import { Row } from '../layout/Stacks';
import { Tappable } from '../Tappable';
import { Text } from '../Text';

import type { ReactNode } from 'react';

interface StepperProps {
  /** What is being counted, for screen readers. */
  name: string;
  text: string;
  onStep: (step: 1 | -1) => unknown;
  /** Tapping the number, to type one instead. */
  onPressText?: () => unknown;
}

export function Stepper({ name, text, onStep, onPressText }: StepperProps): ReactNode {
  const t = useText();
  const count = (
    <Text variant="strong" align="center" style={styles.count}>
      {text}
    </Text>
  );
  return (
    <Row gap="none">
      <IconButton
        icon="remove"
        tone="brand"
        label={t('common.oneLess', { name })}
        onPress={() => onStep(-1)}
      />
      {onPressText ? (
        <Tappable onPress={onPressText} style={[layout.centre, styles.target]}>
          {count}
        </Tappable>
      ) : (
        count
      )}
      <IconButton
        icon="add"
        tone="brand"
        label={t('common.oneMore', { name })}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  count: { minWidth: TOUCH_SIZE, paddingHorizontal: space.xs },
  target: { minHeight: TOUCH_SIZE },
});
