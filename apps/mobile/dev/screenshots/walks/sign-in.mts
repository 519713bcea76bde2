import type { Tour } from '../tour.mts';

export { DEMO_OWNER as ownLogin } from '@bahi/server/dev/logins';

async function enterPin({ tap }: Tour, pin: string) {
  for (const digit of pin) await tap(digit);
}

async function lock(tour: Tour) {
  const { page, t, open, tap, shot } = tour;
  await open('/app-lock');
  await tap(t('lock.usePin'));
  await shot('new-pin');
  await enterPin(tour, '2580');
  await enterPin(tour, '2580');
  await page.getByText(t('lock.changePin')).waitFor();
  await shot('lock-settings');

  await page.reload();
  await page.getByText(t('lock.enterPin')).waitFor({ timeout: 120_000 });
  await enterPin(tour, '7777');
  await shot('locked');
}

export async function walk(tour: Tour) {
  const { page, t, tap, type, shot } = tour;
  await lock(tour);

  await page.evaluate(() => preview.session.signOut());
  await shot('mobile-number');
  await tap(t('settings.language'));
  await shot('welcome');
  await tap(t('account.welcome.continue'));
  await tap(t('account.signIn.getCode'));
  await type(t('account.signIn.code'), '000000');
  await tap(t('account.signIn.verify'));
  await shot('wrong-code');
}
