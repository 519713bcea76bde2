import { StyleSheet, type ViewStyle } from 'react-native';

import { Row } from '@/components';
import { space } from '@/theme';
import { TEMPLATE_STYLES } from '@bahi/core/printing';

import type { Template } from '@bahi/core/records';
import type { PropsWithChildren, ReactNode } from 'react';

/** A row of a table: ruled below, and at its sides too in a boxed template. */
export function ruled(template: Template): ViewStyle {
  const { rule, boxed } = TEMPLATE_STYLES[template];
  const side = boxed ? StyleSheet.hairlineWidth : 0;
  return {
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderColor: rule,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderLeftWidth: side,
    borderRightWidth: side,
  };
}

/** The coloured strip behind headings and the total. */
export function Band({ template, children }: PropsWithChildren<{ template: Template }>): ReactNode {
  const strip = {
    backgroundColor: TEMPLATE_STYLES[template].band.ground,
    borderTopWidth: StyleSheet.hairlineWidth,
  };
  return (
    <Row gap="xs" style={[ruled(template), strip]}>
      {children}
    </Row>
  );
}
