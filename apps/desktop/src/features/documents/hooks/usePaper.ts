import { useState } from 'react';

import { type Query, useBooksAction, useBooksQuery } from '@/providers/queries';
import { useOpenBusiness } from '@/providers/session';
import { i18n } from '@/providers/text';
import { printHtml } from '@/services/print';
import { settings } from '@/services/storage';
import {
  billHtml,
  PAPER_SIZES,
  type PaperSize,
  type Printable,
  type PrintModel,
  printModel,
  type PrintSource,
  readPrintSource,
} from '@bahi/core/printing';
import { noteCopySent, waitForConfirmedNumber } from '@bahi/core/sync';
import { textIn } from '@bahi/i18n';

import type { DocumentKind } from '@bahi/core/records';

async function inPaperLanguage(source: PrintSource): Promise<PrintModel> {
  return printModel(source, await textIn(i18n, source.stationery.language));
}

function paperSetting(kind: DocumentKind): { key: string; usual: PaperSize } {
  return kind === 'cashSale'
    ? { key: 'cashSalePaper', usual: '80 mm' }
    : { key: 'billPaper', usual: 'A4' };
}

/** The size last chosen on this computer: one for cash sales, and one for all other bills. */
export function paperSizeFor(kind: DocumentKind): PaperSize {
  const { key, usual } = paperSetting(kind);
  return PAPER_SIZES.find((size) => size === settings.get(key)) ?? usual;
}

export function usePaperSize(kind: DocumentKind): [PaperSize, (size: PaperSize) => void] {
  const [size, setSize] = useState(() => paperSizeFor(kind));

  function choose(chosen: PaperSize): void {
    settings.set(paperSetting(kind).key, chosen);
    setSize(chosen);
  }
  return [size, choose];
}

export function useBillPaper(id: string, size: PaperSize): Query<Printable & { copies: number }> {
  return useBooksQuery(['billPaper', id, size], async (books) => {
    const model = await inPaperLanguage(await readPrintSource(books, id));
    return { ...(await billHtml(model, size)), copies: model.copies.length };
  });
}

interface PrintOptions {
  allCopies?: boolean;
  /** A receipt at the counter does not wait for its confirmed number. */
  atOnce?: boolean;
}

/** Prints a bill, and records the number that the copy went under. */
export function usePrintBill(): (
  id: string,
  size: PaperSize,
  options?: PrintOptions,
) => Promise<void> {
  const business = useOpenBusiness();
  const noteSent = useBooksAction(noteCopySent);

  return async (id, size, { allCopies, atOnce } = {}) => {
    if (!atOnce) await waitForConfirmedNumber(business, id);
    const source = await readPrintSource(business.books, id);
    const { html } = await billHtml(await inPaperLanguage(source), size, { allCopies });
    await printHtml(html);
    await noteSent(source.document);
  };
}
