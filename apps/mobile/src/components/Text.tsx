import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { type Tone, typography, useTheme, wideScriptTypography } from '@/theme';

import type { ReactNode } from 'react';

export type Ink = Tone | 'text' | 'secondary' | 'placeholder' | 'onFill' | 'onHero';

/** Android enlarges text this far. An iPhone goes past three times, where no total fits its row. */
export const LARGEST_TEXT_SCALE = 2;

/** Titles and tab labels stay on the screen, so they grow less, as in the system's own bars. */
export const BAR_TEXT_SCALE = 1.3;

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
      maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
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
