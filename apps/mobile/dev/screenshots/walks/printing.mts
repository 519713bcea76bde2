import type { Tour } from '../tour.mts';

export async function walk({ t, open, tap, scroll, idOf, shot }: Tour) {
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

  await open('/templates');
  await shot('templates');
  for (const template of ['banner', 'plain', 'ledger'] as const) {
    await tap(t(`printing.templates.${template}`));
    await scroll(400);
    await shot(`sample-${template}`);
  }

  await open('/printer');
  await shot('no-printer');
  await tap(t('printing.printer.ways.network'));
  await shot('network-printer');
  await tap(t('common.close'));
  await tap(t('printing.printer.ways.usb'));
  await shot('nothing-found');
  await tap(t('common.close'));
  await tap(t('printing.printer.ways.bluetooth'));
  await shot('printers-found');
  await tap('MPT-II');
  await shot('printer');
  await tap(t('common.remove'));

  await open('/labels');
  await shot('no-labels');
  await open(`/labels?itemId=${await idOf('item', '"barcode":"AG')}`);
  await shot('labels');
  await tap(t('printing.labels.paper'));
  await shot('label-paper');
  await tap(t('common.close'));
}
