import { type Block, stack, text } from './blocks';
import { LINE_HEIGHT, textHeight, textWidth } from './measure';
import { sumOf } from '../../money';
import { html } from '../../text';

import type { Fact, LineColumn, PrintModel, TaxTable } from '../model/types';

export const CELL_PADDING = { vertical: 0.3, horizontal: 0.5 };
const RULE = 0.12;
const CELL_EDGES = 2 * CELL_PADDING.horizontal + RULE;
const NARROWEST_NAME = 13;
const WORD_COLUMNS: LineColumn['key'][] = ['serial', 'name', 'hsn'];

/** Its headings are repeated on each page that has any of its rows. */
export interface Table {
  headings: Block;
  rows: Block[];
}

interface Column {
  heading: string;
  width: number;
  holds: 'words' | 'figures';
}

function tableRow(cells: Block[]): Block {
  return {
    html: html`<tr>
      ${cells.map((cell) => cell.html)}
    </tr>`,
    height: Math.max(...cells.map((cell) => cell.height)) + 2 * CELL_PADDING.vertical + RULE,
  };
}

function headingCell({ heading, width, holds }: Column): Block {
  return {
    html: html`<th class="${holds}" style="width: ${width}em">${heading}</th>`,
    height: textHeight(heading, width - CELL_EDGES),
  };
}

/** Bare text is a figure or a code, and stays on one line. */
function cell(content: string | Block, { holds }: Column): Block {
  const isText = typeof content === 'string';
  return {
    html: html`<td class="${holds}">${isText ? content : content.html}</td>`,
    height: isText ? LINE_HEIGHT : content.height,
  };
}

function table(columns: Column[], rows: (string | Block)[][]): Table {
  return {
    headings: tableRow(columns.map(headingCell)),
    rows: rows.map((row) =>
      tableRow(columns.map((column, index) => cell(row[index] ?? '', column))),
    ),
  };
}

export function tableBlock({ headings, rows }: Table): Block {
  return {
    html: html`<table>
      <thead>
        ${headings.html}
      </thead>
      <tbody>
        ${rows.map((row) => row.html)}
      </tbody>
    </table>`,
    height: headings.height + sumOf(rows, (row) => row.height),
  };
}

/** Figures never wrap. A heading may, between its words. */
function narrowestColumn(heading: string, figures: string[]): number {
  return Math.max(...[...heading.split(' '), ...figures].map(textWidth)) + CELL_EDGES + 0.1;
}

function widthNeeded({ key, heading }: LineColumn, { lines }: PrintModel): number {
  if (key === 'name') return NARROWEST_NAME;
  return narrowestColumn(
    heading,
    lines.map((line) => line[key]),
  );
}

export function narrowestLineTable(model: PrintModel): number {
  return sumOf(model.columns, (column) => widthNeeded(column, model));
}

/** The names take whatever width the other columns leave. */
export function lineTable(model: PrintModel, width: number): Table {
  const nameWidth = NARROWEST_NAME + width - narrowestLineTable(model);
  const columns = model.columns.map((column): Column => ({
    heading: column.heading,
    width: column.key === 'name' ? nameWidth : widthNeeded(column, model),
    holds: WORD_COLUMNS.includes(column.key) ? 'words' : 'figures',
  }));
  const inside = nameWidth - CELL_EDGES;
  const rows = model.lines.map((line) => {
    const description = stack([text(line.name, inside), text(line.details, inside, 'faint')]);
    return model.columns.map(({ key }) => (key === 'name' ? description : line[key]));
  });
  return table(columns, rows);
}

function taxColumns({ headings, rows }: TaxTable): Column[] {
  return headings.map((heading, index) => ({
    heading,
    width: narrowestColumn(
      heading,
      rows.map((row) => row[index] ?? ''),
    ),
    holds: index === 0 ? 'words' : 'figures',
  }));
}

export function narrowestTaxTable(taxes: TaxTable): number {
  return sumOf(taxColumns(taxes), (column) => column.width);
}

export function taxTable(taxes: TaxTable, width: number): Table {
  const stretch = width / narrowestTaxTable(taxes);
  const columns = taxColumns(taxes).map((column) => ({ ...column, width: column.width * stretch }));
  return table(columns, taxes.rows);
}

/** A long remark, a paragraph to a row, so that it can run over pages. */
export function remarkTable({ label, value }: Fact, width: number): Table {
  const paragraphs = value.split('\n').filter((paragraph) => paragraph.trim() !== '');
  return table(
    [{ heading: label, width, holds: 'words' }],
    paragraphs.map((paragraph) => [text(paragraph, width - CELL_EDGES)]),
  );
}
