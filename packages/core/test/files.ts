import { strToU8 } from 'fflate';
import { type BookType, utils, write } from 'xlsx';

export const textFile = (...lines: string[]) => strToU8(lines.join('\n'));

/** A cell is a plain value, or a SheetJS cell such as `{ t: 'n', v: 713, z: '0000' }`. */
export function workbookFile(sheets: unknown[][][], bookType: BookType = 'xlsx') {
  const workbook = utils.book_new();
  for (const rows of sheets) utils.book_append_sheet(workbook, utils.aoa_to_sheet(rows));
  return new Uint8Array(write(workbook, { type: 'array', bookType }));
}
