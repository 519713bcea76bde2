import { router, useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback } from 'react';

import { useSessionState } from '@/providers/session';

import type { SessionState } from '@bahi/core/session';

/** The router ignores a move to a route that is guarded, as Home is until the books are open. */
function firstRoute({ stage }: SessionState): string {
  if (stage === 'signedOut') return '/sign-in';
  return stage === 'needsBusiness' ? '/set-up' : '/';
}

/** A link to no page leaves the person where they were, or where the app starts. */
export function NotFoundScreen(): ReactNode {
  const route = useSessionState(firstRoute);
  useFocusEffect(
    useCallback(() => {
      if (router.canGoBack()) router.back();
      else router.replace(route);
    }, [route]),
  );
  return null;
}
