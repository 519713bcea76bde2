import { Problem } from '../../problems';
import { cellAt, isBlank, type TableRow } from '../table/row';
import { columnName } from '../table/table';

import type { Answers, Question, Sheet, SheetField } from './sheet';

/** One row of a sheet. A blank cell, like a missing column, reads as undefined. */
export interface Cells {
  row: number;
  /** Whether the row is one that we exported, so that its signs and zeros mean what ours do. */
  isOurs: boolean;
  text(field: SheetField): string | undefined;
  /** Throws a Problem that names the cell if `parse` can make nothing of it. */
  read<Value>(field: SheetField, parse: (cell: string) => Value | null): Value | undefined;
  /** A run of digits, which a spreadsheet may have taken for a number and shortened. */
  code(field: SheetField): string | undefined;
  hasColumn(field: SheetField): boolean;
  ask<Asked extends Question>(question: Asked): Answers[Asked];
}

/** They let a preview go on and gather all its questions. Nothing is imported on their strength. */
const UNTIL_ANSWERED: Answers = {
  bareNames: 'add',
  lookalikes: 'same',
  gstRate: 0,
  taxIncluded: 'yes',
  pack: 'mainUnit',
  negativeStock: 'zero',
  partyType: 'customers',
  supplierBalance: 'plain',
};

/** What a letter becomes when its file was not saved as UTF-8. */
const LOST_LETTERS = /\ufffd|\?{3}/;

export function cellsOf(sheet: Sheet, row: TableRow, onAsk: (question: Question) => void): Cells {
  function fault(code: Problem['code'], field: SheetField): Problem {
    const column = sheet.columns[field] ?? 0;
    return new Problem(code, {
      column: columnName(sheet.table, column),
      value: cellAt(row, column),
    });
  }

  function text(field: SheetField): string | undefined {
    const cell = cellAt(row, sheet.columns[field]);
    if (isBlank(cell)) return undefined;
    if (LOST_LETTERS.test(cell)) throw fault('importing.lostLetters', field);
    return cell.replace(/\u00a0/g, ' ');
  }

  return {
    row: row.number,
    isOurs: !isBlank(cellAt(row, sheet.columns.id)),
    text,
    read(field, parse) {
      const cell = text(field);
      const value = cell === undefined ? undefined : parse(cell);
      if (value !== null) return value;
      throw fault(field === 'gstRate' ? 'importing.notAGstRate' : 'importing.badCell', field);
    },
    code(field) {
      const cell = text(field);
      if (cell && /^\d([.,]\d+)?e\+\d+$/i.test(cell)) throw fault('importing.lostDigits', field);
      return cell?.replace(/^(\d+)\.0+$/, '$1');
    },
    hasColumn: (field) => sheet.columns[field] !== undefined,
    ask(question) {
      onAsk(question);
      return sheet.answers[question] ?? UNTIL_ANSWERED[question];
    },
  };
}
