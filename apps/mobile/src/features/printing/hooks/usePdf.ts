import { useServices } from '@/providers/services';
import { type PageSize, SHEETS } from '@bahi/core/printing';
import { safeFileName } from '@bahi/core/text';

import type { LocalFile } from '@/services/files/types';

export interface PdfRequest {
  /** Any text. It is made safe and given its extension here. */
  name: string;
  html: string;
  /** A4 unless given. */
  page?: PageSize;
}

interface PdfActions {
  share: (request: PdfRequest) => Promise<void>;
  print: (request: PdfRequest) => Promise<void>;
}

/** Turns HTML into a PDF for the share sheet or the system's print dialog. */
export function usePdf(): PdfActions {
  const { pdfs, sharing } = useServices();

  function make({ name, html, page = SHEETS.A4 }: PdfRequest): Promise<LocalFile> {
    return pdfs.make(safeFileName(name, 'pdf'), { html, page });
  }
  return {
    share: async (request) => sharing.shareFile(await make(request)),
    print: async (request) => pdfs.print(await make(request)),
  };
}
