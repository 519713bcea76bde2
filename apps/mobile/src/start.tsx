import { registerRootComponent } from 'expo';
import { ExpoRoot, SplashScreen } from 'expo-router';

import { catchUpInBackground } from './features/recurring/catch-up';
import { ServicesContext } from './providers/services';

import type { Services } from './services/types';
import type { ReactNode } from 'react';

/** Runs the app on the services that an entry point has built. */
export function startApp(services: Services): void {
  const routes = require.context('./app');

  function App(): ReactNode {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routes} />
      </ServicesContext>
    );
  }

  void SplashScreen.preventAutoHideAsync();
  void services.session.start();
  services.runInBackground(() => catchUpInBackground(services.session));
  registerRootComponent(App);
}
