import { expect } from 'vitest';

import { accountTotals, balanceOf, type Books, countPending, freeCreditOf } from '@bahi/core/books';
import { sumOf } from '@bahi/core/money';
import { checkVersion, confirmedNumberOf, type Version } from '@bahi/core/records';

import { versionsIn } from './work';
import { billerView } from '../../src/sync/biller-view';
import { readStanding } from '../../src/sync/records';

import type { Simulation } from './simulation';

async function versionsOnServer({ server, businessId }: Simulation) {
  const db = server.services.books;
  const rows = await db.selectFrom('records').select('id').orderBy('id').execute();
  const ids = rows.map(({ id }) => id);
  const standing = await readStanding({ db, businessId }, ids);
  return ids.flatMap((id) => standing.get(id) ?? []);
}

async function expectAgreement({ devices: { a, b, c } }: Simulation, onServer: Version[]) {
  const billersShare = onServer.flatMap((version) => billerView(version, c.books.user.phone) ?? []);

  expect(await versionsIn(a.books)).toEqual(onServer);
  expect(await versionsIn(b.books)).toEqual(onServer);
  expect(await versionsIn(c.books)).toEqual(billersShare.map((view) => checkVersion(view)));
}

async function expectNoDealLost({ devices, deals }: Simulation, onServer: Version[]) {
  const refused = await devices.c.books.db.selectFrom('refusals').select('version').execute();
  const kept = JSON.stringify([onServer, refused]);

  expect([...deals].filter((mark) => !kept.includes(mark))).toEqual([]);
}

function expectSoundNumbers({ numbersSeen }: Simulation, onServer: Version[]) {
  const bills = onServer.filter((version) => version.table === 'document' && version.data.number);
  const sequences = bills.map((bill) => confirmedNumberOf(bill)?.sequence);

  expect(new Set(sequences)).toEqual(new Set(bills.map((_, index) => index + 1)));
  expect(numbersSeen).toEqual(new Set(bills.map(({ id }, index) => `${id} ${sequences[index]}`)));
}

/** Each holder's balance, then that of each account that has no holders. */
async function balancesIn(books: Books) {
  const held = await books.db.selectFrom('balances').selectAll().execute();
  const others = (await accountTotals(books, { from: '', to: '9999' }))
    .filter(({ account, holderId }) => account !== 'party' && holderId === '')
    .map(({ account, holderId, debit, credit }) => ({
      account,
      holderId,
      balance: debit - credit,
    }));
  return [...held, ...others].filter(({ balance }) => balance !== 0);
}

function stockIn({ db }: Books) {
  return db.selectFrom('stockLevels').selectAll().execute();
}

async function expectSameFigures({ devices: { a, b, c }, customer }: Simulation) {
  const balances = await balancesIn(a.books);
  const owed = await balanceOf(a.books, 'party', customer.id);

  expect(sumOf(balances, ({ balance }) => balance)).toBe(0);
  expect(await balancesIn(b.books)).toEqual(balances);
  expect(await stockIn(c.books)).toEqual(await stockIn(a.books));
  expect(await freeCreditOf(c.books, customer.id)).toBe(customer.creditLimit! - owed);
}

/** What must hold after any history, once everyone has synced. */
export async function expectClosingInvariants(simulation: Simulation) {
  const onServer = await versionsOnServer(simulation);

  expect(simulation.surprises).toEqual([]);
  for (const { books } of Object.values(simulation.devices)) {
    expect(await countPending(books)).toBe(0);
  }
  await expectAgreement(simulation, onServer);
  await expectNoDealLost(simulation, onServer);
  expectSoundNumbers(simulation, onServer);
  await expectSameFigures(simulation);
}
