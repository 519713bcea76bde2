import { StyleSheet } from 'react-native';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type Space = keyof typeof space;

export const radius = { control: 12, card: 16, round: 999 } as const;

/** The least height and width of anything that can be tapped. */
export const TOUCH_SIZE = 48;

// Line heights are generous because Indian scripts stack marks above and below their letters.
export const typography = StyleSheet.create({
  headline: { fontSize: 28, lineHeight: 38, fontWeight: '700' },
  title: { fontSize: 20, lineHeight: 32, fontWeight: '600' },
  strong: { fontSize: 16, lineHeight: 24, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 24 },
  smallStrong: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  small: { fontSize: 14, lineHeight: 20 },
  label: { fontSize: 12, lineHeight: 18, fontWeight: '600' },
});

/** Tamil and Malayalam letters are much wider than the rest, and look as large at these sizes. */
export const wideScriptTypography = StyleSheet.create({
  headline: { fontSize: 24 },
  title: { fontSize: 17, lineHeight: 26 },
  strong: { fontSize: 14 },
  body: { fontSize: 14 },
  smallStrong: { fontSize: 13 },
  small: { fontSize: 13 },
  label: { fontSize: 11 },
});

export const layout = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1, minWidth: 0 },
  centre: { alignItems: 'center', justifyContent: 'center' },
  /** The screen's left and right margins. */
  gutter: { paddingHorizontal: space.lg },
});
