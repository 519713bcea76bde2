import type { Page } from 'playwright-core';

/** Long enough for a sheet to slide in, or to follow a change of size. */
export const SETTLE_MS = 500;

interface Looks {
  themes: ('light' | 'dark')[];
  /** Such as "360x800". */
  sizes: string[];
}

/** Runs in the page: the words on top that were split over two lines for want of room. */
function brokenWords(): string[] {
  const broken = [];
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  while (texts.nextNode()) {
    const text = texts.currentNode;
    for (const { 0: word, index } of text.textContent.matchAll(/[^\s/–-]{2,}/g)) {
      range.setStart(text, index);
      range.setEnd(text, index + word.length);
      const [first, ...rest] = range.getClientRects();
      if (!rest.some((piece) => piece.top > first.top + first.height / 2)) continue;
      const onTop = document.elementFromPoint(first.left + 1, first.top + first.height / 2);
      if (onTop === text.parentElement) broken.push(word);
    }
  }
  return [...new Set(broken)];
}

/** Saves the screen as it stands in every size and theme, and names the words that did not fit. */
export async function photograph(page: Page, looks: Looks, fileFor: (look: string) => string) {
  for (const size of looks.sizes) {
    const [width, height] = size.split('x').map(Number);
    await page.setViewportSize({ width, height });
    await page.waitForTimeout(SETTLE_MS);
    const broken = await page.evaluate(brokenWords);

    for (const theme of looks.themes) {
      await page.emulateMedia({ colorScheme: theme });
      // The page hears of the new theme in one frame, and has drawn it by the next.
      await page.evaluate(() => new Promise(requestAnimationFrame));
      await page.evaluate(() => new Promise(requestAnimationFrame));
      const file = fileFor(`${theme}-${size}`);
      await page.screenshot({ path: file });
      console.log(broken.length > 0 ? `${file} breaks ${broken.join(' ')}` : file);
    }
  }
}
