import { type MarkedAmount, readAmount } from '../table/figures';
import { type BadRow, badRow, cellAt, isBlank, type TableRow } from '../table/row';

import type { Paise } from '../../money';
import type { StatementMapping } from '../../records';

type Columns = StatementMapping['columns'];

interface Movement {
  amount: Paise;
  directed: boolean;
}

const NOTHING: MarkedAmount = { amount: 0, mark: null };

/** 1 for a word that means money in, -1 for money out, and otherwise 0. */
export function directionIn(cell: string): number {
  if (/^(c|cr|credit(ed)?|deposit|in|received|receipt|\+|जमा)\.?$/i.test(cell)) return 1;
  if (/^(d|dr|db|debit(ed)?|withdrawal|out|paid|sent|payment|नामे)\.?$/i.test(cell)) return -1;
  return 0;
}

function figureIn(cell: string): MarkedAmount | null {
  return isBlank(cell) ? NOTHING : readAmount(cell);
}

function fromTwoColumns(row: TableRow, columns: Columns): Movement | BadRow {
  const moneyIn = figureIn(cellAt(row, columns.moneyIn));
  const moneyOut = figureIn(cellAt(row, columns.moneyOut));
  if (!moneyIn || !moneyOut) {
    const value = cellAt(row, moneyIn ? columns.moneyOut : columns.moneyIn);
    return badRow(row, 'importing.notAnAmount', { value });
  }
  if (moneyIn.amount !== 0 && moneyOut.amount !== 0) return badRow(row, 'importing.noDirection');
  return { amount: moneyIn.amount - moneyOut.amount, directed: true };
}

function fromOneColumn(row: TableRow, columns: Columns): Movement | BadRow {
  const value = cellAt(row, columns.amount);
  const figure = figureIn(value);
  if (!figure) return badRow(row, 'importing.notAnAmount', { value });

  const direction = directionIn(figure.mark ?? cellAt(row, columns.direction));
  if (direction !== 0) return { amount: direction * figure.amount, directed: true };

  const lacksItsWord = columns.direction !== undefined && figure.amount > 0;
  if (lacksItsWord) return badRow(row, 'importing.noDirection');
  return { amount: figure.amount, directed: figure.amount < 0 || value.includes('+') };
}

/** The money that a row moves. A minus on a withdrawal or a deposit reverses it. */
export function movementIn(row: TableRow, columns: Columns): Movement | BadRow {
  const movement =
    columns.amount === undefined ? fromTwoColumns(row, columns) : fromOneColumn(row, columns);
  const movesNothing = 'amount' in movement && movement.amount === 0;
  return movesNothing ? badRow(row, 'importing.noAmount') : movement;
}

/** What a row puts down as money out, with the sign that it is written with. Otherwise 0. */
export function withdrawalIn(row: TableRow, columns: Columns): Paise {
  const figure = figureIn(cellAt(row, columns.amount ?? columns.moneyOut)) ?? NOTHING;
  const isOut =
    columns.amount === undefined || directionIn(figure.mark ?? cellAt(row, columns.direction)) < 0;
  return isOut ? figure.amount : 0;
}

/** An overdrawn balance is marked Dr, in its own cell or the next. */
export function balanceIn(row: TableRow, { balance, direction }: Columns): Paise | null {
  const figure = readAmount(cellAt(row, balance));
  if (!figure || balance === undefined) return null;

  const nextCell = balance + 1 === direction ? '' : cellAt(row, balance + 1);
  return directionIn(figure.mark ?? nextCell) < 0 ? -Math.abs(figure.amount) : figure.amount;
}
