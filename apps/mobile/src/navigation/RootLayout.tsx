import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { SplashScreen, Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { Dialogs, Toasts } from '@/components';
import { useSessionState } from '@/providers/session';
import { layout, ThemeProvider, useTheme } from '@/theme';

function Routes(): ReactNode {
  const stage = useSessionState((state) => state.stage);

  useEffect(() => {
    if (stage !== 'starting') SplashScreen.hide();
  }, [stage]);

  // The navigator waits for the books, so that a link which opened the app still finds its screen.
  if (stage === 'starting' || stage === 'restoring') return null;

  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={stage === 'open'}>
        <Stack.Screen name="(signed-in)" />
      </Stack.Protected>
    </Stack>
  );
}

function Shell(): ReactNode {
  const { colors, isDark } = useTheme();
  return (
    <GestureHandlerRootView style={[layout.fill, { backgroundColor: colors.page }]}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <BottomSheetModalProvider>
        <Routes />
      </BottomSheetModalProvider>
      <Dialogs />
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
