import type { Tour } from './tour.mts';

export async function leave({ t, tap }: Tour) {
  await tap(t('common.close'));
  await tap(t('common.leave.confirm'));
}

export async function closeSheet({ page, t, tap }: Tour, label = t('common.close')) {
  await tap(label);
  await page.waitForTimeout(900);
}

export async function addItem(tour: Tour, name: string) {
  const { page, t, tap, type } = tour;
  await tap(t('items.add'));
  await type(t('common.search'), name);
  await page.waitForTimeout(700);
  await closeSheet(tour, name);
}
