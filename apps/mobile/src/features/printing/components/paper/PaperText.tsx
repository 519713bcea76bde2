import { Platform, StyleSheet } from 'react-native';

import { Text, type TextProps } from '@/components';
import { PAPER } from '@bahi/core/printing';

import type { ReactNode } from 'react';

const kinds = StyleSheet.create({
  shop: { fontSize: 20, lineHeight: 28, fontWeight: '700' },
  title: { fontSize: 16, lineHeight: 24, fontWeight: '700' },
  strong: { fontSize: 13, lineHeight: 20, fontWeight: '700' },
  body: { fontSize: 13, lineHeight: 20 },
  caption: { fontSize: 11, lineHeight: 17, fontWeight: '700' },
  faint: { fontSize: 11, lineHeight: 17 },
});

export const SERIF = { fontFamily: Platform.select({ ios: 'Georgia', default: 'serif' }) };

/** The paper is also the picture that a customer gets, and larger text would break its columns. */
const LARGEST_SCALE = 1.3;

interface PaperTextProps extends Omit<TextProps, 'variant' | 'tone'> {
  kind?: keyof typeof kinds;
  color?: string;
  children: string;
}

/** Ink on white paper, in either theme. Blank text takes no room. */
export function PaperText({
  kind = 'body',
  color = kind === 'faint' ? PAPER.faint : PAPER.ink,
  style,
  ...props
}: PaperTextProps): ReactNode {
  return (
    props.children !== '' && (
      <Text
        maxFontSizeMultiplier={LARGEST_SCALE}
        style={[kinds[kind], { color }, style]}
        {...props}
      />
    )
  );
}
