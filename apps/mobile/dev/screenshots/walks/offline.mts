import type { Tour } from '../tour.mts';

export { DEMO_OWNER as ownLogin } from '@bahi/server/dev/logins';

/** Leaves a record as sync does when the server will not take it, and may send its own instead. */
function refuse({ page }: Tour, refused: { id: string; replaced: 0 | 1 }) {
  return page.evaluate(async ({ id, replaced }) => {
    const { db } = preview.session.state.getState().business.books;
    const [record] = await db.selectFrom('records').selectAll().where('id', '=', id).execute();
    const version = JSON.stringify({ ...record, data: JSON.parse(record.data) });
    const refusal = { id, recordId: id, reason: 'sync.yearChanged', replaced, version };
    await db.insertInto('refusals').values(refusal).execute();
  }, refused);
}

/** Leaves a bill as if it had been shared before its number was confirmed. */
function shareEarly({ page }: Tour, billId: string) {
  return page.evaluate(async (id) => {
    const { db } = preview.session.state.getState().business.books;
    await db.insertInto('provisionalCopies').values({ id, settled: 0 }).execute();
  }, billId);
}

async function needsAttention(tour: Tour) {
  const { t, open, tap, type, scroll, idOf, shot } = tour;
  const invoice = await idOf('document', '"kind":"invoice","state":"issued"');
  await refuse(tour, { id: invoice, replaced: 0 });
  await refuse(tour, { id: await idOf('document', '"kind":"cashSale"'), replaced: 1 });
  await shareEarly(tour, invoice);
  await open('/edit-party');
  await shot('new-party');
  await type(t('common.name'), 'Asha Tailors');
  await tap(t('common.save'));
  await open('/');
  await scroll(320);
  await shot('home');
  await open('/sync');
  await shot('sync');
  await scroll(400);
  await shot('sync-middle');
  await scroll();
  await shot('sync-end');
  await tap(t('sync.choices.discard'));
  await shot('discard');
  await tap(t('common.cancel'));

  await open('/staff');
  await shot('staff');
  await open('/settings');
  await tap(t('account.signOut.action'));
  await shot('sign-out');
  await tap(t('common.cancel'));
}

/** A last backup that is no time at all makes the sync screen throw. */
async function crash({ page, open, shot }: Tour) {
  await open('/sync');
  await page.evaluate(() =>
    preview.session.state.getState().business.sync.status.setState({ lastSyncedAt: NaN }),
  );
  await shot('crashed');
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
  await crash(tour);
  await newShop(tour);
}
