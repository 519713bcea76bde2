import { sumOf } from '../../money';
import { html } from '../../text';
import { type Printable, ROLLS, type RollSize } from '../paper';
import { type Block, image, NOTHING, padded, picture, row, text } from './blocks';
import { textWidth } from './measure';
import { modulesSvg, printable } from './page';
import { FIGURE_COLUMNS, QR_DOTS, type ReceiptRow, type TextRow } from '../thermal/rows';

import type { PrintModel } from '../model/types';

const POINTS_PER_DOT = 72 / 203;
const FONT_SIZE = 7.5;
const MARGIN = 12;
/** For a phone whose font is wider than most. */
const SPARE_LENGTH = 1.05;
/** The tallest page that PDF readers open. A longer receipt runs on to further pages. */
const TALLEST_PAGE = 14_400;
const TEXT_KINDS = { plain: 'body', bold: 'strong', large: 'total' } as const;

function inEms(dots: number): number {
  return (dots * POINTS_PER_DOT) / FONT_SIZE;
}

function textBlock({ text: words, figure, align = 'left', weight }: TextRow, width: number): Block {
  const kind = TEXT_KINDS[weight ?? 'plain'];
  if (!figure) return padded(align, text(words, width, kind), 0);

  const least = align === 'right' ? FIGURE_COLUMNS / 2 : 0;
  const figureWidth = Math.max(least, textWidth(figure) * (weight ? 1.25 : 1) + 0.5);
  return row(`pair ${align}`, [
    [text(words, width - figureWidth, kind), width - figureWidth],
    [text(figure, figureWidth, kind), figureWidth],
  ]);
}

function rowBlock(receiptRow: ReceiptRow, width: number): Block {
  switch (receiptRow.kind) {
    case 'text':
      return textBlock(receiptRow, width);
    case 'rule':
      return {
        html: html`<hr class="${receiptRow.character === '=' && 'double'}" />`,
        height: 1.1,
      };
    case 'space':
      return padded('', NOTHING, 0.4);
    case 'image':
      return image(receiptRow.uri, width, inEms(receiptRow.height));
    case 'qr':
      return picture(modulesSvg(receiptRow.modules), inEms(QR_DOTS), inEms(QR_DOTS));
    case 'barcode':
      return picture(modulesSvg(receiptRow.modules), width, inEms(receiptRow.height));
  }
}

/** One page as wide as the roll and as long as the receipt. */
export function rollHtml(model: PrintModel, rows: ReceiptRow[], size: RollSize): Printable {
  const roll = ROLLS[size];
  const blocks = rows.map((each) => rowBlock(each, inEms(roll.dots)));
  const length = sumOf(blocks, (block) => block.height) * FONT_SIZE * SPARE_LENGTH + 3 * MARGIN;
  const style = html`<style>
    body {
      padding: ${MARGIN}pt ${(roll.width - roll.dots * POINTS_PER_DOT) / 2}pt;
      color: black;
      font-size: ${FONT_SIZE}pt;
    }
    body > * {
      break-inside: avoid;
    }
    hr {
      margin: 0.4em 0;
      border: 0;
      border-top: 0.75pt dashed black;
    }
    hr.double {
      border-top: 2.25pt double black;
    }
    .strong,
    .total {
      font-weight: 700;
    }
    .centre {
      text-align: center;
    }
    .right,
    .pair > :last-child {
      text-align: right;
    }
    .pair {
      display: flex;
      align-items: flex-end;
    }
    .picture {
      margin: auto;
    }
    .picture > * {
      width: 100%;
      height: 100%;
    }
  </style>`;

  return printable({
    title: model.name,
    language: model.language,
    page: { width: roll.width, height: Math.min(Math.ceil(length), TALLEST_PAGE) },
    style,
    body: html`${blocks.map((block) => block.html)}`,
  });
}
