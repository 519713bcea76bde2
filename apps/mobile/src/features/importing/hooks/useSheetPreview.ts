import { type Query, useBooksQuery } from '@/providers/queries';
import { previewSheet, type Sheet, type SheetPreview } from '@bahi/core/importing';

import type { Progress } from './useProgress';

/** The id tells one opened file from the next, since a whole table is too big to be a key. */
export function useSheetPreview(
  fileId: string,
  sheet: Sheet,
  { track }: Progress,
): Query<SheetPreview | null> {
  return useBooksQuery(['sheetPreview', fileId, sheet.columns, sheet.answers], async (books) =>
    sheet.columns.name === undefined
      ? null
      : track((onProgress) => previewSheet(books, sheet, onProgress)),
  );
}
