import { useText } from '@/providers/text';
import { layout, useTheme } from '@/theme';

import { Icon, type IconName } from '../Icon';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { controlStyle } from './control-style';
import { Labelled, type LabelProps } from './Labelled';

import type { ReactNode } from 'react';

interface PickerButtonProps extends LabelProps {
  /** What is chosen now, in words. */
  text: string | undefined;
  placeholder?: string;
  icon?: IconName;
  onPress: () => unknown;
  /** Offered once something is chosen, for a field that may stay empty. */
  onClear?: () => void;
}

/** Looks like an input, and opens a picker. */
export function PickerButton({
  text,
  placeholder,
  icon = 'chevron-down',
  onPress,
  onClear,
  ...labels
}: PickerButtonProps): ReactNode {
  const t = useText();
  const { colors } = useTheme();
  return (
    <Labelled {...labels}>
      <Tappable
        aria-label={labels.label}
        aria-valuetext={text}
        onPress={onPress}
        style={controlStyle(colors, { invalid: !!labels.error })}
      >
        <Text tone={text ? 'text' : 'placeholder'} numberOfLines={2} style={layout.fill}>
          {text || (placeholder ?? t('common.choose'))}
        </Text>
        {text && onClear ? (
          <Tappable aria-label={t('common.clear')} hitSlop={14} onPress={onClear}>
            <Icon name="close-circle" />
          </Tappable>
        ) : (
          <Icon name={icon} />
        )}
      </Tappable>
    </Labelled>
  );
}
