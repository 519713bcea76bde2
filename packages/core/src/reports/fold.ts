import { formatMoney } from '../money';
import { type Cell, cellText, isNumeric, type ReportColumn } from './table';

/** A row laid out for a narrow screen. */
export interface FoldedRow {
  title: string;
  details: string[];
  /** A figure is labelled where the table has more than one kind, such as debit and credit. */
  figures: { label?: string; text: string }[];
}

function textOf(cell: Cell, { type }: ReportColumn, unit: Cell | undefined): string {
  const text = cellText(cell, type);
  if (typeof cell !== 'number') return text;
  if (type === 'money') return formatMoney(cell);
  return unit ? `${text} ${unit}` : text;
}

export function foldRow(columns: ReportColumn[], cells: Cell[]): FoldedRow {
  const folded: FoldedRow = { title: '', details: [], figures: [] };
  const labelsFigures = columns.filter((column) => column.place === 'figure').length > 1;
  const unit = cells[columns.findIndex((column) => column.place === 'unit')];
  // The unit's word agrees with the row's last quantity, such as its closing stock.
  const unitFollows = columns.map((column) => column.type).lastIndexOf('quantity');

  columns.forEach((column, index) => {
    const cell = cells[index] ?? null;
    const text = textOf(cell, column, index === unitFollows ? unit : null);
    if (text === '') return;
    if (column.place === 'title') folded.title = text;
    if (column.place === 'figure') {
      folded.figures.push({ label: labelsFigures ? column.title : undefined, text });
    }
    const isNil = cell === 0 && column.type !== 'percent';
    if (column.place === 'detail' && !isNil && text !== folded.title) {
      folded.details.push(isNumeric(column.type) ? `${column.title}: ${text}` : text);
    }
  });
  return folded;
}

/** The column titles that go over the folded rows' titles and their unlabelled figures. */
export function foldedTitles(columns: ReportColumn[]): string[] {
  const titlesAt = (place: ReportColumn['place']): string[] =>
    columns.filter((column) => column.place === place).map((column) => column.title);
  const figures = titlesAt('figure');
  return [...titlesAt('title'), ...(figures.length === 1 ? figures : [])];
}
