import { unzipSync } from 'fflate';
import { type CellObject, read, SSF, utils, type WorkBook, type WorkSheet } from 'xlsx';

import { MOST_COLUMNS, MOST_ROWS, saysSomething, type TableRow, TOP_ROWS } from './row';
import { LIMITS, Problem } from '../../problems';

/** An .xlsx is a zip, and a small one can unpack to more than a phone's memory. */
const MOST_UNPACKED_BYTES = 10 * LIMITS.importBytes;

/** A spreadsheet keeps this many digits of a number. */
const EXACT_DIGITS = 15;

function checkUnpackedSize(zip: Uint8Array): void {
  let size = 0;
  unzipSync(zip, {
    filter({ originalSize }) {
      size += originalSize;
      return false;
    },
  });
  if (size > MOST_UNPACKED_BYTES) throw new Problem('importing.tooBig');
}

function openWorkbook(bytes: Uint8Array, zipped: boolean): WorkBook {
  try {
    if (zipped) checkUnpackedSize(bytes);
    // Without `raw`, the 02/12/26 of a web page named .xls would be taken for 12 February.
    return read(bytes, {
      type: 'array',
      dense: true,
      raw: true,
      cellNF: true,
      cellText: false,
      cellHTML: false,
      cellFormula: false,
      sheetRows: MOST_ROWS + TOP_ROWS,
    });
  } catch (cause) {
    if (cause instanceof Problem) throw cause;
    const locked = /password|encrypt/i.test(String(cause));
    throw new Problem(locked ? 'importing.locked' : 'importing.notATable', {}, { cause });
  }
}

/** Tally keeps a number's unit, or its Dr or Cr, in the cell's format: `0.00" Cr"`. */
function withWordOf(format: string, value: number): string | null {
  const [usual = '', negative] = format.split(';');
  const hasOwnFormat = value < 0 && negative !== undefined;
  const word = /" ?([a-z]+)\.? ?"$/i.exec(hasOwnFormat ? negative : usual)?.[1];
  if (!word) return null;

  const standsForTheMinus = hasOwnFormat && /^[dc]r$/i.test(word);
  return `${standsForTheMinus ? -value : value} ${word}`;
}

function numberText(value: number, format: string, date1904: boolean): string {
  if (format !== 'General' && SSF.is_date(format)) {
    return SSF.format(/d/i.test(format) ? 'yyyy-mm-dd' : 'yyyy-mm', value, { date1904 });
  }
  if (format.endsWith('%')) return `${Number((value * 100).toPrecision(EXACT_DIGITS))}%`;

  const text = String(Number(value.toPrecision(EXACT_DIGITS)));
  const worded = withWordOf(format, Number(text));
  if (worded) return worded;
  if (/^0+$/.test(format) && /^\d+$/.test(text) && text.length < format.length) {
    return text.padStart(format.length, '0');
  }
  // A long code that has lost its last digits is shown as such, and so is refused as a code.
  const lostDigits = value >= 10 ** EXACT_DIGITS || /^\d{6}0{6,}$/.test(text);
  return lostDigits ? value.toExponential().toUpperCase() : text;
}

function cellText(cell: CellObject | undefined, date1904: boolean): string {
  if (cell?.t === 'e') return utils.format_cell(cell);
  if (typeof cell?.v === 'number') return numberText(cell.v, String(cell.z ?? 'General'), date1904);
  return String(cell?.v ?? '').trim();
}

function sheetRows(sheet: WorkSheet, date1904: boolean): TableRow[] {
  const grid: (CellObject[] | undefined)[] = sheet['!data'] ?? [];
  const rows = Array.from(grid, (cells = [], index) => ({
    number: index + 1,
    cells: Array.from(cells.slice(0, MOST_COLUMNS), (cell) => cellText(cell, date1904)),
  })).filter((row) => saysSomething(row.cells));

  if ((rows.at(-1)?.number ?? 0) > MOST_ROWS) throw new Problem('importing.tooManyRows');
  return rows;
}

/** The rows of each sheet, with every cell as text and every date as `YYYY-MM-DD`. */
export function workbookSheets(bytes: Uint8Array, zipped: boolean): TableRow[][] {
  const workbook = openWorkbook(bytes, zipped);
  const date1904 = workbook.Workbook?.WBProps?.date1904 ?? false;
  return Object.values(workbook.Sheets).map((sheet) => sheetRows(sheet, date1904));
}
