import { createContext, type PropsWithChildren, type ReactNode, use } from 'react';
import { useColorScheme } from 'react-native';
import { z } from 'zod';

import { useSetting } from '@/stores/settings';
import { type Colors, darkColors, lightColors } from '@bahi/theme';

export interface Theme {
  colors: Colors;
  isDark: boolean;
}

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;
export const THEME_SETTING = { key: 'theme', schema: z.enum(THEME_CHOICES).catch('system') };

const LIGHT: Theme = { colors: lightColors, isDark: false };
const DARK: Theme = { colors: darkColors, isDark: true };

const ThemeContext = createContext(LIGHT);

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const [choice] = useSetting(THEME_SETTING);
  const systemScheme = useColorScheme();
  const scheme = choice === 'system' ? systemScheme : choice;
  return <ThemeContext value={scheme === 'dark' ? DARK : LIGHT}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
