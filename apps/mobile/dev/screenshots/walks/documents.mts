import { addItem, closeSheet, leave } from '../bill-steps.mts';

import type { Tour } from '../tour.mts';

async function list(tour: Tour) {
  const { t, open, tap, shot } = tour;
  await open('/books?tab=bills');
  await shot('list');
  await tap(t('documents.list.new'));
  await shot('new');
  await closeSheet(tour);
  await tour.page.getByRole('tab', { name: t('documents.statuses.overdue') }).click();
  await tap(t('documents.list.kind'));
  await shot('kinds');
  await tap(t('common.kinds.invoice'));
  await shot('list-filtered');
  await tap(t('documents.statuses.cancelled'));
  await shot('list-empty');
}

async function invoice(tour: Tour) {
  const { t, open, tap, type, shot } = tour;
  await open('/edit-document?kind=invoice');
  await shot('empty');
  await tap('Hotel Sahyadri');
  await tap(t('items.add'));
  await shot('item-picker');
  await closeSheet(tour);
  await tap(t('items.scan'));
  await shot('scan');
  await closeSheet(tour);
  await addItem(tour, 'Sunflower Oil 1 L');
  await addItem(tour, 'Cow Ghee 500 ml');
  await shot('lines');
  await tap('Sunflower Oil 1 L');
  await shot('line');
  await closeSheet(tour);
  await tap('Cow Ghee 500 ml');
  await tap(t('items.fields.batch'));
  await shot('batches');
  await closeSheet(tour);
  await closeSheet(tour);
  await tap(t('documents.editor.unlisted'));
  await shot('charge');
  await closeSheet(tour);
  await tap(t('documents.totals.discount'));
  await type(t('documents.line.discount'), '20');
  await shot('discount');
  await closeSheet(tour, t('common.done'));
  await tap(t('documents.money.other'));
  await type(t('common.amount'), '200');
  await shot('paid-now');
  await closeSheet(tour, t('common.done'));
  await tap(t('common.moreDetails'));
  await shot('details');
  await closeSheet(tour);
  await shot('totals');
  for (const name of ['Instant Noodles', 'Cola 750 ml', 'Besan 500 g']) await addItem(tour, name);
  await shot('long');
  await tap('Besan 500 g');
  await type(t('common.quantity'), '900');
  await closeSheet(tour, t('common.done'));
  await tap(t('common.save'));
  await shot('warnings');
  await tap(t('common.cancel'));
  await tap(t('common.close'));
  await shot('leave');
  await tap(t('common.leave.confirm'));
}

/** A second editor finds the bill that the first has kept, as it would after the app was killed. */
async function unfinished(tour: Tour) {
  const { page, t, open, tap, shot } = tour;
  await open('/edit-document?kind=challan');
  await tap('Hotel Sahyadri');
  await addItem(tour, 'Besan 500 g');
  await page.evaluate(() => preview.router.push('/edit-document?kind=challan'));
  await shot('unfinished');
  await tap(t('documents.editor.resumed'));
  await shot('start-again');
  await tap(t('documents.editor.startAgain'));
  await tap(t('common.close'));
  await leave(tour);
}

async function saved(tour: Tour) {
  const { t, open, tap, shot, idOf } = tour;
  const id = await idOf('document', '"kind":"invoice","state":"issued"');
  await open(`/document/${id}`);
  await tap(t('common.more'));
  await shot('actions');
  await tap(t('documents.actions.cancel'));
  await shot('cancel');
  await tap(t('documents.cancel.keep'));
  await tap(t('common.more'));
  await tap(t('common.delete'));
  await shot('delete');
  await tap(t('documents.cancel.keep'));
  await tap(t('common.more'));
  await tap(t('documents.actions.return'));
  await tap(t('documents.editor.returnAll'));
  await shot('return');
  await tap(/^\d+$/);
  await shot('return-line');
  await closeSheet(tour);
  await leave(tour);
}

export async function walk(tour: Tour) {
  const { t, open, tap, shot } = tour;
  await invoice(tour);
  await unfinished(tour);
  await saved(tour);
  await list(tour);
  await open('/numbering');
  await shot('numbering');
  await tap(t('common.kinds.invoice'));
  await shot('series');
}
