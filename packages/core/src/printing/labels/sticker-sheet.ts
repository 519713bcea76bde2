import { type Html, html } from '../../text';
import { modulesSvg, printable } from '../html/page';
import { type Printable, SHEETS } from '../paper';
import { checkBarsFit, type LabelRun } from './label';

/** Shops know a sheet by the number of stickers on it. */
export const STICKER_COUNTS = [65, 48, 40, 24] as const;
export type StickerCount = (typeof STICKER_COUNTS)[number];

/** In millimetres. The stickers sit in the middle of the sheet, with gaps only between columns. */
interface StickerSheet {
  columns: number;
  width: number;
  height: number;
  gap: number;
  /** Wider on the sheet that runs to the paper's edge, where printers cannot reach. */
  padding: number;
}

export const STICKER_SHEETS: Record<StickerCount, StickerSheet> = {
  65: { columns: 5, width: 38.1, height: 21.2, gap: 2.5, padding: 1.2 },
  48: { columns: 4, width: 45.7, height: 21.2, gap: 2.5, padding: 1.2 },
  40: { columns: 4, width: 52.5, height: 29.7, gap: 0, padding: 4 },
  24: { columns: 3, width: 63.5, height: 33.9, gap: 2.5, padding: 2.5 },
};

const A4_MM = { width: 210, height: 297 };
const THINNEST_BAR_MM = 0.19;

function stickerContent({ name, price, barcode, modules }: LabelRun): Html {
  return html`<p class="name">${name}</p>
    <b>${price}</b>${modulesSvg(modules)}<small>${barcode}</small>`;
}

function sheetHtml(stickers: (Html | null)[], count: StickerCount): Html {
  const { columns, width, height, gap, padding } = STICKER_SHEETS[count];
  const firstLeft = (A4_MM.width - columns * (width + gap) + gap) / 2 + padding;
  const firstTop = (A4_MM.height - (count / columns) * height) / 2 + padding;
  const placed = stickers.map((sticker, index) => {
    const left = firstLeft + (index % columns) * (width + gap);
    const top = firstTop + Math.floor(index / columns) * height;
    return sticker && html`<div style="left: ${left}mm; top: ${top}mm">${sticker}</div>`;
  });
  return html`<section class="page">${placed}</section>`;
}

/** Labels on A4 sticker sheets, starting after the stickers already `used` on the first. */
export function labelsHtml(runs: LabelRun[], count: StickerCount, used = 0): Printable {
  const sheet = STICKER_SHEETS[count];
  const width = sheet.width - 2 * sheet.padding;
  const height = sheet.height - 2 * sheet.padding;
  checkBarsFit(runs, width / THINNEST_BAR_MM);

  const stickers = [
    ...Array<null>(used % count).fill(null),
    ...runs.flatMap((run) => Array<Html>(run.copies).fill(stickerContent(run))),
  ];
  const sheets = Array.from({ length: Math.ceil(stickers.length / count) }, (_, index) =>
    sheetHtml(stickers.slice(index * count, (index + 1) * count), count),
  );
  const style = html`<style>
    .page {
      position: relative;
      height: ${A4_MM.height - 2}mm;
    }
    .page > div {
      position: absolute;
      display: flex;
      flex-direction: column;
      width: ${width}mm;
      height: ${height}mm;
      color: black;
      font-size: ${height / 8}mm;
      line-height: 1.3;
      text-align: center;
    }
    .name {
      flex: none;
      overflow: hidden;
      white-space: nowrap;
      text-overflow: ellipsis;
      line-height: 1.5;
    }
    svg {
      flex: 1 1 0;
      width: 100%;
      min-height: 0;
      margin-bottom: 0.3mm;
    }
  </style>`;
  return printable({ title: runs[0]?.name ?? '', page: SHEETS.A4, style, body: html`${sheets}` });
}
