import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { launchChromium } from '@bahi/core/test/chromium';
import { createI18n, textIn } from '@bahi/i18n';
import { DEMO_CODE, DEMO_OWNER } from '@bahi/server/dev/logins';

import { photograph } from './camera.mts';
import { createTour } from './tour.mts';

// Walks the demo shop in the browser preview, so `npm run dev` must be running.
// npm run screenshots -- [--language en,hi] [--theme light,dark] [--size 360x800,320x640]
//                        [--scale 2] [walk …]

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    language: { type: 'string', default: 'en' },
    theme: { type: 'string', default: 'light,dark' },
    size: { type: 'string', default: '360x800' },
    scale: { type: 'string', default: '1' },
    url: { type: 'string', default: 'http://localhost:8081' },
    out: { type: 'string', default: path.join(import.meta.dirname, '../../../../screenshots') },
  },
});

const PREVIEW_STYLES = path.join(import.meta.dirname, '../stand-ins/preview.css');
const looks = { themes: values.theme.split(','), sizes: values.size.split(',') };
const allWalks = readdirSync(new URL('walks', import.meta.url)).map(
  (file) => path.parse(file).name,
);
const browser = await launchChromium();

async function openDemoShop(language, login) {
  const page = await browser.newPage({
    viewport: { width: 360, height: 800 },
    deviceScaleFactor: Number(values.scale),
    locale: language,
  });
  page.on('pageerror', (error) => console.error(error.message));
  // Cuts off the bundler's live reload, so that a file saved meanwhile does not restart the walk.
  await page.routeWebSocket(/./, () => {});
  // A preview started with --no-dev is quicker to walk, but Expo serves it without its styles.
  page.on('load', () => page.addStyleTag({ path: PREVIEW_STYLES }));
  await page.goto(values.url, { timeout: 300_000 });

  await page.waitForFunction(
    () => globalThis.preview?.session.state.getState().stage === 'signedOut',
  );
  await page.evaluate(
    async ([phone, code]) => {
      await preview.session.requestCode(phone);
      await preview.session.signIn(phone, code);
    },
    [login, DEMO_CODE],
  );
  await page.getByRole('tab').first().waitFor({ timeout: 120_000 });
  return page;
}

/** Resolves to whether the walk reached its end. */
async function runWalk(page, language, name, walk) {
  const t = await textIn(createI18n(), language);
  const tour = createTour(page, t, (stop) =>
    photograph(page, looks, (look) =>
      path.join(values.out, `${language}-${look}`, `${name}-${stop}.png`),
    ),
  );
  try {
    await walk(tour);
    return true;
  } catch (error) {
    console.error(`The ${name} walk got stuck: ${error.message}`);
    await tour.shot('stuck');
    process.exitCode = 1;
    return false;
  }
}

/**
 * Restoring the shop is slow, so the walks share one phone. A walk that would spoil it for the
 * next exports `ownLogin`, and gets a phone of its own, signed in with that number.
 */
async function walkIn(language) {
  let sharedPage = null;
  for (const name of positionals.length > 0 ? positionals : allWalks) {
    const { walk, ownLogin } = await import(`./walks/${name}.mts`);
    if (ownLogin) {
      const page = await openDemoShop(language, ownLogin);
      await runWalk(page, language, name, walk);
      await page.close();
      continue;
    }

    sharedPage ??= await openDemoShop(language, DEMO_OWNER);
    if (!(await runWalk(sharedPage, language, name, walk))) {
      await sharedPage.close();
      sharedPage = null;
    }
  }
  await sharedPage?.close();
}

for (const language of values.language.split(',')) await walkIn(language);
await browser.close();
