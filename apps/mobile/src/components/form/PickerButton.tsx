import { StyleSheet, View } from 'react-native';

import { useText } from '@/providers/text';
import { layout, space, TOUCH_SIZE, useTheme } from '@/theme';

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
  const clear = text ? onClear : undefined;

  return (
    <Labelled {...labels}>
      <View>
        <Tappable
          aria-label={labels.label}
          aria-valuetext={text}
          accessibilityHint={labels.error ?? labels.hint}
          onPress={onPress}
          style={[
            controlStyle(colors, { invalid: !!labels.error }),
            styles.box,
            clear && styles.clearable,
          ]}
        >
          <Text tone={text ? 'text' : 'placeholder'} numberOfLines={2} style={layout.fill}>
            {text || (placeholder ?? t('common.choose'))}
          </Text>
          {!clear && <Icon name={icon} />}
        </Tappable>
        {/* Laid over the box, since VoiceOver cannot reach a button inside another. */}
        {clear && (
          <Tappable
            aria-label={t('common.clear')}
            onPress={clear}
            style={[styles.clear, layout.centre]}
          >
            <Icon name="close-circle" />
          </Tappable>
        )}
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  box: { gap: space.xs, paddingRight: space.sm },
  clearable: { paddingRight: TOUCH_SIZE - space.md },
  clear: { position: 'absolute', top: 0, right: 0, bottom: 0, width: TOUCH_SIZE },
});
