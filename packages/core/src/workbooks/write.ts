import type { CellObject } from 'xlsx';

export const WORKBOOK_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** Null is blank. A format is Excel's, such as `dd/mm/yyyy`. */
export type WorksheetCell = string | number | { value: number; format: string } | null;

export interface Worksheet {
  name: string;
  /** Of each column, in characters. */
  widths: number[];
  rows: WorksheetCell[][];
}

/** Text is formatted as text too, so it keeps its leading zeros and no edit makes it a formula. */
function writtenCell(cell: WorksheetCell): CellObject {
  if (cell === null || cell === '') return { t: 'z' };
  if (typeof cell === 'string') return { t: 's', v: cell, z: '@' };
  return typeof cell === 'number' ? { t: 'n', v: cell } : { t: 'n', v: cell.value, z: cell.format };
}

export async function writeWorkbook(sheets: Worksheet[]): Promise<Uint8Array> {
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
