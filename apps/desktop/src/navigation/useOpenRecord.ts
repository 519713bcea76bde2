import { createContext, use } from 'react';
import { useNavigate } from 'react-router';

import { recordLink } from './links';

import type { Table } from '@bahi/core/records';

export interface RecordKey {
  table: Table;
  id: string;
}

export interface RecordDialogProps {
  id: string;
  onClose: () => void;
}

interface RecordOpener {
  opens: (record: RecordKey) => boolean;
  onOpen: (record: RecordKey) => unknown;
}

export const RecordDialogContext = createContext<RecordOpener | null>(null);

/** Opens a row of a khata or a report: on its own page, or if it is a small entry, in a dialog. */
export function useOpenRecord(): RecordOpener {
  const navigate = useNavigate();
  const dialogs = use(RecordDialogContext);
  if (!dialogs) throw new Error('Records open only on the signed-in pages');

  return {
    opens: (record) => recordLink(record) !== null || dialogs.opens(record),
    onOpen(record) {
      const link = recordLink(record);
      return link ? navigate(link) : dialogs.onOpen(record);
    },
  };
}
