import fc from 'fast-check';
import { beforeEach, describe, expect, test } from 'vitest';

import {
  confirmSureMatches,
  createEntryFromLine,
  getMatchChoices,
  ignoreLine,
  listStatementLines,
  matchLine,
  reopenLine,
} from '.';
import { pairUp } from './pairing';
import { textFile } from '../../test/files';
import { openTestShop, rupees } from '../../test/shop';
import { deleteRecord, getRecord, listRecords, saveRecord } from '../books';
import { daysBetween, plusDays } from '../dates';
import { listCategories } from '../expenses';
import { importStatement, openStatement } from '../importing';

const t = (key) => key;

let shop;
let party;
beforeEach(async () => {
  shop = await openTestShop();
  party = await shop.addParty();
});

const lines = (state = 'unmatched') =>
  listStatementLines(shop.books, { accountId: shop.bankId, state });
const paidIn = (amount, date) =>
  shop.pay(party, rupees(amount), { accountId: shop.bankId, mode: 'upi', date });
const confirm = (line) => matchLine(shop.books, line.id, line.postings, t);

async function bankShows(...rows) {
  const file = await openStatement(shop.books, shop.bankId, textFile('Date,Amount', ...rows));
  await importStatement(shop.books, shop.bankId, file);
  return lines();
}

async function editPayment(id, changes) {
  await saveRecord(
    shop.books,
    'payment',
    { ...(await getRecord(shop.books, 'payment', id)), ...changes },
    id,
  );
}

describe('suggestions', () => {
  test.each([
    ['2027-01-04,236', 1],
    ['2027-01-10,236', 1],
    ['2027-01-11,236', 0],
    ['2027-01-07,236.01', 0],
    ['2027-01-07,-236', 0],
  ])('for ₹236 received on 7 January, the line %s gets %i', async (row, count) => {
    await paidIn(236, '2027-01-07');

    const [line] = await bankShows(row);

    expect(line.postings).toHaveLength(count);
  });

  test('leave out money on another account', async () => {
    await shop.pay(party, rupees(236));

    expect((await bankShows('2027-01-07,236'))[0].postings).toEqual([]);
  });

  test('include each part of the money taken with a bill', async () => {
    const money = ['upi', 'card'].map((mode) => ({
      accountId: shop.bankId,
      mode,
      amount: rupees(118),
    }));
    await shop.sell(await shop.addItem(), 2, { money });

    for (const line of await bankShows('2027-01-07,118', '2027-01-08,118')) await confirm(line);

    expect(await lines('matched')).toHaveLength(2);
  });

  test('give a posting to the nearest line alone', async () => {
    await paidIn(500, '2027-01-06');

    const open = await bankShows('2027-01-04,500', '2027-01-07,500');

    expect(open.map((line) => [line.date, line.postings.length])).toEqual([
      ['2027-01-07', 1],
      ['2027-01-04', 0],
    ]);
  });

  test('use nothing twice, keep within three days and leave no pair unmade', () => {
    const dated = fc.record({
      date: fc.nat(12).map((days) => plusDays('2026-12-25', days)),
      amount: fc.constantFrom(100, 200, -100),
    });
    const fits = (a, b) => a.amount === b.amount && Math.abs(daysBetween(a.date, b.date)) <= 3;

    fc.assert(
      fc.property(fc.array(dated), fc.array(dated), (bankLines, postings) => {
        const pairs = pairUp(bankLines, postings);
        const used = new Set(pairs.flatMap(({ line, posting }) => [line, posting]));
        const left = (rows) => rows.filter((row) => !used.has(row));

        expect(used.size).toBe(2 * pairs.length);
        expect(pairs.every(({ line, posting }) => fits(line, posting))).toBe(true);
        expect(
          left(bankLines).some((line) => left(postings).some((each) => fits(line, each))),
        ).toBe(false);
      }),
    );
  });

  test('are confirmed together only where there is no other choice', async () => {
    await paidIn(236, '2027-01-07');
    await paidIn(500, '2027-01-06');
    await paidIn(500, '2027-01-07');
    await bankShows('2027-01-07,236', '2027-01-07,500');

    await confirmSureMatches(shop.books, shop.bankId);

    expect(await lines('matched')).toMatchObject([{ amount: 23600 }]);
  });
});

