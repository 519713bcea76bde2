import { chromium } from 'playwright-core';
import which from 'which';

/** The Chromium that is on PATH, or the one that CHROMIUM names. */
function launchOptions() {
  return {
    executablePath: which.sync(process.env.CHROMIUM ?? 'chromium'),
    args: ['--disable-gpu', '--disable-quic'],
  };
}

export function launchChromium() {
  return chromium.launch(launchOptions());
}

/** Only with a profile does Chromium keep a site's files on disk and not in memory. */
export function launchChromiumProfile(folder: string) {
  return chromium.launchPersistentContext(folder, launchOptions());
}
