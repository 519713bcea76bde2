import './services/no-eval';
import '@mantine/core/styles.css';
import '@mantine/charts/styles.css';
import '@mantine/notifications/styles.css';
import './theme/global.css';

import { createRoot } from 'react-dom/client';
import { registerSW } from 'virtual:pwa-register';

import { OtherWindowScreen } from './features/account/screens/OtherWindowScreen';
import { App } from './navigation/App';
import { loadLanguage } from './providers/text';
import { becomeOnlyWindow } from './services/only-window';
import { createDesktopSession } from './services/session';
import { ThemeProvider } from './theme/ThemeProvider';

import type { ReactNode } from 'react';

const root = createRoot(document.body.appendChild(document.createElement('div')));

function show(screen: ReactNode): void {
  root.render(<ThemeProvider>{screen}</ThemeProvider>);
}

async function start(): Promise<void> {
  // A new version is fetched in the background, and takes over the next time the app is opened.
  registerSW();
  // Without this, a browser that is short of space may delete the books.
  void navigator.storage.persist();

  await loadLanguage();
  await becomeOnlyWindow(() => show(<OtherWindowScreen />));

  const session = createDesktopSession();
  show(<App session={session} />);
  await session.start();
}

void start();
