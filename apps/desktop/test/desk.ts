import { expect, inject, onTestFinished } from 'vitest';

import { launchChromium } from '@bahi/core/test/chromium';
import { testClock } from '@bahi/core/test/clock';
import { OWNER_PHONE } from '@bahi/core/test/shop';
import { serveDesktop } from '@bahi/server/desktop';
import { buildTestServer } from '@bahi/server/test/server';
import { openPhone } from '@bahi/server/test/world';

import { userAt } from './user';

export { BILLER_PHONE, openPhone } from '@bahi/server/test/world';

/** The real server, serving the built app, for one test. */
export async function openServer() {
  const clock = testClock();
  const server = await buildTestServer({ clock });
  await serveDesktop(server.app, inject('build'));
  onTestFinished(server.close);

  function stop() {
    server.app.server.close();
    server.app.server.closeAllConnections();
  }

  return { ...server, clock, stop, url: await server.listen() };
}

/**
 * A computer on the server's date, with the app open and nobody signed in. An uncaught error or a
 * breach of the content security policy fails the test.
 */
export async function openComputer(server: Awaited<ReturnType<typeof openServer>>) {
  const browser = await launchChromium();
  const context = await browser.newContext({
    viewport: { width: 1366, height: 768 },
    reducedMotion: 'reduce',
  });
  const errors = [];
  context.on('weberror', (error) => errors.push(error.error()));
  onTestFinished(async ({ task }) => {
    if (task.result?.state === 'fail')
      console.error(await context.pages()[0]?.locator('body').ariaSnapshot());
    await browser.close();
    expect(errors).toEqual([]);
  });

  await context.clock.setSystemTime(server.clock.now());
  await context.addInitScript(() => {
    addEventListener('securitypolicyviolation', ({ violatedDirective, blockedURI }) =>
      reportError(new Error(`${violatedDirective} blocked ${blockedURI}`)),
    );
  });

  async function openWindow() {
    const page = await context.newPage();
    await page.goto(server.url);
    const user = userAt(page);
    return {
      ...user,
      openWindow,
      /** The errors so far, which then no longer fail the test. */
      takeErrors: () => errors.splice(0),
      signIn: (phone = OWNER_PHONE) => user.signIn(phone, server.codeFor),
      /** Coming back to the window starts a round. This waits until it has sent and asked. */
      async sync() {
        await Promise.all([
          page.waitForResponse(/sync\/pull/),
          page.evaluate(() => dispatchEvent(new Event('focus'))),
        ]);
      },
    };
  }

  return openWindow();
}

/** A shop with 100 bulbs and one customer, on its owner's phone. */
export async function openShop() {
  const server = await openServer();
  const phone = await openPhone(server);
  await phone.signIn(OWNER_PHONE);
  await phone.addBusiness();
  const bulb = await phone.shop.addItem({ openingStock: 100 });
  const customer = await phone.shop.addParty();

  /** A new computer, signed in, that has all that the phone has saved so far. */
  async function openDesk(number = OWNER_PHONE) {
    await phone.sync();
    const desk = await openComputer(server);
    await desk.signIn(number);
    await desk.page.getByRole('navigation').waitFor();
    return desk;
  }

  /** Syncs the phone until what it reads is as expected: `await onPhone(read).toBe(…)`. */
  const onPhone = (read: () => unknown) =>
    expect.poll(() => phone.sync().then(read), { interval: 200 });

  return { server, phone, bulb, customer, openDesk, onPhone };
}
