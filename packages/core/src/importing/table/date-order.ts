import { readDay } from './days';
import { daysBetween } from '../../dates';
import { DATE_ORDERS, type DateOrder } from '../../records';

interface Reading {
  order: DateOrder;
  /** How many of the cells are dates when read this way. */
  dates: number;
  differentDays: number;
  /** Days from the earliest to the latest. */
  span: number;
}

function readAll(cells: readonly string[], order: DateOrder): Reading {
  const days = cells.flatMap((cell) => readDay(cell, order) ?? []);
  const [first, ...later] = [...new Set(days)].sort();
  const span = first ? daysBetween(first, later.at(-1) ?? first) : 0;
  return { order, dates: days.length, differentDays: later.length + 1, span };
}

/** 12/02, 12/05 and 12/09 are more like three days of one month than the 12th of three months. */
function castsDoubt(rival: Reading, best: Reading): boolean {
  return rival.differentDays >= 3 && rival.dates >= 0.75 * best.dates && rival.span * 4 < best.span;
}

function readEveryWay(cells: readonly string[], usual: DateOrder): Reading[] {
  const different = [...new Set(cells)];
  const orders = [usual, ...DATE_ORDERS.filter((order) => order !== usual)];
  return orders.map((order) => readAll(different, order));
}

function fullest(readings: readonly Reading[]): Reading {
  return readings.reduce((most, reading) => (reading.dates > most.dates ? reading : most));
}

/** Day first, as India writes, unless another order makes dates of more of the cells. */
export function likeliestDateOrder(cells: readonly string[]): DateOrder {
  return fullest(readEveryWay(cells, 'dayFirst')).order;
}

/** The same for dates that should lie close together. Null when they leave the order in doubt. */
export function guessDateOrder(
  cells: readonly string[],
  usual: DateOrder = 'dayFirst',
): DateOrder | null {
  const readings = readEveryWay(cells, usual);
  const best = fullest(readings);
  return readings.some((rival) => castsDoubt(rival, best)) ? null : best.order;
}
