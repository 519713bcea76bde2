import { FIGURE_COLUMNS, type TextRow } from './rows';

/** A printer would obey a control character in a name as a command. */
function withoutControls(text: string): string {
  return text.replace(/[\s\u0000-\u001f\u007f-\u009f]+/g, ' ').trim();
}

/** Printers have no rupee sign, and a receipt that is partly drawn should still use one spelling. */
export function forPrinter(row: TextRow): TextRow {
  const tidy = (text: string): string => withoutControls(text).replace(/₹/g, 'Rs.');
  return { ...row, text: tidy(row.text), figure: row.figure && tidy(row.figure) };
}

/** Breaks at spaces, and inside a word only when it is longer than a line. */
function wrap(text: string, columns: number): string[] {
  const lines: string[] = [];
  let rest = text;
  while (rest.length > columns) {
    const space = rest.lastIndexOf(' ', columns);
    const end = space > 0 ? space : columns;
    lines.push(rest.slice(0, end));
    rest = rest.slice(end).trimStart();
  }
  return [...lines, rest];
}

/** A row as lines of the printer's own font. The printer does the aligning. */
export function plainLines({ text, figure, align }: TextRow, columns: number): string[] {
  const lines = wrap(text, columns);
  if (!figure) return lines;

  const last = lines.pop() ?? '';
  const room = columns - last.length;
  if (room <= figure.length) return [...lines, last, figure.padStart(columns)];
  const figureColumns = align === 'right' ? Math.min(FIGURE_COLUMNS, room) : room;
  return [...lines, last + ` ${figure}`.padStart(figureColumns)];
}
