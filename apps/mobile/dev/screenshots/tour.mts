import path from 'node:path';

import type { Translate } from '@bahi/i18n';
import type { Page } from 'playwright-core';

/** Long enough for a sheet to slide in. */
const SETTLE_MS = 700;

/** What a file in `walks/` moves about with. Labels come from `t`, so a walk works in any language. */
export function createTour(page: Page, t: Translate, fileFor: (name: string) => string) {
  return {
    page,
    t,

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

    async shot(name: string) {
      await page.waitForTimeout(SETTLE_MS);
      await page.screenshot({ path: fileFor(name) });
      console.log(path.basename(fileFor(name)));
    },
  };
}

export type Tour = ReturnType<typeof createTour>;
