import { DEMO_CODE, DEMO_OWNER } from '@bahi/server/dev/logins';

import type { Tour } from '../tour.mts';

export const ownLogin = DEMO_OWNER;

async function enterPin({ tap }: Tour, pin: string) {
  for (const digit of pin) await tap(digit);
}

/** Starts the app again, and waits for this text. */
async function restart({ page }: Tour, text: string) {
  await page.reload();
  await page.getByText(text).waitFor({ timeout: 120_000 });
}

async function lock(tour: Tour) {
  const { t, open, tap, shot } = tour;
  await open('/app-lock');
  await tap(t('lock.usePin'));
  await shot('new-pin');
  await enterPin(tour, '25802589');
  await shot('pins-differ');
  await enterPin(tour, '25802580');
  await tap(t('lock.useBiometric'));
  await shot('lock-settings');

  await restart(tour, t('lock.enterPin'));
  await enterPin(tour, '7777');
  await shot('locked');
}

async function freshInstall(tour: Tour) {
  const { page, t, tap, type, shot } = tour;
  await page.evaluate(() => sessionStorage.clear());
  await restart(tour, t('account.welcome.chooseLanguage'));
  await shot('welcome');
  await tap(t('account.welcome.continue'));
  await shot('mobile-number');
  await tap(t('account.signIn.country'));
  await shot('country');
  await tap(t('common.close'));
  await type(t('account.signIn.mobile'), '98000');
  await tap(t('account.signIn.getCode'));
  await shot('wrong-number');

  await type(t('account.signIn.mobile'), DEMO_OWNER);
  await tap(t('account.signIn.getCode'));
  await type(t('account.signIn.code'), '000000');
  await tap(t('account.signIn.verify'));
  await shot('wrong-code');
}

/** The demo owner is shown as a new account, since only a demo login's code is known. */
async function firstBusiness({ page, t, scroll, shot }: Tour) {
  await page.route('**/roles', (route) => route.fulfill({ json: { roles: [] } }));
  await page.evaluate(
    async ([phone, code]) => {
      await preview.session.requestCode(phone);
      await preview.session.signIn(phone, code);
    },
    [DEMO_OWNER, DEMO_CODE],
  );
  await page.getByText(t('account.business.setUp')).waitFor();
  await shot('first-business');
  await scroll();
  await shot('first-business-end');
  await page.unroute('**/roles');
}

/** A short first page of the books arrives, and the signal drops during the second. */
async function restore(tour: Tour) {
  const { page, t, shot } = tour;
  const secondPage = new Promise((resolve) => void page.route('**/sync/pull?*', resolve));
  await page.route(
    '**/sync/pull?*',
    (route) =>
      route.continue({
        url: route
          .request()
          .url()
          .replace(/limit=\d+/, 'limit=200'),
      }),
    { times: 1 },
  );

  await restart(tour, t('account.restore.title'));
  const heldUp = await secondPage;
  await shot('restoring');
  await tour.goOffline();
  await heldUp.abort();
  await page.getByText(t('account.restore.stopped')).waitFor();
  await shot('restore-stopped');
}

export async function walk(tour: Tour) {
  await lock(tour);
  await freshInstall(tour);
  await firstBusiness(tour);
  await restore(tour);
}
