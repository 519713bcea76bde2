import type { Tour } from '../tour.mts';

async function leave({ t, tap }: Tour) {
  await tap(t('common.close'));
  await tap(t('common.leave.confirm'));
}

async function closeSheet({ page, t, tap }: Tour, label = t('common.close')) {
  await tap(label);
  await page.waitForTimeout(900);
}

async function addItem({ page, t, tap, type }: Tour, name: string) {
  await tap(t('items.add'));
  await type(t('common.search'), name);
  await page.waitForTimeout(700);
  await tap(name);
  await page.waitForTimeout(900);
}

async function list(tour: Tour) {
  const { t, open, tap, shot } = tour;
  await open('/books?tab=bills');
  await shot('list');
  await tap(t('documents.list.new'));
  await shot('new');
  await closeSheet(tour);
  await tour.page.getByRole('tab', { name: t('documents.statuses.overdue') }).click();
  await tap(t('documents.list.kind'));
  await tap(t('common.kinds.invoice'));
  await shot('list-filtered');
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
  await leave(tour);
}

async function purchase(tour: Tour) {
  const { t, open, tap, type, shot } = tour;
  await open('/edit-document?kind=purchaseBill');
  await tap('Tapi Distributors');
  await addItem(tour, 'Cow Ghee 500 ml');
  await type(t('items.fields.batch'), 'G-77');
  await type(t('items.fields.expiry'), '08/29');
  await shot('purchase-line');
  await closeSheet(tour, t('common.done'));
  await shot('purchase');
  await leave(tour);
}

async function saved(tour: Tour) {
  const { t, open, tap, shot, idOf } = tour;
  const id = await idOf('document', '"kind":"invoice","state":"issued"');
  await open(`/document/${id}`);
  await shot('standing');
  await tap(t('common.more'));
  await shot('actions');
  await tap(t('documents.actions.return'));
  await tap(t('documents.editor.returnAll'));
  await shot('return');
  await leave(tour);
}

export async function walk(tour: Tour) {
  const { t, open, tap, shot } = tour;
  await invoice(tour);
  await purchase(tour);
  await saved(tour);
  await list(tour);
  await open('/numbering');
  await shot('numbering');
  await tap(t('common.kinds.invoice'));
  await shot('series');
}
