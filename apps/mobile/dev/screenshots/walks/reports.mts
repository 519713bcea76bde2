import { reportsFor } from '@bahi/core/reports';

import type { Tour } from '../tour.mts';

export async function walk(tour: Tour) {
  const { t } = tour;

  await tour.open('/books?tab=reports');
  await tour.shot('menu');
  await tour.scroll();
  await tour.shot('menu-end');
  await tour.tap(t('reports.chooseDates'));
  await tour.shot('accountant-dates');
  await tour.tap(t('common.close'));

  for (const name of reportsFor('regular')) {
    await tour.open(`/report/${name}`);
    await tour.shot(name);
    if (['profitAndLoss', 'trialBalance', 'gstr3b'].includes(name)) {
      await tour.scroll();
      await tour.shot(`${name}-end`);
    }
  }

  await tour.open('/report/salesByBill?from=2020-01-01&to=2020-01-31');
  await tour.tap(t('reports.chooseDates'));
  await tour.shot('no-rows');

  await tour.open('/gst-return');
  await tour.shot('gstr1');
  await tour.scroll();
  await tour.shot('gstr1-end');
  await tour.tap(t('reports.gstr1.quarter'));
  await tour.tap(t('reports.gstr1.later'));
  await tour.shot('gstr1-quarter');
  await tour.tap(t('common.share'));
  await tour.shot('gstr1-share');
  await tour.tap(t('common.close'));
}
