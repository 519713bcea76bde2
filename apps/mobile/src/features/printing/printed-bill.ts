import { i18n } from '@/providers/text';
import {
  billMessage,
  type ChatMessage,
  type PrintModel,
  printModel,
  readPrintSource,
  type Stationery,
} from '@bahi/core/printing';
import { textIn, type Translate } from '@bahi/i18n';

import type { Books, Saved } from '@bahi/core/books';
import type { Document } from '@bahi/core/records';

export interface PrintedBill {
  document: Saved<Document>;
  model: PrintModel;
  message: ChatMessage;
}

export function paperText({ language }: Pick<Stationery, 'language'>): Promise<Translate> {
  return textIn(i18n, language);
}

/** A document in the language of printed bills. */
export async function readPrintedBill(books: Books, id: string): Promise<PrintedBill> {
  const source = await readPrintSource(books, id);
  const t = await paperText(source.stationery);
  return {
    document: source.document,
    model: printModel(source, t),
    message: billMessage(source, t),
  };
}
