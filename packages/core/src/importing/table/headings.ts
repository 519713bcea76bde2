import { holdsFigures, type TableRow, TOP_ROWS } from './row';

/** Where each field is, by position from 0. A field that the file lacks is left out. */
export type Columns<Field extends string> = Partial<Record<Field, number>>;

/** What headings mean, the surest reading first. Each pattern is tried on a `plainKey`. */
export type Vocabulary<Field extends string> = readonly (readonly [Field, RegExp])[];

export interface Header {
  headings: string[];
  /** How many rows come before the data. */
  height: number;
  /** How many of the headings mean something. */
  score: number;
}

const SURE_SCORE = 4;

/** Text without its case, spaces and punctuation. */
export function plainKey(text: string): string {
  return text.toLowerCase().replace(/[^a-z0-9\u0900-\u0d7f]/g, '');
}

export function findColumns<Field extends string>(
  headings: readonly string[],
  vocabulary: Vocabulary<Field>,
): Columns<Field> {
  const keys = headings.map((heading) => plainKey(heading.replace(/\b(in )?(inr|rs)\b/gi, '')));
  const columns: Columns<Field> = {};
  for (const [field, pattern] of vocabulary) {
    const column = keys.findIndex((key) => pattern.test(key));
    if (column < 0 || field in columns) continue;
    columns[field] = column;
    keys[column] = '';
  }
  return columns;
}

/** Tally spreads its headings over rows: "Closing Balance" above "Quantity", "Rate" and "Value". */
function stackedHeadings(cells: readonly string[], above: readonly TableRow[]): string[] {
  let caption = '';
  return cells.map((cell, column) => {
    const higher = above.map((row) => row.cells[column] ?? '');
    if (cell === '') return higher.filter(Boolean).at(-1) ?? '';
    caption = higher.at(-1) || caption;
    return `${caption} ${cell}`.trim();
  });
}

/** The row near the top that names the most fields. Its score is 0 if none names any. */
export function findHeader<Field extends string>(
  rows: readonly TableRow[],
  vocabulary: Vocabulary<Field>,
): Header {
  let best: Header = { headings: [], height: 0, score: 0 };

  rows.slice(0, TOP_ROWS).forEach(({ cells }, index) => {
    // A row of data may hold a word or two that could be a heading, as in "CASH DEPOSIT".
    const leastScore = holdsFigures(cells) ? SURE_SCORE : 1;
    const above = rows.slice(Math.max(index - 3, 0), index);
    const readings = cells[0] === '' ? [cells, stackedHeadings(cells, above)] : [cells];
    for (const headings of readings) {
      const score = Object.keys(findColumns(headings, vocabulary)).length;
      if (score >= leastScore && score > best.score) best = { headings, height: index + 1, score };
    }
  });
  return best;
}

/** Gives a column to a field, taking it from any other. With no column, the field is left out. */
export function withColumn<Field extends string>(
  columns: Columns<Field>,
  field: Field,
  column: number | undefined,
): Columns<Field> {
  const changed = { ...columns };
  for (const other in changed) {
    if (other === field || changed[other] === column) delete changed[other];
  }
  if (column !== undefined) changed[field] = column;
  return changed;
}

export function fieldAt<Field extends string>(
  columns: Columns<Field>,
  column: number,
): Field | null {
  for (const field in columns) {
    if (columns[field] === column) return field;
  }
  return null;
}

/** Says what a column holds, or with null that it is not used. */
export function withField<Field extends string>(
  columns: Columns<Field>,
  column: number,
  field: Field | null,
): Columns<Field> {
  if (field) return withColumn(columns, field, column);
  const present = fieldAt(columns, column);
  return present ? withColumn(columns, present, undefined) : columns;
}
