import { type PrintedBill, readPrintedBill } from '@/features/printing/printed-bill';
import { type Query, useBooksQuery } from '@/providers/queries';
import { type PrintModel, type ReceiptRow, receiptRows } from '@bahi/core/printing';

/** A longer bill is slow to draw, and as one image too tall for a cheap phone's memory. */
export const LINES_IN_VIEW = 50;

export interface Preview extends PrintedBill {
  /** What is drawn on the screen, as a sheet and as a receipt. */
  sheet: PrintModel;
  receipt: ReceiptRow[];
}

export function usePreview(id: string, inFull: boolean): Query<Preview> {
  return useBooksQuery(['preview', id, inFull], async (books) => {
    const bill = await readPrintedBill(books, id);
    const { model } = bill;
    const sheet = inFull ? model : { ...model, lines: model.lines.slice(0, LINES_IN_VIEW) };
    return { ...bill, sheet, receipt: await receiptRows(sheet) };
  });
}
