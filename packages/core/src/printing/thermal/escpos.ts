import { isAscii } from '../ascii';
import { modulesAcross } from '../codes';
import { type Roll, ROLLS, type RollSize } from '../paper';
import { type Bitmap, codeBitmap, imageBitmap, type Picture, textBitmap } from './bitmap';
import { forPrinter, plainLines } from './plain-text';
import { QR_DOTS, type ReceiptRow, type TextRow } from './rows';

// Only commands that the cheapest printers know. They lack QR codes, barcodes and partial cuts.

const ESC = 0x1b;
const GS = 0x1d;
const NEW_LINE = 0x0a;

const RESET = [ESC, 0x40];
const ALIGN = [ESC, 0x61];
const PRINT_MODE = [ESC, 0x21];
const FEED_LINES = [ESC, 0x64];
const RASTER = [GS, 0x76, 0x30, 0];
const CUT = [GS, 0x56, 0];
export const OPEN_DRAWER = Uint8Array.of(ESC, 0x70, 0, 0x32, 0x32);

const ALIGNMENTS = { left: 0, centre: 1, right: 2 };
/** Large text is twice as tall and no wider, so a line holds as much of it. */
const MODES = { plain: 0, bold: 0x08, large: 0x18 };

/** Receive buffers are small, and some printers garble bands whose height is a multiple of 48. */
const BAND_ROWS = 72;
const GARBLED_BAND_ROWS = 48;
const SMALLEST_QR_MODULE = 3;
const WIDEST_BAR = 3;

/** Draws what the printer's own font cannot, on white and as wide as the paper. */
export interface Painter {
  text(row: TextRow, dots: number): Promise<Picture>;
  image(uri: string, dots: number, height: number): Promise<Picture>;
}

type Piece = { lines: string[]; look: Pick<TextRow, 'align' | 'weight'> } | Bitmap;

async function pieceOf(row: ReceiptRow, { dots, columns }: Roll, painter: Painter): Promise<Piece> {
  switch (row.kind) {
    case 'text': {
      const tidy = forPrinter(row);
      const isPlain = isAscii(tidy.text) && isAscii(tidy.figure ?? '');
      if (isPlain) return { lines: plainLines(tidy, columns), look: row };
      return textBitmap(await painter.text(tidy, dots));
    }
    case 'rule':
      return { lines: [row.character.repeat(columns)], look: {} };
    case 'space':
      return { lines: [''], look: {} };
    case 'image':
      return imageBitmap(await painter.image(row.uri, dots, row.height));
    case 'qr': {
      const side = Math.max(SMALLEST_QR_MODULE, Math.round(QR_DOTS / row.modules.length));
      return codeBitmap(row.modules, dots, { width: side, height: side });
    }
    case 'barcode': {
      const width = Math.min(WIDEST_BAR, Math.floor(dots / modulesAcross(row.modules)));
      return codeBitmap(row.modules, dots, { width, height: row.height });
    }
  }
}

function rasterBands({ bytesPerRow, bytes }: Bitmap): ArrayLike<number>[] {
  const parts: ArrayLike<number>[] = [];
  let rest = bytes;
  while (rest.length > 0) {
    const most = Math.min(BAND_ROWS, rest.length / bytesPerRow);
    const rows = most === GARBLED_BAND_ROWS ? most / 2 : most;
    parts.push([...RASTER, bytesPerRow, 0, rows, 0], rest.subarray(0, rows * bytesPerRow));
    rest = rest.subarray(rows * bytesPerRow);
  }
  return parts;
}

function joinBytes(parts: ArrayLike<number>[]): Uint8Array {
  const bytes = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

/** One whole job in ESC/POS. The painter is called only for pictures and text beyond ASCII. */
export async function receiptBytes(
  rows: ReceiptRow[],
  printer: { paper: RollSize; cut: boolean },
  painter: Painter,
  { openDrawer = false } = {},
): Promise<Uint8Array> {
  const parts: ArrayLike<number>[] = openDrawer ? [RESET, OPEN_DRAWER] : [RESET];
  // Copies of a label share their rows, and are drawn once.
  const pieces = new Map<ReceiptRow, Piece>();
  let current = { align: ALIGNMENTS.left, mode: MODES.plain };

  for (const row of rows) {
    const piece = pieces.get(row) ?? (await pieceOf(row, ROLLS[printer.paper], painter));
    pieces.set(row, piece);
    if ('bytes' in piece) {
      parts.push(...rasterBands(piece));
      continue;
    }
    const align = ALIGNMENTS[piece.look.align ?? 'left'];
    const mode = MODES[piece.look.weight ?? 'plain'];
    if (align !== current.align) parts.push([...ALIGN, align]);
    if (mode !== current.mode) parts.push([...PRINT_MODE, mode]);
    current = { align, mode };
    for (const line of piece.lines) {
      parts.push([...Array.from(line, (letter) => letter.charCodeAt(0)), NEW_LINE]);
    }
  }

  // The last line has to clear the cutter or the tear bar.
  parts.push(printer.cut ? [...FEED_LINES, 6, ...CUT] : [...FEED_LINES, 4]);
  return joinBytes(parts);
}
