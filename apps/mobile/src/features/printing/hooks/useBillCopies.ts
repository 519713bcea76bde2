import { useBooksAction } from '@/providers/queries';
import { billHtml, isRoll, type PaperSize, receiptRows } from '@bahi/core/printing';
import { noteCopySent } from '@bahi/core/sync';

import { usePdf } from './usePdf';
import { useThermalPrinter } from './useThermalPrinter';

import type { PrintedBill } from '../printed-bill';

interface BillCopies {
  sharePdf: (bill: PrintedBill, size: PaperSize) => Promise<void>;
  printPdf: (bill: PrintedBill, size: PaperSize, options?: { allCopies: boolean }) => Promise<void>;
  /** A roll goes to the thermal printer when there is one, and all else to the print dialog. */
  print: (bill: PrintedBill, size: PaperSize, options?: { openDrawer: boolean }) => Promise<void>;
}

/** Sends out copies of a bill, and records the number that each went under. */
export function useBillCopies(): BillCopies {
  const pdf = usePdf();
  const thermal = useThermalPrinter();
  const noteSent = useBooksAction(noteCopySent);

  const copies: BillCopies = {
    async sharePdf({ document, model }, size) {
      await pdf.share({ name: model.name, ...(await billHtml(model, size)) });
      await noteSent(document);
    },

    async printPdf({ document, model }, size, options) {
      await pdf.print({ name: model.name, ...(await billHtml(model, size, options)) });
      await noteSent(document);
    },

    async print(bill, size, options) {
      if (!thermal || !isRoll(size)) return copies.printPdf(bill, size);
      const isPrinted = await thermal.print(await receiptRows(bill.model), {
        ...options,
        sharePdf: () => copies.sharePdf(bill, size),
      });
      if (isPrinted) await noteSent(bill.document);
    },
  };
  return copies;
}
