import { type RawBuilder, sql } from 'kysely';

import { type Books, listOf, type Page } from '../books';
import { HUNDRED_PERCENT, type Paise, type Percent, shareOf, sumOf } from '../money';

import type { ReportLabels } from './labels';
import type { Cell, ReportColumn, ReportRow, ReportTable } from './table';
import type { Period } from '../dates';
import type { Business } from '../records';

const BARS_IN_A_RANKING = 3;

export interface ReportRequest {
  books: Books;
  business: Business;
  /** A report of balances reads only its last day. */
  period: Period;
  t: ReportLabels;
}

/** The answer that a report leads with. */
export interface Headline {
  label: string;
  amount: Paise;
  caption?: string;
}

export interface ChartPoint {
  label: string;
  amount: Paise;
  /** In a ranking, where it is shown in place of the amount that the rows already give. */
  share?: Percent;
}

export interface Chart {
  kind: 'overTime' | 'comparison';
  points: ChartPoint[];
}

export interface PagedRows {
  count: number;
  read(page: Page): Promise<ReportRow[]>;
}

/** A table whose rows are read a page at a time. Its headline and totals cover them all. */
export interface Report extends Omit<ReportTable, 'rows'> {
  headline: Headline;
  chart?: Chart;
  rows: PagedRows;
}

export type ReportBody = Omit<Report, 'business' | 'title' | 'subtitles'>;

export function heldRows(rows: ReportRow[]): PagedRows {
  return {
    count: rows.length,
    read: async ({ offset, limit }) => rows.slice(offset, offset + limit),
  };
}

/**
 * For a register too long to hold. Only its records' keys are kept, so the last page costs what
 * the first does. `entries` selects each record's `source` and `date`; `read` sorts by date, then
 * source.
 */
export async function registerRows(
  books: Books,
  entries: RawBuilder<unknown>,
  read: (sources: RawBuilder<number>) => Promise<ReportRow[]>,
): Promise<PagedRows> {
  const { rows } = await sql<{ keys: string }>`
    select json_group_array(source order by date, source) as keys from (${entries})`.execute(
    books.db,
  );
  const keys: number[] = rows.flatMap((row) => JSON.parse(row.keys));
  return {
    count: keys.length,
    read: ({ offset, limit }) => read(listOf(keys.slice(offset, offset + limit))),
  };
}

/** A table that ends in the sums of its money and count columns. */
export function summedTable(
  t: ReportLabels,
  columns: ReportColumn[],
  rows: ReportRow[],
): Pick<Report, 'columns' | 'rows' | 'totals'> {
  const totals = columns.map(({ type, place }, index): Cell => {
    if (place === 'title') return t('common.total');
    if (type !== 'money' && type !== 'count') return null;
    return sumOf(rows, (row) => Number(row.cells[index] ?? 0));
  });
  return { columns, rows: heldRows(rows), totals };
}

/** How much of the whole the first few make up, of amounts that are sorted largest first. */
export function ranking(points: ChartPoint[]): Chart | undefined {
  const gains = points.filter((point) => point.amount > 0);
  const whole = sumOf(gains, (point) => point.amount);
  const top = gains
    .slice(0, BARS_IN_A_RANKING)
    .map((point) => ({ ...point, share: shareOf(HUNDRED_PERCENT, point.amount, whole) }));
  return top.length > 1 ? { kind: 'comparison', points: top } : undefined;
}
