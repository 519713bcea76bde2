import { monthOf } from '../../dates';
import { insertRows } from '../bulk';
import { takeOut, type Write } from './derivation';
import { deriveDues } from './dues';
import { addingUp, Tally } from './totals';

import type { Database, Tables } from '../tables';

type Entry = Tables['ledgerEntries'];

const ADD_TO_DAY = addingUp<'accountDays'>(['debit', 'credit']);
const ADD_TO_BALANCE = addingUp<'balances'>(['balance']);
const ADD_TO_MONTH = addingUp<'partyMonths'>(['change']);

function byDay(entries: Entry[]): Tables['accountDays'][] {
  const tally = new Tally<Tables['accountDays']>();
  for (const entry of entries) {
    const { account, date } = entry;
    const holderId = account === 'party' ? '' : (entry.holderId ?? '');
    const zero = { date, account, holderId, debit: 0, credit: 0 };
    const total = tally.at(date + account + holderId, zero);
    total.debit += entry.debit;
    total.credit += entry.credit;
  }
  return tally.rows();
}

function byHolder(entries: Entry[]): Tables['balances'][] {
  const tally = new Tally<Tables['balances']>();
  for (const { account, holderId, debit, credit } of entries) {
    if (holderId === null) continue;
    tally.at(account + holderId, { account, holderId, balance: 0 }).balance += debit - credit;
  }
  return tally.rows();
}

function byPartyAndMonth(entries: Entry[]): Tables['partyMonths'][] {
  const tally = new Tally<Tables['partyMonths']>();
  for (const { account, holderId: partyId, date, debit, credit } of entries) {
    if (account !== 'party' || partyId === null) continue;
    const month = monthOf(date);
    tally.at(month + partyId, { partyId, month, change: 0 }).change += debit - credit;
  }
  return tally.rows().filter((total) => total.change !== 0);
}

export async function deriveLedger(db: Database, write: Write): Promise<void> {
  const removed = await takeOut(db, 'ledgerEntries', write.replaced);
  const added = write.written.flatMap(({ source, date, posting }) =>
    (posting.entries ?? []).map(({ account, holderId, debit, credit }, position) => ({
      source,
      position,
      date,
      account,
      holderId: holderId || null,
      debit,
      credit,
    })),
  );
  await insertRows(db, 'ledgerEntries', added);

  const changes = [
    ...added,
    ...removed.map((entry) => ({ ...entry, debit: -entry.debit, credit: -entry.credit })),
  ];
  const partyChanges = byPartyAndMonth(changes);
  await insertRows(db, 'accountDays', byDay(changes), ADD_TO_DAY);
  await insertRows(db, 'balances', byHolder(changes), ADD_TO_BALANCE);
  await insertRows(db, 'partyMonths', partyChanges, ADD_TO_MONTH);
  await deriveDues(db, write, partyChanges);
}
