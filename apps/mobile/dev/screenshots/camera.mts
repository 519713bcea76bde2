import { misfitsOn } from './misfits.mts';

import type { Page } from 'playwright-core';

/** Long enough for a sheet to slide in, or to follow a change of size. */
export const SETTLE_MS = 500;

interface Looks {
  themes: ('light' | 'dark')[];
  /** Such as "360x800". */
  sizes: string[];
}

/** Saves the screen as it stands in every size and theme, and names the text that did not fit. */
export async function photograph(page: Page, looks: Looks, fileFor: (look: string) => string) {
  for (const size of looks.sizes) {
    const [width, height] = size.split('x').map(Number);
    await page.setViewportSize({ width, height });
    await page.waitForTimeout(SETTLE_MS);
    const misfits = await misfitsOn(page);

    for (const theme of looks.themes) {
      await page.emulateMedia({ colorScheme: theme });
      // The page hears of the new theme in one frame, and has drawn it by the next.
      await page.evaluate(() => new Promise(requestAnimationFrame));
      await page.evaluate(() => new Promise(requestAnimationFrame));
      const file = fileFor(`${theme}-${size}`);
      await page.screenshot({ path: file, animations: 'disabled' });
      console.log([file, ...misfits].join(' · '));
    }
  }
}
