import { formatDay, type Period } from '../dates';
import { formatAmount, formatCount, formatPercent, formatQuantity } from '../money';

import type { ReportName } from './names';
import type { Business, Table } from '../records';

export type CellType = 'text' | 'date' | 'money' | 'quantity' | 'percent' | 'count';

/** A value as the books store it: text, a `Day`, paise, thousandths or hundredths. Null is blank. */
export type Cell = string | number | null;

export interface ReportColumn {
  title: string;
  type: CellType;
  /** Where it goes when a narrow screen folds the row into two lines. Without one it is left out. */
  place?: 'title' | 'detail' | 'figure' | 'unit';
}

/** What a row opens: the record behind it, or the report that breaks it down. */
export type ReportLink = { table: Table; id: string } | { report: ReportName; period: Period };

export interface ReportRow {
  /** In the order of the columns. Cells missing from the end are blank. */
  cells: Cell[];
  style?: 'heading' | 'total';
  link?: ReportLink;
}

/** The one model that the screen, the PDF and the workbook all draw. */
export interface ReportTable {
  business: Pick<Business, 'name' | 'address' | 'gstin'>;
  title: string;
  /** Lines under the title, such as the dates. */
  subtitles: string[];
  columns: ReportColumn[];
  rows: ReportRow[];
  totals?: Cell[];
  /** Goes under the table. */
  note?: string;
}

export function column(title: string, type: CellType, place?: ReportColumn['place']): ReportColumn {
  return { title, type, place };
}

export function isNumeric(type: CellType): boolean {
  return type !== 'text' && type !== 'date';
}

/** A date column may also hold a word, such as "Total". */
export function isDayCell(cell: string, type: CellType): boolean {
  return type === 'date' && /^\d{4}-\d\d-\d\d$/.test(cell);
}

export function cellText(cell: Cell | undefined, type: CellType): string {
  if (cell === null || cell === undefined) return '';
  if (typeof cell === 'string') return isDayCell(cell, type) ? formatDay(cell) : cell;
  if (type === 'money') return formatAmount(cell);
  if (type === 'quantity') return formatQuantity(cell);
  if (type === 'percent') return formatPercent(cell);
  return formatCount(cell);
}

/** `01/12/2026 – 31/12/2026`, or the one date of a single day. */
export function periodText({ from, to }: Period): string {
  return from === to ? formatDay(to) : `${formatDay(from)} – ${formatDay(to)}`;
}

/** The rows, and the totals as the last of them. */
export function rowsWithTotals({
  rows,
  totals,
}: Pick<ReportTable, 'rows' | 'totals'>): ReportRow[] {
  return totals ? [...rows, { cells: totals, style: 'total' }] : rows;
}
