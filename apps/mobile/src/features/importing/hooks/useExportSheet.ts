import { useServices } from '@/providers/services';
import { useBooks } from '@/providers/session';

import type { SheetKind } from '@bahi/core/importing';

export function useExportSheet(kind: SheetKind): () => Promise<void> {
  const books = useBooks();
  const { files, sharing } = useServices();

  return async () => {
    const { exportSheet } = await import('@bahi/core/importing');
    const { name, mimeType, bytes } = await exportSheet(books, kind);
    await sharing.shareFile(await files.write(name, mimeType, bytes));
  };
}
