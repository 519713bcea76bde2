import { formatDay } from '@bahi/core/dates';

import { chooseFile } from '../choose-file.mts';

import type { Tour } from '../tour.mts';

export { DEMO_OWNER as ownLogin } from '@bahi/server/dev/logins';

/** A statement of the account's latest postings, and of a fee that the books lack. */
async function statementOf({ page }: Tour, accountId: string): Promise<string[]> {
  const latest = await page.evaluate((id) => {
    const { db } = preview.session.state.getState().business.books;
    const entries = db.selectFrom('ledgerEntries').selectAll().where('holderId', '=', id);
    return entries.orderBy('date', 'desc').limit(4).execute();
  }, accountId);
  const fee = {
    date: latest[0].date,
    debit: 0,
    credit: 1770,
    narration: 'SMS ALERT CHARGES INCL GST',
  };

  let balance = 48_250_00;
  const rows = [...latest.reverse(), fee].map(({ date, debit, credit, narration }) => {
    balance += debit - credit;
    const words = narration ?? 'UPI/900000000001/demo.one@examplebank/Payment';
    return [formatDay(date), words, credit / 100, debit / 100, balance / 100].join();
  });
  return ['Txn Date,Narration,Withdrawal,Deposit,Closing Balance', ...rows];
}

export async function walk(tour: Tour) {
  const { t, open, tap, shot, idOf } = tour;
  const accountId = await idOf('moneyAccount', '"bank"');

  await tour.goOffline();
  await open(`/reconcile?accountId=${accountId}`);
  await shot('start');
  const statement = await statementOf(tour, accountId);
  await chooseFile(tour, t('reconciliation.importStatement'), 'statement.csv', statement);
  await shot('review');
  await tour.scroll();
  await shot('review-end');
  await tap(t('importing.import'));
  await shot('lines');

  await tap(t('reconciliation.addEntry'));
  await shot('new-entry');
  await tap(t('parties.entries.expense'));
  await shot('category');
  await tap(t('common.close'));
  await tap(t('common.more'));
  await shot('line-menu');
  await tap(t('reconciliation.findEntries'));
  await tour.page.getByRole('checkbox').first().click();
  await shot('choose-entries');
  await tour.page.getByRole('checkbox', { checked: false }).first().click();
  await tap(t('reconciliation.match'));
  await shot('high-charges');
  await tap(t('common.cancel'));
  await tap(t('common.close'));

  await tap(t('reconciliation.confirm'));
  await tap(t('reconciliation.states.matched'));
  await shot('matched');
  await tap(t('reconciliation.states.ignored'));
  await shot('none-ignored');
}
