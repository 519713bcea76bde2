import { readdirSync } from 'node:fs';

import { describe, expect, test } from 'vitest';

import { readStatement } from '..';
import { workbookFile } from '../../../test/files';
import { amountsOf, datesOf, faultsOf, FIXTURES, read, sample } from '../../../test/statements';

describe('the sample statements', () => {
  const expected = JSON.parse(String(sample('expected.json')));
  const names = readdirSync(FIXTURES).filter((name) => name.endsWith('.csv'));

  test.each(names)('%s gives the eight transactions with no mapping', (name) => {
    const { lines, unreadable } = readStatement(sample(name));

    expect(lines.map(({ date, amount }) => ({ date, amountPaise: amount }))).toEqual(expected);
    expect(unreadable).toEqual([]);
  });

  test.each(names)('%s reads the same with its own mapping handed back', (name) => {
    const guessed = readStatement(sample(name));

    expect(readStatement(sample(name), guessed.mapping)).toEqual(guessed);
  });

  test('an unquoted comma stays in the narration', () => {
    expect(readStatement(sample('hdfc-delimited.csv')).lines[1]).toStrictEqual({
      date: '2026-12-05',
      description: 'NEFT-SAMPLE WHOLESALE, MARKET YARD-BILL 771',
      amount: -1875050,
    });
  });

  test('a narration that runs on to the next row is joined up', () => {
    expect(readStatement(sample('icici-sheet.csv')).lines[0].description).toMatch(/INV 0042$/);
  });
});

describe('other layouts', () => {
  test.each([
    ['a signed amount', 'Date,Description,Amount', '2/12/26,A,+236', '14/12/26,B,-17.70'],
    ['deposits first', 'Date,Details,Deposits,Withdrawals', '2/12/26,A,236,', '14/12/26,B,-,17.7'],
    ['a type column', 'Date,Type,Amount,Remarks', '2/12/26,CREDIT,236,A', '14/12/26,DEBIT,17.7,B'],
    ['an unheaded type', 'Date,Details,Amount', '2/12/26,A,236,CR', '14/12/26,B,17.7,DR'],
    ['marks in the amount', 'Date,Details,Amount', '2/12/26,A,INR236 Cr', '14/12/26,B,17.70(Dr)'],
    ['brackets', 'Date|Details|Amount (₹)', '2/12/26|A|₹ 236', '14/12/26|B|(17.70)'],
    ['debits with a minus', 'Date,Details,Debit,Credit', '2/12/26,A,,236', '14/12/26,B,-17.7,'],
    ['decimal commas', 'Date;Details;Amount', '2.12.2026;A;236,00', '14.12.2026;B;-17,70'],
    ['Hindi headings', 'दिनांक,विवरण,जमा,निकासी', '2/12/26,A,२३६,', '14/12/26,B,,17.7'],
    ['no headings', '2 Dec 2026,CASH DEPOSIT,236 Cr', '14 Dec 2026,B,17.70 Dr', ''],
  ])('%s', (_layout, ...lines) => {
    const statement = read(...lines);

    expect(datesOf(statement)).toEqual(['2026-12-02', '2026-12-14']);
    expect(amountsOf(statement)).toEqual([23600, -1770]);
  });

  test.each([
    '02-Dec-26',
    '"December 2, 2026"',
    '"Wed, 2nd Dec 2026 6:05 PM"',
    '2026/12/02',
    '02DEC2026',
    '20261202',
    '46358',
    '2026-12-01T19:00:00Z',
  ])('%s is 2 December', (date) => {
    expect(datesOf(read('Date,Details,Amount', `${date},A,1`))).toEqual(['2026-12-02']);
  });

  test.each(['xlsx', 'xls', 'html'])('a workbook saved as %s', (type) => {
    const rows = [
      ['My Bank'],
      [],
      ['Date', 'Details', 'Debit', 'Credit'],
      ['02/12/26', 'A', 1100.35],
    ];

    expect(readStatement(workbookFile([rows], type)).lines).toEqual([
      { date: '2026-12-02', description: 'A', amount: -110035 },
    ]);
  });

  test('date cells are read from every sheet that has the table', () => {
    const headings = ['Date', 'Details', 'Amount'];
    const day = (v) => ({ t: 'n', v, z: 'm/d/yy' });
    const sheets = [
      [['Summary']],
      [headings, [day(46358), 'A', 1]],
      [headings, [day(46359), 'B', 2]],
    ];

    expect(datesOf(readStatement(workbookFile(sheets)))).toEqual(['2026-12-02', '2026-12-03']);
  });

  test.each([
    ['an empty row', '2/12/26,UPI,5,', '', ',RAVI,,'],
    ['a column filled all the way down', '2/12/26,UPI,5,seen', ',RAVI,,seen'],
  ])('a narration runs on past %s', (_obstacle, ...rows) => {
    const { lines } = read('Date,Details,Amount,Mine', ...rows, '14/12/26,B,1,');

    expect(lines[0].description).toBe('UPI RAVI');
  });

  test('a footnote is no part of the last narration', () => {
    const { lines } = read('Date,Details,Amount', '14/12/26,UPI,5', '', ',End of statement,');

    expect(lines[0].description).toBe('UPI');
  });

  test('brought-forward and total rows are not transactions', () => {
    const statement = read(
      'Date,Details,Debit,Credit,Balance',
      '1/12/26,Balance B/F,,1000,1000',
      '2/12/26,A,,236,1236',
      ',Total,0,236,',
    );

    expect(amountsOf(statement)).toEqual([23600]);
    expect(statement.unreadable).toEqual([]);
  });

  test('a table of deposits below the transactions is not taken for more of them', () => {
    const statement = read(
      'Date,Details,Amount,Balance',
      '2/12/26,A,236,1236',
      'Opened on,Fixed deposit,Principal,At maturity',
      '5/6/26,FD one,50000,53500',
    );

    expect(amountsOf(statement)).toEqual([23600]);
    expect(faultsOf(statement)).toEqual([[4, 'importing.otherTable']]);
  });
});
