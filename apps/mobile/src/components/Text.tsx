import { createContext, type ReactNode, use } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { type Tone, typography, useTheme, wideScriptTypography } from '@/theme';

export type Ink = Tone | 'text' | 'secondary' | 'placeholder' | 'onFill' | 'onHero';

/** Android enlarges text this far. An iPhone goes past three times, where no total fits its row. */
const LARGEST_TEXT_SCALE = 2;

/** Headers, footers and the tab bar never scroll away, so their text grows less and leaves room. */
export const BAR_TEXT_SCALE = 1.4;

export const TextScaleLimit = createContext(LARGEST_TEXT_SCALE);

const TAMIL_OR_MALAYALAM = /[\u0b80-\u0bff]|[\u0d00-\u0d7f]/;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  tone?: Ink;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  tone = 'text',
  align,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const isWide = typeof props.children === 'string' && TAMIL_OR_MALAYALAM.test(props.children);
  return (
    <NativeText
      maxFontSizeMultiplier={use(TextScaleLimit)}
      style={[
        styles.figures,
        typography[variant],
        isWide && wideScriptTypography[variant],
        { color: colors[tone], textAlign: align },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ figures: { fontVariant: ['tabular-nums'] } });
