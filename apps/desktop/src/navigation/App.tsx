import { Notifications } from '@mantine/notifications';
import { RouterProvider } from 'react-router/dom';

import { Questions } from '@/components';
import { BusinessSetupScreen } from '@/features/account/screens/BusinessSetupScreen';
import { RestoreScreen } from '@/features/account/screens/RestoreScreen';
import { SignInScreen } from '@/features/account/screens/SignInScreen';
import { BusinessProvider } from '@/providers/BusinessProvider';
import { SessionContext, useSessionState } from '@/providers/session';

import { router } from './router';

import type { Session } from '@bahi/core/session';
import type { ReactNode } from 'react';

function Stage(): ReactNode {
  const { stage, business } = useSessionState();
  if (stage === 'signedOut') return <SignInScreen />;
  if (stage === 'needsBusiness') return <BusinessSetupScreen />;
  if (!business) return <RestoreScreen />;

  return (
    <BusinessProvider key={business.books.businessId} business={business}>
      <RouterProvider router={router} />
    </BusinessProvider>
  );
}

export function App({ session }: { session: Session }): ReactNode {
  return (
    <SessionContext value={session}>
      <Stage />
      <Questions />
      <Notifications position="bottom-center" limit={3} />
    </SessionContext>
  );
}
