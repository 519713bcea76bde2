import { directionIn } from './movement';
import { lacksStatementColumns, previewStatement, type StatementPreview } from './preview';
import { STATEMENT_VOCABULARY } from './vocabulary';
import { sumOf } from '../../money';
import { guessDateOrder } from '../table/date-order';
import { readDay } from '../table/days';
import { readAmount } from '../table/figures';
import { findColumns, withColumn, withField } from '../table/headings';
import { cellAt, isBlank } from '../table/row';
import { listColumns, type Table } from '../table/table';

import type { StatementField, StatementMapping } from '../../records';

type Columns = StatementMapping['columns'];

const SAMPLE_ROWS = 40;

/** Amounts and the balance stand to the right of serial and cheque numbers. */
const MOST_FIGURE_COLUMNS = 5;

function isDate(cell: string): boolean {
  return !readAmount(cell) && (readDay(cell, 'dayFirst') ?? readDay(cell, 'monthFirst')) !== null;
}

function datedSample({ headings, rows }: Table): Table {
  const top = rows.slice(0, SAMPLE_ROWS);
  const dated = top.filter((row) => row.cells.some(isDate));
  return { headings, rows: dated.length > 0 ? dated : top };
}

/** The columns in which most of what is written passes the test. */
function columnsOf(sample: Table, test: (cell: string) => unknown): number[] {
  return listColumns(sample).flatMap(({ column }) => {
    const cells = sample.rows.map((row) => cellAt(row, column)).filter((cell) => !isBlank(cell));
    return cells.filter(test).length > cells.length / 2 ? column : [];
  });
}

/**
 * A Dr/Cr column is known by what it holds, but the balance may have one too. The amount's is the
 * one that makes the balance add up, or failing that, one that does not follow the balance.
 */
function withDirection(sample: Table, columns: Columns): Columns {
  const { amount, balance } = columns;
  if (amount === undefined) return withColumn(columns, 'direction', undefined);

  const candidates = columnsOf(sample, directionIn);
  const apart = candidates.filter((column) => column - 1 !== balance || column + 1 === amount);
  const tried = [...apart, ...candidates].map((column) => withColumn(columns, 'direction', column));
  const provenByBalance = tried.find((each) => {
    const { agreeing, brokenAt } = previewOf(sample, each).balance;
    return agreeing > 0 && brokenAt === null;
  });
  return provenByBalance ?? withColumn(columns, 'direction', apart[0]);
}

function previewOf(table: Table, columns: Columns): StatementPreview {
  return previewStatement(table, { columns, dateOrder: orderOf(table, columns), reversed: false });
}

function orderOf(table: Table, columns: Columns): StatementMapping['dateOrder'] {
  return guessDateOrder(table.rows.map((row) => cellAt(row, columns.date)));
}

function columnsByHeading(sample: Table): Columns {
  const columns = findColumns(sample.headings, STATEMENT_VOCABULARY);
  const { moneyIn, moneyOut, amount, direction, ...others } = columns;
  if (moneyIn !== undefined && moneyOut !== undefined) return { ...others, moneyIn, moneyOut };

  // "Debit/Credit" heads the amounts themselves when nothing else does.
  const single = amount ?? direction;
  return single === undefined ? columns : { ...others, amount: single };
}

/** Every way in which these columns could be a balance and the amounts that move it. */
function arrangements(figures: readonly number[]): Columns[] {
  return figures.flatMap((balance) => {
    const others = figures.filter((column) => column !== balance);
    const pairs = others.flatMap((moneyIn) =>
      others.filter((column) => column !== moneyIn).map((moneyOut) => ({ moneyIn, moneyOut })),
    );
    const singles = others.map((amount) => ({ amount }));
    return [...singles, ...pairs].map((amounts) => ({ ...amounts, balance }));
  });
}

/** For a file with no headings that we know. Of several figures, only the balance can tell which. */
function columnsByContent(sample: Table): Columns {
  const lengthOf = (column: number): number =>
    sumOf(sample.rows, (row) => cellAt(row, column).length);
  const [date] = columnsOf(sample, isDate);
  const [description] = columnsOf(sample, (cell) => !isDate(cell) && !readAmount(cell)).sort(
    (a, b) => lengthOf(b) - lengthOf(a),
  );
  if (date === undefined) return {};
  const known: Columns = withColumn<StatementField>({ date }, 'description', description);

  const figures = columnsOf(sample, readAmount).slice(-MOST_FIGURE_COLUMNS);
  if (figures.length === 1) return withColumn(known, 'amount', figures[0]);

  let best = { columns: known, agreeing: sample.rows.length / 2 };
  for (const arrangement of arrangements(figures)) {
    const columns = { ...known, ...arrangement };
    const { agreeing } = previewOf(sample, columns).balance;
    if (agreeing > best.agreeing) best = { columns, agreeing };
  }
  return best.columns;
}

function guessColumns(table: Table): Columns {
  const sample = datedSample(table);
  const byHeading = columnsByHeading(sample);
  const incomplete = lacksStatementColumns({ columns: byHeading });
  return withDirection(sample, incomplete ? columnsByContent(sample) : byHeading);
}

/**
 * The likeliest reading of a statement. A mapping that was confirmed for an earlier file gives the
 * columns, and its date order and signs stand unless this file's own rows speak against them.
 */
export function guessStatement(table: Table, earlier?: StatementMapping): StatementPreview {
  const columns = earlier?.columns ?? guessColumns(table);
  const dates = table.rows.map((row) => cellAt(row, columns.date));
  const dateOrder = guessDateOrder(dates, earlier?.dateOrder ?? undefined);
  const mapping = { columns, dateOrder, reversed: earlier?.reversed ?? false };

  const preview = previewStatement(table, mapping);
  if (preview.balance.opposite <= preview.balance.agreeing) return preview;
  return previewStatement(table, { ...mapping, reversed: !mapping.reversed });
}

/** Says what a column holds. Amounts stand in one column or in two, so either clears the other. */
export function withStatementField(
  table: Table,
  mapping: StatementMapping,
  column: number,
  field: StatementField | null,
): StatementMapping {
  const columns = withField(mapping.columns, column, field);
  if (field === 'date') return { ...mapping, columns, dateOrder: orderOf(table, columns) };

  if (field === 'amount') {
    delete columns.moneyIn;
    delete columns.moneyOut;
  } else if (field === 'moneyIn' || field === 'moneyOut') {
    delete columns.amount;
    delete columns.direction;
  }
  return { ...mapping, columns };
}
