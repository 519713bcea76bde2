import { chromium } from 'playwright-core';
import which from 'which';

/** Starts the Chromium that is on PATH, or the one that CHROMIUM names. */
export function launchChromium() {
  return chromium.launch({
    executablePath: which.sync(process.env.CHROMIUM ?? 'chromium'),
    args: ['--disable-gpu', '--disable-quic'],
  });
}
