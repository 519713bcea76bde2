import { readFile } from 'node:fs/promises';

import type { Locator, Page } from 'playwright-core';

const tidy = (text: string) => text.replace(/\s+/g, ' ').trim();

/** What a person does in a window. While a dialog is open, they act in the topmost one. */
export function userAt(page: Page) {
  const front = page.locator('body, [role=dialog]').last();
  const named = (role, name, within: Locator | Page = front) =>
    within.getByRole(role, { name, exact: true });
  const field = (label: string) =>
    front.getByLabel(label, { exact: true }).and(page.locator('input, textarea'));

  const user = {
    page,
    field,
    goTo: (route: string) => page.evaluate((hash) => void (location.hash = hash), route),
    /** Waits until the text is in sight. */
    see: (text: string | RegExp) =>
      page.getByText(text).filter({ visible: true }).first().waitFor(),
    /** A button, a link, a tab or an entry of a menu. */
    press: (name: string | RegExp) =>
      named('button', name)
        .or(named('link', name))
        .or(named('tab', name))
        .or(named('menuitem', name, page))
        .first()
        .click(),
    /** A segment or a switch. */
    tick: (label: string) => front.locator('label').getByText(label, { exact: true }).click(),
    openRow: (text: string | RegExp) =>
      front.locator('tr[tabindex]').filter({ hasText: text }).first().press('Enter'),

    async fill(values: Record<string, string>) {
      for (const [label, value] of Object.entries(values)) await field(label).fill(value);
    },
    async choose(label: string, option: string | RegExp) {
      await field(label).click();
      await page.getByRole('option', { name: option }).first().click();
    },
    /** Presses the button of the dialog in front, and waits for that dialog to close. */
    async save(label = 'Save') {
      const button = await named('button', label, page.getByRole('dialog').last()).elementHandle();
      await button.click();
      await button.waitForElementState('hidden');
    },

    /** The cells of a table as they are now. Use it with `expect.poll`. */
    async rows(table: string) {
      const rows = await named('table', table, page)
        .locator('tbody tr, tfoot tr')
        .evaluateAll((found: HTMLTableRowElement[]) =>
          found.map((row) => [...row.cells].map((cell) => cell.innerText)),
        );
      return rows.map((cells) => cells.map(tidy));
    },
    /** The figure on a card. */
    figure: (label: string) => named('group', label, page).locator('> p').first().innerText(),

    /** The text of the page that went to the print dialog. */
    async printed() {
      return tidy(await page.frameLocator('#print-frame').locator('body:has(*)').textContent());
    },
    async upload(button: string, file) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), user.press(button)]);
      await chooser.setFiles(file);
    },
    async download(button: string) {
      const [file] = await Promise.all([page.waitForEvent('download'), user.press(button)]);
      return { name: file.suggestedFilename(), bytes: await readFile(await file.path()) };
    },

    async signIn(phone: string, codeFor: (phone: string) => string) {
      await user.fill({ 'Mobile number': phone });
      await user.press('Get code');
      await field('6-digit code').waitFor();
      await user.fill({ '6-digit code': codeFor(phone) });
      await user.press('Sign in');
    },
  };
  return user;
}
