import { insertRows } from '../bulk';
import { takeOut, type Write } from './derivation';
import { deriveDues } from './dues';
import { addToTotals } from './totals';

import type { Database } from '../tables';

export async function deriveLedger(db: Database, write: Write): Promise<void> {
  const removed = await takeOut(db, 'ledgerEntries', write.replaced);
  const added = write.written.flatMap(({ source, date, posting }) =>
    (posting.entries ?? []).map((entry, position) => ({ source, position, date, ...entry })),
  );
  await insertRows(db, 'ledgerEntries', added);

  const changes = [
    ...added,
    ...removed.map((entry) => ({ ...entry, debit: -entry.debit, credit: -entry.credit })),
  ];
  const byDay = changes.map(({ account, holderId, date, debit, credit }) => ({
    account,
    holderId: account === 'party' ? '' : holderId,
    date,
    debit,
    credit,
  }));
  const byHolder = changes.map(({ account, holderId, debit, credit }) => ({
    account,
    holderId,
    balance: debit - credit,
  }));
  await addToTotals(db, 'accountDays', ['debit', 'credit'], byDay);
  await addToTotals(db, 'balances', ['balance'], byHolder);

  const partyIds = changes
    .filter((entry) => entry.account === 'party')
    .map((entry) => entry.holderId);
  await deriveDues(db, write, partyIds);
}
