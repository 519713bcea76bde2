import { ONE_RUPEE, ONE_UNIT, HUNDRED_PERCENT } from '../../money';
import { dotted } from '../../text';
import { type Cell, type CellType, isDayCell, type ReportTable, rowsWithTotals } from '../table';

import type { Worksheet, WorksheetCell } from '../../workbooks';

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

function typedCell(cell: Cell, type: CellType): WorksheetCell {
  if (typeof cell === 'string' && isDayCell(cell, type)) {
    return { value: (Date.parse(cell) - EXCEL_DAY_ZERO) / DAY_MS, format: 'dd/mm/yyyy' };
  }
  if (typeof cell !== 'number' || type === 'text' || type === 'date') return cell;
  return { value: cell / NUMBERS[type].one, format: NUMBERS[type].format };
}

export function tableSheet(table: ReportTable): Worksheet {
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
