import { useCallback, useState } from 'react';

import { useBooks } from '@/providers/session';
import { findRecord, type Saved } from '@bahi/core/books';

import type { BillLine } from '@bahi/core/documents';
import type { Item } from '@bahi/core/records';

interface OpenLine {
  opened: { line: BillLine; item: Saved<Item> | null } | null;
  open: (line: BillLine) => Promise<void>;
  close: () => void;
}

/** The line whose sheet is open, with the item that knows its units and batches. */
export function useOpenLine(): OpenLine {
  const books = useBooks();
  const [opened, setOpened] = useState<OpenLine['opened']>(null);

  const open = useCallback(
    async (line: BillLine) => {
      setOpened({ line, item: line.itemId ? await findRecord(books, 'item', line.itemId) : null });
    },
    [books],
  );
  return { opened, open, close: () => setOpened(null) };
}
