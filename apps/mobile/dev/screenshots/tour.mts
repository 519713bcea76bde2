import { SETTLE_MS } from './camera.mts';

import type { Translate } from '@bahi/i18n';
import type { Page } from 'playwright-core';

/** A tab that was left stays in the page, underneath. */
const NOT_COVERED = ':not([aria-hidden=true] *)';

/** What a file in `walks/` moves about with. Labels come from `t`, so a walk works in any language. */
export function createTour(page: Page, t: Translate, shot: (name: string) => Promise<void>) {
  return {
    page,
    t,
    shot,

    /** Opens a route on top of Home. A form with changes in it must be saved or left first. */
    async open(route: string) {
      await page.evaluate(() => preview.router.canDismiss() && preview.router.dismissAll());
      await page.waitForTimeout(200);
      await page.evaluate((href) => preview.router.navigate(href), route);
      await page.waitForTimeout(SETTLE_MS);
    },

    /** Taps what has this label or text. Of several, the one drawn last is on top. */
    async tap(name: string | RegExp) {
      const exact = { exact: true };
      await page
        .getByLabel(name, exact)
        .or(page.getByText(name, exact))
        .and(page.locator(NOT_COVERED))
        .filter({ visible: true })
        .last()
        .click();
      await page.waitForTimeout(300);
    },

    async type(label: string, text: string) {
      await page.getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(text);
    },

    /** The id of the demo shop's newest record in a table whose JSON holds this text. */
    idOf(table: string, text = ''): Promise<string> {
      return page.evaluate(
        async ([table, text]) => {
          const { db } = preview.session.state.getState().business.books;
          const matches = db
            .selectFrom('records')
            .select('id')
            .where('table', '=', table)
            .where('data', 'like', `%${text}%`);
          return (await matches.orderBy('date', 'desc').executeTakeFirstOrThrow()).id;
        },
        [table, text],
      );
    },

    /** Scrolls down by this many points, or to the end. */
    async scroll(distance = 10_000) {
      await page.mouse.move(160, 360);
      await page.mouse.wheel(0, distance);
    },

    /** Cuts the phone off for good, so that what a walk saves never reaches the demo shop. */
    async goOffline() {
      const bundler = new URL(page.url()).origin;
      await page.route(
        (url) => url.origin !== bundler,
        (route) => route.abort(),
      );
    },
  };
}

export type Tour = ReturnType<typeof createTour>;
