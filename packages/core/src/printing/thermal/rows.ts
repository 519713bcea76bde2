import type { Modules } from '../codes';

export interface TextRow {
  kind: 'text';
  text: string;
  /** A figure at the right edge. Right-aligned text stops short of it, by `FIGURE_COLUMNS`. */
  figure?: string;
  align?: 'left' | 'centre' | 'right';
  /** `large` is bold too. */
  weight?: 'bold' | 'large';
}

/** What a roll of paper holds, from the top down. Heights are in dots. */
export type ReceiptRow =
  | TextRow
  | { kind: 'rule'; character: '-' | '=' }
  | { kind: 'space' }
  | { kind: 'image'; uri: string; height: number }
  | { kind: 'qr'; modules: Modules }
  | { kind: 'barcode'; modules: Modules; height: number };

/** The least room for a figure beside right-aligned text, so that totals line up. */
export const FIGURE_COLUMNS = 11;

/** The side of a QR code on a roll, about 32 mm. */
export const QR_DOTS = 260;
