import { StyleSheet, View } from 'react-native';

import { space, useTheme } from '@/theme';
import { PAPER } from '@bahi/core/printing';

import type { ReactNode, Ref } from 'react';

interface PaperProps {
  maxWidth: number;
  /** The white sheet without its edge, for taking a picture of. */
  ref?: Ref<View>;
  children: ReactNode;
}

export function Paper({ maxWidth, ref, children }: PaperProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.edge, { maxWidth, borderColor: colors.border }]}>
      <View ref={ref} collapsable={false} style={styles.sheet}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  edge: {
    width: '100%',
    alignSelf: 'center',
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: space.xs,
    overflow: 'hidden',
  },
  sheet: { padding: space.md, gap: space.md, backgroundColor: PAPER.white },
});
