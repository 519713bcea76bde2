import { SplashScreen, Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { SheetHost, Toasts } from '@/components';
import { useLanguageLoaded } from '@/features/account/hooks/useLanguage';
import { RestoreScreen } from '@/features/account/screens/RestoreScreen';
import { AppLock } from '@/features/lock/components/AppLock';
import { useSessionState } from '@/providers/session';
import { layout, ThemeProvider, useTheme } from '@/theme';

import { NavigatorTheme } from './NavigatorTheme';

function Routes(): ReactNode {
  const stage = useSessionState((state) => state.stage);
  const hasNews = useSessionState((state) => state.stage !== 'starting' || state.problem !== null);

  useEffect(() => {
    if (hasNews) SplashScreen.hide();
  }, [hasNews]);

  // The navigator waits for the books, so that a link which opened the app still finds its screen.
  if (stage === 'starting' || stage === 'restoring') return <RestoreScreen />;

  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={stage === 'open'}>
        <Stack.Screen name="(signed-in)" />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'needsBusiness'}>
        <Stack.Screen name="set-up" />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'signedOut'}>
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
    </Stack>
  );
}

function Shell(): ReactNode {
  const { colors, isDark } = useTheme();
  const languageLoaded = useLanguageLoaded();
  if (!languageLoaded) return null;

  return (
    <GestureHandlerRootView style={[layout.fill, { backgroundColor: colors.page }]}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <AppLock>
        <SheetHost>
          <NavigatorTheme>
            <Routes />
          </NavigatorTheme>
        </SheetHost>
      </AppLock>
      <Toasts />
    </GestureHandlerRootView>
  );
}

export function RootLayout(): ReactNode {
  return (
    <ThemeProvider>
      <KeyboardProvider>
        <Shell />
      </KeyboardProvider>
    </ThemeProvider>
  );
}
