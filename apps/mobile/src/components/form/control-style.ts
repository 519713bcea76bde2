import { type Colors, radius, space, TOUCH_SIZE } from '@/theme';

import type { ViewStyle } from 'react-native';

/** The outlined box that every input and picker shares. */
export function controlStyle(
  colors: Colors,
  state: { invalid?: boolean; focused?: boolean },
): ViewStyle {
  const outline = state.focused ? colors.brand : colors.border;
  return {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: state.invalid ? colors.bad : outline,
    backgroundColor: colors.card,
  };
}
