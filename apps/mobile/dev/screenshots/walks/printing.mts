import { LANGUAGES } from '@bahi/i18n';

import type { Tour } from '../tour.mts';

export { DEMO_OWNER as ownLogin } from '@bahi/server/dev/logins';

/** Leaves the shop printing in the walk's language. */
async function design({ page, t, open, tap, scroll, shot }: Tour) {
  await open('/templates');
  await tap(t('printing.templates.language'));
  await shot('language');
  await tap(LANGUAGES[await page.evaluate(() => navigator.language)].englishName);
  await shot('templates');
  for (const template of ['banner', 'plain', 'ledger'] as const) {
    await tap(t(`printing.templates.${template}`));
    await scroll(400);
    await shot(`sample-${template}`);
  }
}

async function previews({ t, open, tap, scroll, idOf, shot }: Tour) {
  await open(`/document/${await idOf('document', '"kind":"invoice"%"money":[]')}`);
  await shot('preview');
  await scroll(560);
  await shot('preview-totals');
  await scroll(2000);
  await shot('preview-end');
  await tap(t('printing.preview.otherWays'));
  await shot('other-ways');
  await tap(t('common.close'));

  await open(`/document/${await idOf('document', '"kind":"cashSale"')}`);
  await shot('receipt');
}

async function printers({ t, open, tap, type, shot }: Tour) {
  await open('/printer');
  await shot('no-printer');
  await tap(t('printing.printer.ways.usb'));
  await shot('nothing-found');
  await tap(t('common.close'));
  await tap(t('printing.printer.ways.bluetooth'));
  await shot('printers-found');
  await tap('MPT-II');
  await shot('printer');
  await tap(t('printing.printer.ways.network'));
  await shot('network-printer');
  await type(t('printing.printer.ipAddress'), '192.168.1.50');
  await tap(t('common.save'));
  await tap(t('printing.printer.test'));
  await shot('no-answer');
  await tap(t('common.cancel'));
}

async function labels({ page, t, open, tap, idOf, shot }: Tour) {
  await open('/labels');
  await shot('no-labels');
  await open(`/labels?itemId=${await idOf('item', '"barcode":"AG')}`);
  await page.getByText(/^AG\d+$/).waitFor();
  await shot('labels');
  await tap(t('printing.labels.paper'));
  await shot('label-paper');
}

export async function walk(tour: Tour) {
  await tour.goOffline();
  await design(tour);
  await previews(tour);
  await printers(tour);
  await labels(tour);
}
