import { addItem, closeSheet } from '../bill-steps.mts';

import type { Tour } from '../tour.mts';

export { DEMO_OWNER as ownLogin } from '@bahi/server/dev/logins';

async function purchase(tour: Tour) {
  const { t, open, tap, type, shot } = tour;
  await open('/edit-document?kind=purchaseBill');
  await tap('Tapi Distributors');
  await tap(t('documents.editor.supplierNumber'));
  await type(t('printing.paper.number'), 'TD/2041');
  await shot('supplier-number');
  await closeSheet(tour, t('common.done'));
  await addItem(tour, 'Cow Ghee 500 ml');
  await type(t('items.fields.batch'), 'G-77');
  await type(t('items.fields.expiry'), '08/29');
  await type(t('items.fields.mrp'), '350');
  await shot('line');
  await closeSheet(tour, t('common.done'));
  await shot('bill');
  await tap(t('documents.totals.printedTotal'));
  await shot('printed-total');
  await closeSheet(tour);
  await tap(t('common.save'));
  await shot('new-prices');
  await tap(t('documents.prices.keep'));
}

export async function walk(tour: Tour) {
  const { t, open, tap, shot, idOf, goOffline } = tour;
  await goOffline();
  await purchase(tour);

  await open(`/document/${await idOf('document', '"kind":"purchaseOrder"')}`);
  await shot('order');
  await tap(t('documents.actions.toPurchaseBill'));
  await shot('converted');

  await open('/edit-document?kind=purchaseReturn');
  await shot('return');
}
