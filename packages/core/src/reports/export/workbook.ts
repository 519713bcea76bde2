import { ONE_RUPEE, ONE_UNIT, HUNDRED_PERCENT } from '../../money';
import { dotted } from '../../text';
import { type Cell, type CellType, isDayCell, type ReportTable, rowsWithTotals } from '../table';

import type { CellObject } from 'xlsx';

export interface Sheet {
  name: string;
  /** Of each column, in characters. */
  widths: number[];
  rows: (Cell | CellObject)[][];
}

const NUMBERS: Record<Exclude<CellType, 'text' | 'date'>, { one: number; format: string }> = {
  money: { one: ONE_RUPEE, format: '#,##0.00' },
  quantity: { one: ONE_UNIT, format: 'General' },
  percent: { one: HUNDRED_PERCENT, format: '0.00%' },
  count: { one: 1, format: '0' },
};

const DAY_MS = 24 * 60 * 60 * 1000;
const EXCEL_DAY_ZERO = Date.parse('1899-12-30');

/** Excel allows 31 characters. The rest is room for a number after a repeated name. */
const LONGEST_SHEET_NAME = 29;

function typedCell(cell: Cell, type: CellType): Cell | CellObject {
  if (typeof cell === 'string' && isDayCell(cell, type)) {
    return { t: 'n', v: (Date.parse(cell) - EXCEL_DAY_ZERO) / DAY_MS, z: 'dd/mm/yyyy' };
  }
  if (typeof cell !== 'number' || type === 'text' || type === 'date') return cell;
  return { t: 'n', v: cell / NUMBERS[type].one, z: NUMBERS[type].format };
}

export function tableSheet(table: ReportTable): Sheet {
  const { business, title, subtitles, columns, note } = table;
  return {
    name: title.replace(/[\\/?*[\]:']/g, ' ').slice(0, LONGEST_SHEET_NAME),
    widths: columns.map((column) => (column.place === 'title' ? 36 : 17)),
    rows: [
      [title],
      [dotted(business.name, business.gstin, ...subtitles)],
      [],
      columns.map((column) => column.title),
      ...rowsWithTotals(table).map(({ cells }) =>
        columns.map((column, index) => typedCell(cells[index] ?? null, column.type)),
      ),
      ...(note ? [[], [note]] : []),
    ],
  };
}

/** Text is formatted as text too, so that editing its cell cannot turn it into a formula. */
function writtenCell(cell: Cell | CellObject): CellObject {
  if (cell === null || cell === '') return { t: 'z' };
  if (typeof cell === 'string') return { t: 's', v: cell, z: '@' };
  return typeof cell === 'number' ? { t: 'n', v: cell } : cell;
}

export async function writeWorkbook(sheets: Sheet[]): Promise<Uint8Array> {
  const { utils, write } = await import('xlsx');
  const workbook = utils.book_new();
  for (const { name, widths, rows } of sheets) {
    const sheet = {
      '!data': rows.map((row) => row.map(writtenCell)),
      '!ref': utils.encode_range({ r: 0, c: 0 }, { r: rows.length - 1, c: widths.length - 1 }),
      '!cols': widths.map((width) => ({ wch: width })),
    };
    utils.book_append_sheet(workbook, sheet, name, true);
  }
  return new Uint8Array(
    write(workbook, { type: 'array', bookType: 'xlsx', bookSST: true, compression: true }),
  );
}
