import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { launchChromium } from '@bahi/core/test/chromium';
import { createI18n, textIn } from '@bahi/i18n';

import { createTour } from './tour.mts';

// Walks the demo shop in the browser preview, so `npm run dev` must be running.
// npm run screenshots -- [--language en,hi] [--theme light,dark] [--size 360x800] [walk …]

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    language: { type: 'string', default: 'en' },
    theme: { type: 'string', default: 'light,dark' },
    size: { type: 'string', default: '360x800' },
    url: { type: 'string', default: 'http://localhost:8081' },
    out: { type: 'string', default: path.join(import.meta.dirname, '../../../../screenshots') },
  },
});

const allWalks = readdirSync(new URL('walks', import.meta.url)).map(
  (file) => path.parse(file).name,
);
const browser = await launchChromium();

async function openDemoShop({ language, theme, size }) {
  const [width, height] = size.split('x').map(Number);
  const page = await browser.newPage({
    viewport: { width, height },
    colorScheme: theme,
    locale: language,
  });
  page.on('pageerror', (error) => console.error(error.message));
  // Cuts off the bundler's live reload, so that a file saved meanwhile does not restart the walk.
  await page.routeWebSocket(/./, () => {});
  await page.goto(values.url, { timeout: 300_000 });

  await page.waitForFunction(
    () => globalThis.preview?.session.state.getState().stage === 'signedOut',
  );
  await page.evaluate(async () => {
    await preview.session.requestCode('+919800000001');
    await preview.session.signIn('+919800000001', '123456');
  });
  await page.getByRole('tab').first().waitFor({ timeout: 120_000 });
  return page;
}

async function runWalk(name, look) {
  const page = await openDemoShop(look);
  const folder = path.join(values.out, `${look.language}-${look.theme}-${look.size}`);
  const t = await textIn(createI18n(), look.language);
  const tour = createTour(page, t, (shot) => path.join(folder, `${name}-${shot}.png`));
  try {
    const { walk } = await import(`./walks/${name}.mts`);
    await walk(tour);
  } catch (error) {
    console.error(`The ${name} walk got stuck: ${error.message}`);
    await tour.shot('stuck');
    process.exitCode = 1;
  }
  await page.close();
}

for (const language of values.language.split(',')) {
  for (const theme of values.theme.split(',')) {
    for (const size of values.size.split(',')) {
      for (const name of positionals.length > 0 ? positionals : allWalks)
        await runWalk(name, { language, theme, size });
    }
  }
}
await browser.close();
