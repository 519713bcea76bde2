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
  /** There can be no more. */
  isFull?: boolean;
}

type StepButtonProps = Pick<StepperProps, 'name' | 'onStep'> & { step: 1 | -1; disabled?: boolean };

export function StepButton({ name, step, onStep, disabled }: StepButtonProps): ReactNode {
  const t = useText();
  return (
    <IconButton
      icon={step > 0 ? 'add' : 'remove'}
      tone="brand"
      label={t(step > 0 ? 'common.oneMore' : 'common.oneLess', { name })}
      disabled={disabled}
      onPress={() => onStep(step)}
    />
  );
}

export function Stepper({ name, text, onStep, onPressText, isFull }: StepperProps): ReactNode {
  const count = (
    <Text variant="strong" align="center" style={styles.count}>
      {text}
    </Text>
  );
  return (
    <Row gap="none">
      <StepButton name={name} step={-1} onStep={onStep} />
      {onPressText ? (
        <Tappable onPress={onPressText} style={[layout.centre, styles.target]}>
          {count}
        </Tappable>
      ) : (
        count
      )}
      <StepButton name={name} step={1} onStep={onStep} disabled={isFull} />
    </Row>
  );
}

const styles = StyleSheet.create({
  count: { minWidth: TOUCH_SIZE, paddingHorizontal: space.xs },
  target: { minHeight: TOUCH_SIZE },
});
