import type { Tour } from '../tour.mts';

export { DEMO_OWNER as ownLogin } from '@bahi/server/dev/logins';

/** Leaves a record as sync does when the server will not take it. */
function refuse({ page }: Tour, recordId: string) {
  return page.evaluate(async (id) => {
    const { db } = preview.session.state.getState().business.books;
    const [record] = await db.selectFrom('records').selectAll().where('id', '=', id).execute();
    const version = JSON.stringify({ ...record, data: JSON.parse(record.data) });
    const refusal = { id, recordId: id, reason: 'sync.yearChanged', replaced: 0, version };
    await db.insertInto('refusals').values(refusal).execute();
  }, recordId);
}

async function needsAttention(tour: Tour) {
  const { t, open, tap, type, scroll, idOf, shot } = tour;
  await refuse(tour, await idOf('document', '"kind":"invoice","state":"issued"'));
  await open('/edit-party');
  await shot('new-party');
  await type(t('common.name'), 'Asha Tailors');
  await tap(t('common.save'));
  await open('/');
  await scroll(320);
  await shot('home');
  await open('/sync');
  await shot('sync');
  await scroll();
  await shot('sync-end');
}

async function newShop({ page, t, open, tap, type, scroll, shot }: Tour) {
  await open('/add-business');
  await tap(t('account.business.create'));
  await shot('form-errors');
  await type(t('account.business.name'), 'Meena Medicals');
  await tap(t('account.business.shopType'));
  await tap(t('catalogues.shopTypes.pharmacy'));
  await tap(t('common.state'));
  await tap(t('common.states.18'));
  await tap(t('account.business.create'));
  await page.getByText(t('home.empty.message')).waitFor();
  await shot('empty-home');
  await scroll();
  await shot('empty-home-end');

  for (const route of ['parties', 'items', 'to-collect', 'recurring', 'manufacture', 'godowns']) {
    await open(`/${route}`);
    await shot(`empty-${route}`);
  }
  for (const tab of ['bills', 'expenses']) {
    await open(`/books?tab=${tab}`);
    await shot(`empty-${tab}`);
  }
}

export async function walk(tour: Tour) {
  await tour.goOffline();
  await needsAttention(tour);
  await newShop(tour);
}
