import type { Page } from 'playwright-core';

/** Slower than any scanner. */
const TYPING_DELAY = 70;

/** A typist and a USB scanner at one window. Neither has a mouse. */
export function keyboardAt({ page }: { page: Page }) {
  const focusIsOn = (label: string | RegExp) =>
    page.getByLabel(label, { exact: true }).and(page.locator(':focus')).waitFor();

  async function press(...keys: string[]) {
    for (const key of keys) await page.keyboard.press(key, { delay: TYPING_DELAY });
  }

  /** Waits for the focus to come to a box by itself, types there, and presses some keys. */
  async function type(label: string | RegExp, text: string, ...keys: string[]) {
    await focusIsOn(label);
    await page.keyboard.type(text, { delay: TYPING_DELAY });
    await press(...keys);
  }

  /** Presses the keys that a button shows. */
  async function shortcut(name: string) {
    await press(
      await page
        .getByRole('button', { name, exact: true })
        .and(page.locator('[aria-keyshortcuts]'))
        .getAttribute('aria-keyshortcuts'),
    );
  }

  /** The page's clock stands still meanwhile, so a busy machine cannot slow the scanner down. */
  async function scan(...codes: string[]) {
    await page.clock.pauseAt(await page.evaluate(() => Date.now() + 5000));
    await page.keyboard.type(codes.map((code) => `${code}\n`).join(''));
    await page.clock.resume();
  }

  return { focusIsOn, press, type, shortcut, scan };
}

export const ITEM_BOX = /scan its barcode/;
