import type { Tour } from '../tour.mts';

export { DEMO_OWNER as ownLogin } from '@bahi/server/dev/logins';

/** Leaves an item's bills as if its name had been typed on each, with no HSN code. */
function forgetHsn({ page }: Tour, name: string) {
  return page.evaluate(async (name) => {
    const { db } = preview.session.state.getState().business.books;
    const lines = db.updateTable('documentLines').where('name', '=', name);
    await lines.set({ hsn: '', itemId: null }).execute();
  }, name);
}

async function fileReturn(tour: Tour) {
  const { t, open, tap, shot } = tour;
  await forgetHsn(tour, 'Tea Powder 250 g');
  await open('/gst-return');
  await tap(t('reports.gstr1.quarter'));
  await shot('hsn-missing');
  await tap('Tea Powder 250 g');
  await shot('hsn');
  await tap(t('common.close'));

  await open('/gst-return');
  await tap(t('reports.gstr1.markFiled'));
  await shot('mark-filed');
  await tap(t('reports.gstr1.markFiled'));
  await shot('filed');
  await tap(t('reports.gstr1.reopen'));
  await shot('reopen');
  await tap(t('common.cancel'));
}

async function asCompositionDealer({ t, open, tap, shot }: Tour) {
  await open('/edit-business');
  await tap(t('account.business.composition'));
  await tap(t('common.save'));
  await open('/report/turnover');
  await shot('turnover');
}

export async function walk(tour: Tour) {
  await tour.goOffline();
  await fileReturn(tour);
  await asCompositionDealer(tour);
}
