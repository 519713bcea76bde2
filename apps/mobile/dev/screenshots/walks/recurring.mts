import type { Tour } from '../tour.mts';

export async function walk({ t, open, tap, shot }: Tour) {
  await open('/recurring');
  await shot('list');
  await tap(t('recurring.chooseInvoice'));
  await shot('choose-invoice');
  await tap(t('common.close'));
  await tap(t('recurring.frequencies.weekly'));
  await shot('set-up');
  await tap(t('recurring.stop'));
  await shot('stop');
  await tap(t('common.cancel'));
}
