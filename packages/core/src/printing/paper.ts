export const SHEET_SIZES = ['A4', 'A5'] as const;
export const ROLL_SIZES = ['58 mm', '80 mm'] as const;
export const PAPER_SIZES = [...SHEET_SIZES, ...ROLL_SIZES] as const;

export type SheetSize = (typeof SHEET_SIZES)[number];
export type RollSize = (typeof ROLL_SIZES)[number];
export type PaperSize = SheetSize | RollSize;

/** In points, 72 to the inch. Android takes only whole numbers. */
export interface PageSize {
  width: number;
  height: number;
}

/** A whole HTML document, and the page that it was laid out for. */
export interface Printable {
  html: string;
  page: PageSize;
}

export const SHEETS: Record<SheetSize, PageSize> = {
  A4: { width: 595, height: 842 },
  A5: { width: 420, height: 595 },
};

export interface Roll {
  /** The paper's width in points. */
  width: number;
  /** How much of it a thermal printer prints on, at eight dots to the millimetre. */
  dots: number;
  /** Letters to a line, in the printer's own font. */
  columns: number;
}

export const ROLLS: Record<RollSize, Roll> = {
  '58 mm': { width: 164, dots: 384, columns: 32 },
  '80 mm': { width: 227, dots: 576, columns: 48 },
};

export function isRoll(size: PaperSize): size is RollSize {
  return size in ROLLS;
}
