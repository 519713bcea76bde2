import { readDateColumn } from './dates';
import { balanceIn, movementIn } from './movement';
import { commonestWidth, realigned } from './realign';
import { readAmount } from '../table/figures';
import { plainKey } from '../table/headings';
import { type BadRow, badRow, cellAt, isBlank, type TableRow } from '../table/row';

import type { Day } from '../../dates';
import type { Paise } from '../../money';
import type { StatementMapping } from '../../records';
import type { Table } from '../table/table';

type Columns = StatementMapping['columns'];

export interface Transaction {
  row: TableRow;
  date: Day;
  description: string;
  amount: Paise;
  /** Whether the row itself says which way the money went. */
  directed: boolean;
  balance: Paise | null;
}

export interface Transactions {
  transactions: Transaction[];
  unreadable: BadRow[];
  /** From a "brought forward" row. */
  openingBalance: Paise | null;
}

const LONGEST_DESCRIPTION = 2000;

const OPENING = /^(openingbal(ance)?|(bal(ance)?)?(bf|b(rough)?t?f(or)?w(ar)?d))(ason.*)?$/;
const SUMMARY =
  /^(closingbal(ance)?(ason.*)?|(bal(ance)?)?(cf|carriedforward)|(grand|sub|page|transaction)?totals?|total(debit|credit|withdrawal|deposit|amount)s?)$/;

function isLabelled(row: TableRow | undefined, label: RegExp): boolean {
  return row?.cells.some((cell) => label.test(plainKey(cell))) ?? false;
}

function holdsMoney(row: TableRow, { moneyIn, moneyOut, amount }: Columns): boolean {
  return [moneyIn, moneyOut, amount].some((column) => readAmount(cellAt(row, column))?.amount);
}

/** A column that someone has filled all the way down repeats on such a row too. */
function addsOnlyNarration(row: TableRow, first: TableRow, columns: Columns): boolean {
  const addsNothingElse = row.cells.every(
    (cell, column) =>
      column === columns.description || isBlank(cell) || cell === first.cells[column],
  );
  return addsNothingElse && !holdsMoney(row, columns);
}

function startsLikeADate(cell: string): boolean {
  return /^\d{1,4}[-/. ](\d\d?|[a-z]{3,9})[-/. ]\d/i.test(cell);
}

function tidyDescription(text: string): string {
  return text.replace(/\s+/g, ' ').slice(0, LONGEST_DESCRIPTION).trim();
}

/** Whether the running balance leads from one row to the next, in either order of the file. */
function followsOn(previous: Transaction | undefined, next: Transaction): boolean {
  if (!previous || previous.balance === null || next.balance === null) return false;
  const change = Math.abs(next.balance - previous.balance);
  return change === Math.abs(next.amount) || change === Math.abs(previous.amount);
}

function headsATable({ cells }: TableRow): boolean {
  return cells.filter((cell) => !isBlank(cell)).length >= 3 && !/\d/.test(cells.join());
}

/** Sorts a statement's rows into transactions, rows that should have been, and the bank's notes. */
export function readTransactions(table: Table, mapping: StatementMapping): Transactions {
  const { columns } = mapping;
  const usualWidth = commonestWidth(table.rows);
  const { dateOf, doubtAbout } = readDateColumn(table, mapping);
  const found: Transactions = { transactions: [], unreadable: [], openingBalance: null };
  /** The last row so far of the latest narration. */
  let narrationEnd = 0;
  /** Other tables, such as one of fixed deposits, may stand below the transactions. */
  let underOtherHeadings = false;

  function transactionIn(row: TableRow, date: Day): Transaction | BadRow {
    const movement = doubtAbout(row) ?? movementIn(row, columns);
    if ('reason' in movement) return movement;

    const description = tidyDescription(cellAt(row, columns.description));
    const transaction = { row, date, description, balance: balanceIn(row, columns), ...movement };
    const strays = underOtherHeadings && !followsOn(found.transactions.at(-1), transaction);
    return strays ? badRow(row, 'importing.otherTable') : transaction;
  }

  function readDated(row: TableRow, date: Day): void {
    const read = transactionIn(row, date);
    if ('reason' in read) {
      found.unreadable.push(read);
      return;
    }
    found.transactions.push(read);
    narrationEnd = row.number;
    underOtherHeadings = false;
  }

  /** After an empty row, text with no transaction below it is one of the bank's footnotes. */
  function followsNarration(row: TableRow, above?: TableRow, below?: TableRow): boolean {
    if (above?.number !== narrationEnd) return false;
    return row.number === narrationEnd + 1 || (below !== undefined && dateOf(below) !== null);
  }

  function readUndated(row: TableRow, above?: TableRow, below?: TableRow): void {
    const latest = found.transactions.at(-1);
    const value = cellAt(row, columns.date);
    if (
      latest &&
      followsNarration(row, above, below) &&
      addsOnlyNarration(row, latest.row, columns)
    ) {
      const more = cellAt(row, columns.description);
      latest.description = tidyDescription(`${latest.description} ${more}`);
      narrationEnd = row.number;
      return;
    }
    if (latest && headsATable(row)) underOtherHeadings = true;
    const underLabels = isLabelled(above, SUMMARY) && !/\d/.test(above?.cells.join() ?? '');
    const isSummary = underLabels || isLabelled(row, SUMMARY);
    if (!isSummary && (holdsMoney(row, columns) || startsLikeADate(value))) {
      found.unreadable.push(badRow(row, 'importing.noDate'));
    }
  }

  table.rows.forEach((raw, index) => {
    const row = realigned(raw, columns, table.headings.length, usualWidth);
    const date = dateOf(row ?? raw);
    if (!row) {
      const mayBeOne = date !== null || holdsMoney(raw, columns);
      if (mayBeOne) found.unreadable.push(badRow(raw, 'importing.extraCells'));
      return;
    }

    const label = plainKey(cellAt(row, columns.description));
    if (date ? OPENING.test(label) : isLabelled(row, OPENING)) {
      found.openingBalance ??= balanceIn(row, columns);
    } else if (!SUMMARY.test(label)) {
      if (date) readDated(row, date);
      else readUndated(row, table.rows[index - 1], table.rows[index + 1]);
    }
  });
  return found;
}
