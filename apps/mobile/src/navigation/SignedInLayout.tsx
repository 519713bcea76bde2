import { type NativeStackNavigationOptions, router, Stack } from 'expo-router';
import { type PropsWithChildren, type ReactNode, useEffect, useRef } from 'react';

import { CrashGuard, SheetHost } from '@/components';
import { BusinessProvider } from '@/providers/BusinessProvider';
import { useIsOwner, useSessionState } from '@/providers/session';

import { BackToHome } from './BackToHome';

// A route's folder says how it opens and who may see it: `(modals)` and `(owner)`.

/** Forms slide up inside the stack. A native modal would hide sheets, toasts and the app lock. */
function optionsFor(routeName: string): NativeStackNavigationOptions {
  if (!routeName.includes('(modals)')) return { headerShown: false };
  return {
    headerShown: false,
    animation: 'slide_from_bottom',
    animationDuration: 250,
    gestureEnabled: false,
  };
}

function RoleGuard({ routeName, children }: PropsWithChildren<{ routeName: string }>): ReactNode {
  const isOwner = useIsOwner();
  return isOwner || !routeName.includes('(owner)') ? children : <BackToHome />;
}

export function SignedInLayout(): ReactNode {
  const business = useSessionState((state) => state.business);
  const opening = `${business?.books.businessId} ${business?.books.user.role}`;
  const lastOpening = useRef(opening);

  // Another business, or another role in this one, starts afresh at Home.
  useEffect(() => {
    if (business && lastOpening.current !== opening) router.dismissTo('/');
    lastOpening.current = opening;
  }, [business, opening]);

  if (!business) return null;
  return (
    <BusinessProvider key={opening} business={business}>
      <SheetHost>
        <Stack
          screenOptions={({ route }) => optionsFor(route.name)}
          screenLayout={({ route, children }) => (
            <RoleGuard routeName={route.name}>
              <CrashGuard>{children}</CrashGuard>
            </RoleGuard>
          )}
        >
          <Stack.Screen name="(tabs)" />
        </Stack>
      </SheetHost>
    </BusinessProvider>
  );
}
