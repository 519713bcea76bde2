import { type Html, html } from '../../text';
import { type Printable, SHEETS, type SheetSize } from '../paper';
import { TEMPLATE_STYLES } from '../templates';
import { GAP } from './blocks';
import { LINE_HEIGHT } from './measure';
import { printable } from './page';
import { paginate } from './paginate';
import { closing } from './sheet-closing';
import { opening, runningHead } from './sheet-head';
import { sheetStyle } from './sheet-style';
import { lineTable, narrowestLineTable, tableBlock } from './tables';

import type { Modules } from '../codes';
import type { PrintModel } from '../model/types';

/** In points. */
const TYPE: Record<SheetSize, { margin: number; fontSize: number }> = {
  A4: { margin: 32, fontSize: 9 },
  A5: { margin: 20, fontSize: 7 },
};

/** Printing engines round the page's height, and a page that is a hair too tall adds a blank one. */
const SPARE_POINTS = 4;
const FOOTER_HEIGHT = GAP + LINE_HEIGHT;

interface Frame {
  /** The room inside the margins, in ems. */
  width: number;
  height: number;
  css: string;
}

function frameFor(model: PrintModel, size: SheetSize): Frame {
  const { margin, fontSize: usual } = TYPE[size];
  const width = SHEETS[size].width - 2 * margin;
  const height = SHEETS[size].height - SPARE_POINTS;
  // Very large figures get smaller type, so that no column is squeezed.
  const fontSize = Math.min(usual, width / narrowestLineTable(model));
  return {
    width: width / fontSize,
    height: (height - 2 * margin) / fontSize,
    css: `font-size: ${fontSize}pt; min-height: ${height}pt; padding: ${margin}pt; gap: ${GAP}em`,
  };
}

/** A4 or A5, with one run of pages for each copy's marking. */
export function sheetHtml(
  model: PrintModel,
  size: SheetSize,
  qr: Modules | null,
  copies: string[],
): Printable {
  const style = TEMPLATE_STYLES[model.template];
  const look = `${style.centred ? 'centred' : ''} ${style.boxed ? 'boxed' : ''}`;
  const { width, height, css } = frameFor(model, size);

  const { tables: laterTables, end } = closing(model, qr, width);
  const tables = [lineTable(model, width), ...laterTables];

  function copyHtml(copy: string): Html[] {
    const firstHead = opening(model, copy, width);
    const laterHead = runningHead(model, copy, width);
    const pages = paginate(tables, {
      firstPage: height - firstHead.height - FOOTER_HEIGHT - GAP,
      laterPages: height - laterHead.height - FOOTER_HEIGHT - GAP,
      gap: GAP,
      closing: GAP + end.height,
    });
    return pages.map(
      (page, index) =>
        html`<section class="page ${look}" style="${css}">
          ${index === 0 ? firstHead.html : laterHead.html}
          ${page.map((part) => tableBlock(part).html)} ${index === pages.length - 1 && end.html}
          <footer class="faint">${model.pageLabel(index + 1, pages.length)}</footer>
          ${model.stamp && html`<div class="stamp">${model.stamp}</div>`}
        </section>`,
    );
  }

  return printable({
    title: model.name,
    language: model.language,
    page: SHEETS[size],
    style: sheetStyle(style),
    body: html`${copies.map(copyHtml)}`,
  });
}
