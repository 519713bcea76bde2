import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { space, TOUCH_SIZE } from '@/theme';

import { Icon } from '../Icon';
import { Row } from '../layout/Stacks';
import { Tappable } from '../Tappable';

import type { ReactNode } from 'react';

interface CheckRowProps {
  checked: boolean;
  onPress: () => unknown;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Laid out in a row after the box. */
  children: ReactNode;
}

/** A row that a tap anywhere ticks. */
export function CheckRow({
  checked,
  onPress,
  disabled,
  style,
  children,
}: CheckRowProps): ReactNode {
  return (
    <Tappable role="checkbox" aria-checked={checked} disabled={disabled} onPress={onPress}>
      <Row style={[styles.row, style]}>
        <Icon
          name={checked ? 'checkbox' : 'square-outline'}
          tone={checked ? 'brand' : 'secondary'}
          size={24}
          faded={disabled}
        />
        {children}
      </Row>
    </Tappable>
  );
}

const styles = StyleSheet.create({ row: { minHeight: TOUCH_SIZE, paddingVertical: space.sm } });
