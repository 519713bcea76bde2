import { type ReactNode, type Ref, use, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { space, TOUCH_SIZE, typography, useTheme } from '@/theme';

import { TextScaleLimit } from '../Text';
import { controlStyle } from './control-style';

export interface TextBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  before?: ReactNode;
  after?: ReactNode;
  invalid?: boolean;
}

export function TextBox({
  before,
  after,
  invalid,
  onFocus,
  onBlur,
  style,
  ...input
}: TextBoxProps): ReactNode {
  const { colors, isDark } = useTheme();
  const [focused, setFocused] = useState(false);

  return (
    <View style={controlStyle(colors, { invalid, focused })}>
      {before}
      <TextInput
        maxFontSizeMultiplier={use(TextScaleLimit)}
        placeholderTextColor={colors.placeholder}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        style={[styles.input, input.multiline && styles.multiline, { color: colors.text }, style]}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        {...input}
      />
      {after}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_SIZE - 2,
    padding: 0,
    fontSize: typography.body.fontSize,
  },
  multiline: { minHeight: 72, paddingVertical: space.md, textAlignVertical: 'top' },
});
