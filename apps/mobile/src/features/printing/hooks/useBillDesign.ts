import { type Query, useBooksAction, useBooksQuery } from '@/providers/queries';
import {
  type PrintModel,
  printModel,
  samplePrintSource,
  updatePrintSetup,
} from '@bahi/core/printing';

import { readPaperText } from '../printed-bill';

import type { PrintSetup } from '@bahi/core/records';

/** A made-up bill in the business's template and language. */
export function useSampleBill(): Query<PrintModel> {
  return useBooksQuery(['sample bill'], async (books) => {
    const t = await readPaperText(books);
    return printModel(await samplePrintSource(books, t), t);
  });
}

export function useUpdatePrintSetup(): (changes: Partial<PrintSetup>) => Promise<void> {
  return useBooksAction(updatePrintSetup);
}
