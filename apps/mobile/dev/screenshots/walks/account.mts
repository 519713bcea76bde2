import type { Tour } from '../tour.mts';

export async function walk({ page, t, open, tap, type, shot }: Tour) {
  await shot('home');
  await tap(t('home.switchBusiness'));
  await shot('switcher');
  await tap(t('account.business.add'));
  await shot('set-up');
  await tap(t('common.state'));
  await shot('states');
  await tap(t('common.close'));

  await open('/settings');
  await shot('settings');
  await tap(t('lock.title'));
  await tap(t('lock.usePin'));
  await shot('new-pin');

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
