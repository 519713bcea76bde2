import { useCallback, useState } from 'react';

import { useBooks } from '@/providers/session';
import { findRecord } from '@bahi/core/books';

import type { NewLine } from '@bahi/core/documents';
import type { Item } from '@bahi/core/records';

export interface OpenedLine {
  /** It has no key until it is on the bill. */
  line: NewLine & { key?: number };
  /** Null for something that is not in the item list. */
  item: Item | null;
}

export type OpenLine = (line: OpenedLine['line']) => Promise<void>;

/** The line whose dialog is open, with the item that knows its units and batches. */
export function useOpenLine(): { opened: OpenedLine | null; open: OpenLine; close: () => void } {
  const books = useBooks();
  const [opened, setOpened] = useState<OpenedLine | null>(null);

  const open = useCallback<OpenLine>(
    async (line) =>
      setOpened({ line, item: line.itemId ? await findRecord(books, 'item', line.itemId) : null }),
    [books],
  );
  return { opened, open, close: () => setOpened(null) };
}
