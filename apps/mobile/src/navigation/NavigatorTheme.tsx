import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { type PropsWithChildren, type ReactNode, useMemo } from 'react';

import { useTheme } from '@/theme';

/** The navigator paints behind screens as they change. Left to itself, it flashes white in the dark. */
export function NavigatorTheme({ children }: PropsWithChildren): ReactNode {
  const { colors, isDark } = useTheme();
  const theme = useMemo(() => {
    const stock = isDark ? DarkTheme : DefaultTheme;
    return { ...stock, colors: { ...stock.colors, background: colors.page } };
  }, [colors, isDark]);

  return <ThemeProvider value={theme}>{children}</ThemeProvider>;
}
