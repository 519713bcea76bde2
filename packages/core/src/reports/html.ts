import { type PageSize, SHEETS } from '../printing';
import { html, type Html, PAGE_FONTS } from '../text';
import {
  cellText,
  isNumeric,
  type ReportColumn,
  type ReportRow,
  type ReportTable,
  rowsWithTotals,
} from './table';

/** With more columns than this, a table is printed across the page, in smaller type. */
const ROOMY_COLUMNS = 7;

/** Text up to the length of a bill number or a GSTIN stays on one line. */
const LONGEST_CODE = 16;

const STYLE = html`<style>
  body {
    margin: 0 10mm;
    color: #0c1220;
    font: 9.5pt/1.4 ${PAGE_FONTS};
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  header {
    display: flex;
    justify-content: space-between;
    gap: 10mm;
    margin-bottom: 5mm;
  }
  header div {
    flex: 1;
    overflow-wrap: anywhere;
  }
  header div + div {
    text-align: right;
  }
  h1,
  h2 {
    margin: 0 0 1mm;
    font-size: 14pt;
  }
  h1 {
    color: #1563c7;
  }
  p {
    margin: 0;
    color: #334463;
    white-space: pre-line;
  }
  table {
    width: 100%;
    margin-bottom: 4mm;
    border-collapse: collapse;
    font-variant-numeric: tabular-nums;
  }
  table.tight {
    font-size: 8pt;
  }
  tr {
    break-inside: avoid;
  }
  th,
  td {
    padding: 0.5em 0.45em;
    text-align: left;
    vertical-align: top;
  }
  th {
    background: #e8f2fd;
    color: #1563c7;
    vertical-align: bottom;
  }
  td {
    border-bottom: 0.5pt solid #e4e8ed;
    overflow-wrap: anywhere;
  }
  .number {
    text-align: right;
  }
  td.number,
  td.short {
    white-space: nowrap;
  }
  .heading {
    break-after: avoid;
  }
  .heading td {
    padding-top: 1.3em;
    color: #1563c7;
    font-weight: 600;
  }
  .total td {
    border-top: 1.5pt solid #c8d0d8;
    background: #f4f6f8;
    font-weight: 700;
  }
</style>`;

function cellHtml(text: string, { type }: ReportColumn): Html {
  if (isNumeric(type)) return html`<td class="number">${text}</td>`;
  return html`<td class="${text.length <= LONGEST_CODE && 'short'}">${text}</td>`;
}

function rowHtml({ cells, style }: ReportRow, columns: ReportColumn[]): Html {
  return html`<tr class="${style}">
    ${columns.map((column, index) => cellHtml(cellText(cells[index], column.type), column))}
  </tr>`;
}

/** The size of paper that `reportHtml` lays this table out for. */
export function reportPaper({ columns }: ReportTable): PageSize {
  const { width, height } = SHEETS.A4;
  return columns.length > ROOMY_COLUMNS ? { width: height, height: width } : { width, height };
}

/** A whole page for the PDF maker. Its side margins are the body's, since iOS ignores the page's. */
export function reportHtml(table: ReportTable): string {
  const { business, title, subtitles, columns, note } = table;
  const { width, height } = reportPaper(table);
  return html`<!doctype html>
    <html>
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        <style>
          @page {
            size: ${width}pt ${height}pt;
            margin: 14mm 0;
          }
        </style>
        ${STYLE}
      </head>
      <body>
        <header>
          <div>
            <h2>${business.name}</h2>
            <p>${business.address}</p>
            ${business.gstin && html`<p>GSTIN ${business.gstin}</p>`}
          </div>
          <div>
            <h1>${title}</h1>
            ${subtitles.map((line) => html`<p>${line}</p>`)}
          </div>
        </header>
        <table class="${columns.length > ROOMY_COLUMNS && 'tight'}">
          <thead>
            <tr>
              ${columns.map(({ title, type }) => html`<th class="${isNumeric(type) && 'number'}">${title}</th>`)}
            </tr>
          </thead>
          <tbody>
            ${rowsWithTotals(table).map((row) => rowHtml(row, columns))}
          </tbody>
        </table>
        <p>${note}</p>
      </body>
    </html>`.markup;
}
