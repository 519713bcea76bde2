import { directionIn } from './movement';
import { holdsFigures, type TableRow } from '../table/row';

import type { StatementMapping } from '../../records';

type Columns = StatementMapping['columns'];

export function commonestWidth(rows: readonly TableRow[]): number {
  const counts = new Map<number, number>();
  for (const { cells } of rows) counts.set(cells.length, (counts.get(cells.length) ?? 0) + 1);
  return [...counts].sort((a, b) => b[1] - a[1] || a[0] - b[0])[0]?.[0] ?? 0;
}

function isWords(cell: string): boolean {
  return /[^\d\s.+-]/.test(cell) && !holdsFigures([cell]);
}

/**
 * Some banks quote nothing, so a comma in the narration pushes the later cells along. Such a row
 * is joined up again. Null if it has cells to spare that are not narration.
 */
export function realigned(
  row: TableRow,
  columns: Columns,
  named: number,
  usual: number,
): TableRow | null {
  const { cells, number } = row;
  const overflows = cells.slice(named).some((cell) => cell !== '' && !directionIn(cell));
  const endsInSpareComma = cells.at(-1) === '' && usual > named;
  const surplus = cells.length - named - (endsInSpareComma ? 1 : 0);
  const start = columns.description ?? cells.length;
  const pieces = cells.slice(start, start + surplus + 1);

  if (pieces.length < 2 || !pieces.slice(1).every(isWords)) return overflows ? null : row;
  if (!overflows && cells.length <= usual) return row;
  return {
    number,
    cells: [...cells.slice(0, start), pieces.join(', '), ...cells.slice(start + pieces.length)],
  };
}
