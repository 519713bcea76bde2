import { strFromU8 } from 'fflate';
import { utils } from 'xlsx';

import { delimitedRows, DELIMITERS } from './delimited';
import { findHeader, type Vocabulary } from './headings';
import { cellAt, checkFileSize, isBlank, type TableRow, TOP_ROWS } from './row';
import { workbookSheets } from './workbook';
import { sumOf } from '../../money';
import { LIMITS, Problem } from '../../problems';

export interface Table {
  /** One for each column, blank where the file gives none. */
  headings: string[];
  /** What stands under the headings, without the empty rows. */
  rows: TableRow[];
}

export interface TableColumn {
  column: number;
  name: string;
  example: string;
}

const OLD_EXCEL_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];

/** Enough of a text file to hold its headings. */
const TOP_CHARACTERS = 50_000;

function widthOf(rows: readonly TableRow[]): number {
  return rows.reduce((widest, row) => Math.max(widest, row.cells.length), 0);
}

/** Of a file's sheets, or the ways to split its text, the one with the best headings and most cells. */
function likeliest<Choice, Field extends string>(
  choices: readonly Choice[],
  rowsOf: (choice: Choice) => TableRow[],
  vocabulary: Vocabulary<Field>,
): Choice | undefined {
  const ranked = choices.map((choice) => {
    const rows = rowsOf(choice);
    // One familiar word may be chance, as when a whole unsplit line holds it.
    const score = Math.max(findHeader(rows, vocabulary).score, 1);
    return { choice, score, cells: sumOf(rows, (row) => row.cells.length) };
  });
  return ranked.sort((a, b) => b.score - a.score || b.cells - a.cells)[0]?.choice;
}

function tableOf<Field extends string>(rows: TableRow[], vocabulary: Vocabulary<Field>): Table {
  const { headings, height } = findHeader(rows, vocabulary);
  return { headings, rows: rows.slice(height) };
}

function withHeadingForEachColumn({ headings, rows }: Table): Table {
  const length = Math.max(headings.length, widthOf(rows));
  return { headings: Array.from({ length }, (_, column) => headings[column] ?? ''), rows };
}

/** A long table may run on over several sheets with the same headings. */
function workbookTable<Field extends string>(
  sheets: TableRow[][],
  vocabulary: Vocabulary<Field>,
): Table {
  const { headings } = tableOf(likeliest(sheets, (rows) => rows, vocabulary) ?? [], vocabulary);
  const rows = sheets
    .map((sheet) => tableOf(sheet, vocabulary))
    .filter((table) => table.headings.join() === headings.join())
    .flatMap((table) => table.rows);
  return withHeadingForEachColumn({ headings, rows });
}

function textTable<Field extends string>(text: string, vocabulary: Vocabulary<Field>): Table {
  const top = text.slice(0, TOP_CHARACTERS);
  const delimiter = likeliest(DELIMITERS, (each) => delimitedRows(top, each), vocabulary) ?? ',';
  const table = tableOf(delimitedRows(text, delimiter), vocabulary);
  return table.headings.length > 1 ? table : withHeadingForEachColumn(table);
}

function tableIn<Field extends string>(bytes: Uint8Array, vocabulary: Vocabulary<Field>): Table {
  // Judged by content, since banks give the name .xls to text files and web pages too.
  const start = strFromU8(bytes.subarray(0, 512)).trimStart();
  if (start.startsWith('%PDF')) throw new Problem('importing.pdf');

  const zipped = start.startsWith('PK\x03\x04');
  const oldExcel = OLD_EXCEL_SIGNATURE.every((byte, index) => bytes[index] === byte);
  if (zipped || oldExcel || start.startsWith('<')) {
    return workbookTable(workbookSheets(bytes, zipped), vocabulary);
  }
  if (start.includes('\0')) throw new Problem('importing.notATable');
  return textTable(strFromU8(bytes), vocabulary);
}

/** Reads CSV, tab-separated text or a workbook, and finds the table in it by its headings. */
export function readTable<Field extends string>(
  bytes: Uint8Array,
  vocabulary: Vocabulary<Field>,
): Table {
  checkFileSize(bytes.length);
  const { headings, rows: allRows } = tableIn(bytes, vocabulary);

  // A file made for printing repeats its headings on every page.
  const rows = allRows.filter(({ cells }) =>
    cells.some((cell, column) => cell !== (headings[column] ?? '')),
  );
  if (rows.length === 0) throw new Problem('importing.empty');
  if (rows.length > LIMITS.importRows) throw new Problem('importing.tooManyRows');
  return { headings, rows };
}

/** A column's heading, or else its letter in a spreadsheet. */
export function columnName({ headings }: Table, column: number): string {
  return headings[column] || utils.encode_col(column);
}

/** The columns that a person can choose from. */
export function listColumns({ headings, rows }: Table): TableColumn[] {
  const top = withHeadingForEachColumn({ headings, rows: rows.slice(0, TOP_ROWS) });
  return top.headings.flatMap((heading, column) => {
    const example = top.rows.map((row) => cellAt(row, column)).find((cell) => !isBlank(cell)) ?? '';
    return heading || example ? { column, name: columnName(top, column), example } : [];
  });
}
