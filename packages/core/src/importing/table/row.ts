import { readDay } from './days';
import { readAmount } from './figures';
import { LIMITS, Problem } from '../../problems';
import { dotted } from '../../text';

export interface TableRow {
  /** As a spreadsheet numbers it, from 1. */
  number: number;
  cells: string[];
}

/** A row that was left out, and why. */
export interface BadRow {
  row: number;
  /** The row's cells, so that a person can tell which it is. */
  text: string;
  reason: Problem['code'];
  details: Problem['details'];
}

/** Headings are looked for this far down. */
export const TOP_ROWS = 200;

/** Reading stops here, since a file this long is past the limit wherever its headings are. */
export const MOST_ROWS = LIMITS.importRows + TOP_ROWS;

/** A spreadsheet can save thousands of empty columns after the real ones. */
export const MOST_COLUMNS = 256;

export function badRow(
  { number, cells }: TableRow,
  reason: BadRow['reason'],
  details: BadRow['details'] = {},
): BadRow {
  return { row: number, text: dotted(...cells), reason, details };
}

/** False for an empty row, and for a rule drawn with stars or dashes. */
export function saysSomething(cells: readonly string[]): boolean {
  return cells.some((cell) => /[^\s*=_~-]/.test(cell));
}

export function holdsFigures(cells: readonly string[]): boolean {
  return cells.some((cell) => readAmount(cell) ?? readDay(cell, 'dayFirst'));
}

export function cellAt({ cells }: TableRow, column: number | undefined): string {
  return column === undefined ? '' : (cells[column] ?? '');
}

export function isBlank(cell: string): boolean {
  return /^(|[-–—]+|n\/?a|null)$/i.test(cell);
}

export function checkFileSize(bytes: number): void {
  if (bytes > LIMITS.importBytes) throw new Problem('importing.tooBig');
}
