import type { Tour } from '../tour.mts';

export async function walk({ t, open, tap, scroll, idOf, shot }: Tour) {
  await open('/');
  await shot('home');
  await scroll(480);
  await shot('home-middle');
  await scroll();
  await shot('home-end');
  await tap(t('home.switchBusiness'));
  await shot('switcher');
  await tap(t('account.business.add'));
  await shot('set-up');
  await tap(t('account.business.shopType'));
  await shot('shop-types');
  await tap(t('common.close'));
  await tap(t('common.state'));
  await shot('states');
  await tap(t('common.close'));

  await open('/settings');
  await shot('settings');
  await scroll();
  await shot('settings-end');
  await tap(t('settings.theme'));
  await shot('theme');
  await tap(t('common.close'));
  await tap(t('settings.language'));
  await shot('language');
  await tap(t('common.close'));

  await open('/edit-business');
  await shot('business');
  await scroll();
  await shot('business-end');
  await open('/staff');
  await shot('staff');
  await open('/sync');
  await shot('backed-up');
  await open(`/history/${await idOf('document', '"kind":"invoice","state":"issued"')}`);
  await shot('history');
  await open('/no-such-page');
  await scroll(-10_000);
  await shot('not-found');
}