describe('a match', () => {
  let paymentId;
  let line;
  beforeEach(async () => {
    paymentId = await paidIn(236, '2027-01-07');
    [line] = await bankShows('2027-01-07,236');
    await confirm(line);
  });

  test('outlives importing the statement again', async () => {
    expect(await bankShows('2027-01-07,236')).toEqual([]);
  });

  test('keeps its posting from any other line', async () => {
    const [other] = await bankShows('2027-01-08,236');

    expect(other.postings).toEqual([]);
    await expect(confirm({ ...line, id: other.id })).rejects.toThrow('reconciliation.notFree');
  });

  test('can be undone', async () => {
    await reopenLine(shop.books, line.id);

    expect(await lines()).toEqual([line]);
  });

  test.each([{ amount: 23700 }, { date: '2027-01-01' }])(
    'is open again when its posting gets %o',
    async (changes) => {
      await editPayment(paymentId, changes);

      expect(await lines()).toMatchObject([{ id: line.id, reopened: true }]);
    },
  );

  test('is open again when its posting is deleted', async () => {
    await deleteRecord(shop.books, paymentId);

    expect(await lines()).toMatchObject([{ id: line.id, reopened: true }]);
  });

  test('stands when only a note changes', async () => {
    await editPayment(paymentId, { note: 'Thanks' });

    expect(await lines('matched')).toHaveLength(1);
  });

  test('made with another line on another device opens both, until the owner picks one', async () => {
    const [other] = await bankShows('2027-01-08,236');
    const matched = await getRecord(shop.books, 'statementLine', line.id);
    await saveRecord(shop.books, 'statementLine', { ...matched, date: other.date }, other.id);
    expect(await lines()).toHaveLength(2);

    await confirm(line);

    expect(await lines('matched')).toMatchObject([{ id: line.id }]);
  });
});

describe("a day's takings that arrive as one line", () => {
  async function matchTakings(row) {
    await paidIn(600, '2027-01-06');
    await paidIn(400, '2027-01-06');
    const [line] = await bankShows(row);
    const { days } = await getMatchChoices(shop.books, line.id);
    await matchLine(shop.books, line.id, days[0].postings, t);
    return line;
  }

  test('are matched, with the difference as bank charges', async () => {
    await matchTakings('2027-01-07,988.20');

    expect(await lines('matched')).toHaveLength(1);
    expect(await listRecords(shop.books, 'expense')).toMatchObject([{ amount: 1180 }]);
    expect(await shop.bank()).toBe(98820);
  });

  test('lose their bank charges when they are unmatched', async () => {
    const line = await matchTakings('2027-01-07,988.20');

    await reopenLine(shop.books, line.id);

    expect(await shop.bank()).toBe(100000);
  });

  test('cannot explain more than they add up to', async () => {
    await expect(matchTakings('2027-01-07,1001')).rejects.toThrow('common.doesNotAddUp');
  });
});

describe('a line that the books lack', () => {
  test('can be ignored', async () => {
    const [line] = await bankShows('2027-01-07,1');

    await ignoreLine(shop.books, line.id);

    expect(await lines('ignored')).toMatchObject([{ id: line.id }]);
  });

  test.each([
    ['payment', 500],
    ['transfer', 500],
    ['transfer', -500],
    ['expense', -500],
    ['otherIncome', 500],
    ['loanRepaid', -500],
  ])('becomes a %s of ₹%i, matched', async (kind, amount) => {
    const [line] = await bankShows(`2027-01-05,${amount}`);
    const [rent] = await listCategories(shop.books, t);
    const entry = { kind, partyId: party.id, otherAccountId: shop.cashId, categoryId: rent.id };

    await createEntryFromLine(shop.books, line.id, entry, t);

    expect(await shop.bank()).toBe(rupees(amount));
    expect(await lines('matched')).toMatchObject([{ postings: [{ date: '2027-01-05' }] }]);
  });

  test('is not entered twice', async () => {
    const [line] = await bankShows('2027-01-05,500');
    const enter = () => createEntryFromLine(shop.books, line.id, { kind: 'otherIncome' }, t);
    await enter();

    await expect(enter()).rejects.toThrow('common.changedElsewhere');
    expect(await shop.bank()).toBe(50000);
  });
});
