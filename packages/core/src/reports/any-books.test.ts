import fc from 'fast-check';
import { expect, test } from 'vitest';

import { anyDay, anyTrade, booksAfter, RETURN_PERIODS } from '../../test/random-books';
import { readReport } from '../../test/reports';
import { accountTotals } from '../books';
import { daysBetween, financialYearPeriod, monthPeriod, plusDays } from '../dates';
import { sumOf } from '../money';
import { ALL_DUES } from '../parties';
import { gstr1Uploads } from './gstr1/json';
import { readGstr1 } from './gstr1/return';
import { splitByMonths } from './months';

const anyPeriod = fc
  .tuple(anyDay, fc.nat(70))
  .map(([from, days]) => ({ from, to: plusDays(from, days) }));

const forAnyBooks = (check) =>
  fc.assert(
    fc.asyncProperty(anyTrade, anyPeriod, async (steps, period) =>
      check(await booksAfter(steps), period),
    ),
    { numRuns: 15 },
  );

async function credited(books, period, ...accounts) {
  const totals = await accountTotals(books, period);
  return sumOf(totals, (total) =>
    accounts.includes(total.account) ? total.credit - total.debit : 0,
  );
}

async function profitIn(books, period) {
  const { label, amount } = (await readReport(books, 'profitAndLoss', period)).headline;
  return label === 'Net loss' ? -amount : amount;
}

/** Adds up, in paise, every value under these keys at any depth. */
function sumUnder(node, keys) {
  return sumOf(Object.entries(node ?? {}), ([key, value]) => {
    if (typeof value === 'object') return sumUnder(value, keys);
    return keys.includes(key) ? Math.round(value * 100) : 0;
  });
}

test('the Balance Sheet and the Trial Balance balance on any date', () =>
  forAnyBooks(async (books, period) => {
    for (const day of [period.from, period.to, '2027-03-31', '2027-04-01']) {
      const sheet = await readReport(books, 'balanceSheet', { from: day, to: day });
      const trial = await readReport(books, 'trialBalance', { from: day, to: day });

      expect(sheet.figure('Total assets') - sheet.figure('Total capital and liabilities')).toBe(0);
      expect(trial.totals[1] - trial.totals[2]).toBe(0);
    }
  }));

test("the months' profits add up to the year's, which the Balance Sheet carries", () =>
  forAnyBooks(async (books) => {
    const sheet = await readReport(books, 'balanceSheet', financialYearPeriod(2027));
    for (const [year, line] of [
      [2026, 'Profit of earlier years'],
      [2027, 'Profit of this year'],
    ]) {
      let profit = 0;
      for (const month of splitByMonths(financialYearPeriod(year)).months)
        profit += await profitIn(books, monthPeriod(month));

      expect(await profitIn(books, financialYearPeriod(year))).toBe(profit);
      expect(sheet.figure(line) ?? 0).toBe(profit);
    }
  }));

test('GSTR-1, the HSN summary, the sales register and the ledger agree on taxable value and tax', () =>
  forAnyBooks(async (books) => {
    const KEYS = [['txval', 'nil_amt', 'expt_amt', 'ngsup_amt'], ['iamt'], ['camt'], ['samt']];
    for (const period of RETURN_PERIODS) {
      const ledger = [
        await credited(books, period, 'sales', 'salesReturns'),
        await credited(books, period, 'outputIgst'),
        await credited(books, period, 'outputCgst'),
        await credited(books, period, 'outputSgst'),
      ];
      const { b2b, b2cl, b2cs, nil, cdnr, cdnur, hsn } = JSON.parse(
        gstr1Uploads(await readGstr1(books, period))[0],
      );

      expect(
        KEYS.map((keys) => sumUnder([b2b, b2cl, b2cs, nil], keys) - sumUnder([cdnr, cdnur], keys)),
      ).toEqual(ledger);
      expect(KEYS.map((keys) => sumUnder(hsn, keys))).toEqual(ledger);
      expect((await readReport(books, 'hsnSummary', period)).totals.slice(4, 8)).toEqual(ledger);
      expect((await readReport(books, 'salesRegister', period)).totals.slice(6, 10)).toEqual(
        ledger,
      );
    }
  }));

test('the purchase register, GSTR-3B and the ledger agree on input credit', () =>
  forAnyBooks(async (books, period) => {
    const claimed = 0 - (await credited(books, period, 'inputIgst', 'inputCgst', 'inputSgst'));
    const register = await readReport(books, 'purchaseRegister', period);

    expect(register.headline.amount).toBe(claimed);
    expect(sumOf(register.rows, (row) => row.cells.at(-1))).toBe(claimed);
    expect((await readReport(books, 'gstr3b', period)).figure('(A)(5) Credit claimed')).toBe(
      claimed,
    );
  }));

test("sales by item over any dates are the ledger's sales", () =>
  forAnyBooks(async (books, period) => {
    const report = await readReport(books, 'salesByItem', period);

    expect(report.headline.amount).toBe(await credited(books, period, 'sales', 'salesReturns'));
  }));

test('ageing lays each balance on the bills that the khata shows as due', () =>
  forAnyBooks(async (books) => {
    const day = '2027-05-31';
    const debts = (await ALL_DUES.execute(books.db)).rows;
    for (const [name, side] of [
      ['receivable', 1],
      ['payable', -1],
    ]) {
      const expected = [0, 0, 0, 0];
      for (const debt of debts.filter((debt) => debt.side === side)) {
        expected[[30, 60, 90, Infinity].findIndex((days) => daysBetween(debt.date, day) <= days)] +=
          debt.due;
      }

      expect((await readReport(books, name, { from: day, to: day })).totals.slice(1, 5)).toEqual(
        expected,
      );
    }
  }));
