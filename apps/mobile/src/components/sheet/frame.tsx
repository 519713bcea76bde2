import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { StyleSheet, View } from 'react-native';

import { layout, radius, space, useTheme } from '@/theme';

import type { ReactNode } from 'react';

// Screen readers stop at each of the library's own parts, and name it in English.

export const HANDLE_HEIGHT = 24;

export function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />
    </View>
  );
}

export function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  const { colors } = useTheme();
  return <View style={[style, styles.background, { backgroundColor: colors.card }]} />;
}

export function Handle(): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.handle, layout.centre]}>
      <View style={[styles.grip, { backgroundColor: colors.border }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { pointerEvents: 'box-none' },
  background: {
    pointerEvents: 'none',
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  handle: { height: HANDLE_HEIGHT },
  grip: { width: space.xxl, height: space.xs, borderRadius: radius.round },
});
