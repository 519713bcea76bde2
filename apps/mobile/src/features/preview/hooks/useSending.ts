import { toByteArray } from 'base64-js';

import { useBillCopies } from '@/features/printing/hooks/useBillCopies';
import { usePdf } from '@/features/printing/hooks/usePdf';
import { type PrintedBill, readPrintedBill } from '@/features/printing/printed-bill';
import { useBooksAction } from '@/providers/queries';
import { useServices } from '@/providers/services';
import { useOpenBusiness } from '@/providers/session';
import { imageHtml, isRoll, type PaperSize, SHEETS } from '@bahi/core/printing';
import { Problem } from '@bahi/core/problems';
import { noteCopySent, waitForConfirmedNumber } from '@bahi/core/sync';
import { safeFileName } from '@bahi/core/text';

import { LINES_IN_VIEW } from './usePreview';

export type Sending = Record<
  'sharePdf' | 'shareImage' | 'sendMessage' | 'print' | 'printPdf' | 'printCopies' | 'printImage',
  () => Promise<void>
>;

/** Every way to send a bill from Preview. `photograph` gives the paper on screen as a base64 PNG. */
export function useSending(
  id: string,
  size: PaperSize,
  photograph: () => Promise<string>,
): Sending {
  const business = useOpenBusiness();
  const { files, sharing } = useServices();
  const copies = useBillCopies();
  const pdf = usePdf();
  const noteSent = useBooksAction(noteCopySent);
  const sheetSize = isRoll(size) ? 'A4' : size;

  async function confirmed(): Promise<PrintedBill> {
    await waitForConfirmedNumber(business, id);
    return readPrintedBill(business.books, id);
  }

  async function asImage(send: (name: string, base64: string) => Promise<void>): Promise<void> {
    const { document, model } = await confirmed();
    if (model.lines.length > LINES_IN_VIEW) throw new Problem('printing.tooLongForImage');
    await send(model.name, await photograph());
    await noteSent(document);
  }

  async function shareImage(name: string, base64: string): Promise<void> {
    const file = await files.write(safeFileName(name, 'png'), 'image/png', toByteArray(base64));
    await sharing.shareFile(file);
  }

  function printImage(name: string, base64: string): Promise<void> {
    const uri = `data:image/png;base64,${base64}`;
    return pdf.print({ name, ...imageHtml(name, uri, SHEETS[sheetSize]) });
  }

  return {
    sharePdf: async () => copies.sharePdf(await confirmed(), size),
    shareImage: () => asImage(shareImage),
    sendMessage: async () => sharing.sendMessage((await confirmed()).message),
    print: async () => copies.print(await confirmed(), size),
    printPdf: async () => copies.printPdf(await confirmed(), size),
    printCopies: async () => copies.printPdf(await confirmed(), sheetSize, { allCopies: true }),
    printImage: () => asImage(printImage),
  };
}
