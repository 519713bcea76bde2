import { describe, expect, test } from 'vitest';

import { readStatement } from '..';
import { textFile, workbookFile } from '../../../test/files';
import { datesOf, faultsOf, read } from '../../../test/statements';

describe('the order of day and month', () => {
  const earlyDecember = ['Date,Amount', '12/02/2026,1', '12/05/2026,2', '12/09/2026,3'];

  test('is month first when only that makes dates of all the rows', () => {
    expect(datesOf(read(...earlyDecember, '12/14/2026,4'))[0]).toBe('2026-12-02');
  });

  test('is not guessed when both are believable', () => {
    const statement = read(...earlyDecember);

    expect(statement.lines).toEqual([]);
    expect(faultsOf(statement)[0]).toEqual([2, 'importing.dateOrder']);
  });

  test('is settled by the mapping', () => {
    const mapping = { ...read(...earlyDecember).mapping, dateOrder: 'dayFirst' };

    expect(datesOf(readStatement(textFile(...earlyDecember), mapping))[0]).toBe('2026-02-12');
  });

  test('is not trusted where a spreadsheet converted only the dates that it could', () => {
    const twelfthOfFebruary = { t: 'n', v: 46065, z: 'm/d/yy' };
    const rows = [
      ['Date', 'Amount'],
      [twelfthOfFebruary, 1],
      ['14/12/26', 2],
    ];

    expect(faultsOf(readStatement(workbookFile([rows])))).toEqual([[2, 'importing.dateSwapped']]);
  });
});
