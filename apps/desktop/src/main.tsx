import './services/no-eval';
import '@mantine/core/styles.css';
import '@mantine/charts/styles.css';
import '@mantine/notifications/styles.css';
import './theme/global.css';

import { createRoot } from 'react-dom/client';

import { Doorway } from './features/account/components/Doorway';
import { App } from './navigation/App';
import { i18n, loadLanguage } from './providers/text';
import { becomeOnlyWindow } from './services/only-window';
import { createDesktopSession } from './services/session';
import { ThemeProvider } from './theme/ThemeProvider';

import type { Translate } from '@bahi/i18n';
import type { ReactNode } from 'react';

const root = createRoot(document.body.appendChild(document.createElement('div')));

function show(screen: ReactNode): void {
  root.render(<ThemeProvider>{screen}</ThemeProvider>);
}

async function start(): Promise<void> {
  await loadLanguage();
  const t: Translate = i18n.t;
  // Browsers give files, locks and service workers only to https and localhost.
  if (!window.isSecureContext)
    return show(<Doorway title={t('common.couldNotLoad')} message={t('desktop.needsHttps')} />);

  // Without this, a browser that is short of space may delete the books.
  void navigator.storage.persist();

  await becomeOnlyWindow(() =>
    show(
      <Doorway title={t('desktop.otherWindow.title')} message={t('desktop.otherWindow.message')} />,
    ),
  );

  const session = createDesktopSession();
  show(<App session={session} />);
  await session.start();
}

void start();
