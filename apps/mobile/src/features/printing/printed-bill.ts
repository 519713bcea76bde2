import { i18n } from '@/providers/text';
import {
  billMessage,
  type ChatMessage,
  getPrintSetup,
  type PrintModel,
  printModel,
  readPrintSource,
} from '@bahi/core/printing';
import { textIn, type Translate } from '@bahi/i18n';

import type { Books, Saved } from '@bahi/core/books';
import type { Document } from '@bahi/core/records';

export interface PrintedBill {
  document: Saved<Document>;
  model: PrintModel;
  message: ChatMessage;
}

/** Words in the language of printed bills. */
export async function readPaperText(books: Books): Promise<Translate> {
  return textIn(i18n, (await getPrintSetup(books)).language);
}

export async function readPrintedBill(books: Books, id: string): Promise<PrintedBill> {
  const source = await readPrintSource(books, id);
  const t = await textIn(i18n, source.stationery.language);
  return {
    document: source.document,
    model: printModel(source, t),
    message: billMessage(source, t),
  };
}
