import Papa from 'papaparse';

import { MOST_COLUMNS, MOST_ROWS, saysSomething, type TableRow } from './row';
import { Problem } from '../../problems';

export const DELIMITERS = [',', '\t', ';', '|'];

/** Banks write `="0042"` or `'0042` so that a spreadsheet keeps the cell as text. */
function tidyCell(cell: string): string {
  return cell
    .trim()
    .replace(/^="(.*)"$/, '$1')
    .replace(/^'(\d[^']*)'?$/, '$1')
    .trim();
}

function splitLine(line: string, delimiter: string): string[] {
  const { data, errors } = Papa.parse<string[]>(line, { delimiter });
  return errors.length > 0 ? line.split(delimiter) : (data[0] ?? []);
}

/** A spreadsheet that separates cells with semicolons may write 1234.50 as `1.234,50`. */
function withDecimalPoints(rows: TableRow[]): TableRow[] {
  const has = (shape: RegExp): boolean =>
    rows.some(({ cells }) => cells.some((cell) => shape.test(cell)));
  if (!has(/^-?[\d.]+,\d\d?$/) || has(/^-?[\d,]+\.\d\d?$/)) return rows;

  const rewrite = (cell: string): string =>
    /^-?\d+(\.\d{3})*(,\d+)?$/.test(cell) ? cell.replace(/\./g, '').replace(',', '.') : cell;
  return rows.map(({ number, cells }) => ({ number, cells: cells.map(rewrite) }));
}

export function delimitedRows(content: string, delimiter: string): TableRow[] {
  // A quote counts only as a cell's first character, and people type a space after a comma.
  const text = content.replace(/\r\n?/g, '\n').replace(/([,;]) "(?=[^"\s,;])/g, '$1"');
  const rows: TableRow[] = [];
  let number = 0;
  let readUpTo = 0;

  function add(rawCells: string[]): void {
    number += 1;
    const cells = rawCells.slice(0, MOST_COLUMNS).map(tidyCell);
    if (saysSomething(cells)) rows.push({ number, cells });
    if (rows.length > MOST_ROWS) throw new Problem('importing.tooManyRows');
  }

  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({ data, errors, meta }, parser) {
      if (errors.length > 0) return parser.abort();
      add(data);
      readUpTo = meta.cursor;
    },
  });

  // A quote that is never closed would swallow the rows after it, so from there each line is a row.
  for (const line of text.slice(readUpTo).split('\n')) add(splitLine(line, delimiter));

  return delimiter === ';' ? withDecimalPoints(rows) : rows;
}
