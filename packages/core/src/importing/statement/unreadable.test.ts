import { expect, test } from 'vitest';
import { CFB } from 'xlsx';

import { readStatement } from '..';
import { workbookFile } from '../../../test/files';
import { amountsOf, faultsOf, read } from '../../../test/statements';

test.each([
  ['31/02/26,A,5,', 'importing.noDate'],
  [',A,5,', 'importing.noDate'],
  ['3/12/26,A,five,', 'importing.notAnAmount'],
  ['3/12/26,A,1.234,', 'importing.notAnAmount'],
  ['3/12/26,A,,', 'importing.noAmount'],
  ['3/12/26,A,5,7', 'importing.noDirection'],
  ['3/12/26,A,,1,250.00', 'importing.extraCells'],
])('the row %s is shown with its reason', (row, reason) => {
  const statement = read('Date,Details,Debit,Credit', '2/12/26,Good,,1', row);

  expect(statement.lines).toEqual([{ date: '2026-12-02', description: 'Good', amount: 100 }]);
  expect(faultsOf(statement)).toEqual([[3, reason]]);
});

test('a quote that is never closed swallows no rows', () => {
  const statement = read('Date,Details,Amount', '2/12/26,"PIPE,1', '3/12/26,"A, B",2');

  expect(amountsOf(statement)).toEqual([100, 200]);
});

test('a PDF has its own message', () => {
  expect(() => read('%PDF-1.7')).toThrow('importing.pdf');
});

test('a locked workbook has its own message', () => {
  const container = CFB.utils.cfb_new();
  CFB.utils.cfb_add(container, '/EncryptionInfo', [4, 0, 4, 0]);
  CFB.utils.cfb_add(container, '/EncryptedPackage', [1, 2, 3, 4]);

  expect(() => readStatement(CFB.write(container, { type: 'buffer' }))).toThrow('importing.locked');
});

test('a workbook that was cut short is refused', () => {
  const half = workbookFile([[['Date', 'Amount']]]).slice(0, 2000);

  expect(() => readStatement(half)).toThrow('importing.notATable');
});

test('a file with no dates or amounts is refused', () => {
  expect(() => read('Name,Town', 'Ravi,Pune')).toThrow('importing.noStatementColumns');
});

test('a file over 20 MB is refused', () => {
  expect(() => readStatement(new Uint8Array(20 * 1024 * 1024 + 1))).toThrow('importing.tooBig');
});

test('a file of over 100,000 rows is refused', () => {
  expect(() => read('Date,Amount', '2/12/26,1\n'.repeat(100_001))).toThrow('importing.tooManyRows');
});
