import { readDay } from '../table/days';
import { type BadRow, badRow, cellAt, type TableRow } from '../table/row';

import type { Day } from '../../dates';
import type { StatementMapping } from '../../records';
import type { Table } from '../table/table';

interface DateColumn {
  dateOf: (row: TableRow) => Day | null;
  /** Why a row's date cannot be trusted, if it cannot. */
  doubtAbout: (row: TableRow) => BadRow | null;
}

const BARE_NUMBER = /^\d+(\.\d+)?$/;
const DATE_CELL = /^\d{4}-\d\d-(\d\d)$/;
const DATE_TEXT = /^(\d\d?)[-/.]\d\d?[-/.]\d/;

/**
 * A spreadsheet set to month first makes 12 February of 02/12/26 and leaves 14/12/26 as text. So
 * all its date cells fall on or before the 12th, and all its texts after.
 */
function wasHalfConverted(cells: readonly string[]): boolean {
  const daysIn = (shape: RegExp): number[] =>
    cells.flatMap((cell) => shape.exec(cell)?.[1] ?? []).map(Number);
  const converted = daysIn(DATE_CELL);
  const leftAlone = daysIn(DATE_TEXT);
  const isSplit = converted.every((day) => day <= 12) && leftAlone.every((day) => day > 12);
  return leftAlone.length > 0 && isSplit;
}

export function readDateColumn(table: Table, { columns, dateOrder }: StatementMapping): DateColumn {
  const dayIn = (cell: string): Day | null => readDay(cell, dateOrder ?? 'dayFirst');
  const cells = table.rows.map((row) => cellAt(row, columns.date));
  // Among written-out dates, a bare number is a figure of the bank's summary and no count of days.
  const writtenOut = cells.some((cell) => !BARE_NUMBER.test(cell) && dayIn(cell));
  const halfConverted = wasHalfConverted(cells);

  return {
    dateOf(row) {
      const cell = cellAt(row, columns.date);
      return writtenOut && BARE_NUMBER.test(cell) ? null : dayIn(cell);
    },
    doubtAbout(row) {
      const value = cellAt(row, columns.date);
      if (halfConverted && DATE_CELL.test(value)) return badRow(row, 'importing.dateSwapped');
      return dateOrder === null ? badRow(row, 'importing.dateOrder', { value }) : null;
    },
  };
}
