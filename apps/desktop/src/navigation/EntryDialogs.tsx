import { type ComponentType, type PropsWithChildren, type ReactNode, useState } from 'react';

import { ExpenseDialog } from '@/features/expenses/components/ExpenseDialog';
import { StockEntryDialog } from '@/features/items/components/StockEntryDialog';
import { KhataEntryDialog } from '@/features/payments/components/KhataEntryDialog';

import { EntryDialogContext, type RecordKey } from './useOpenRecord';

import type { Table } from '@bahi/core/records';

const DIALOGS: Partial<Record<Table, ComponentType<{ id: string; onClose: () => void }>>> = {
  expense: ExpenseDialog,
  khataEntry: KhataEntryDialog,
  openingStock: StockEntryDialog,
  stockAdjustment: StockEntryDialog,
  stockTransfer: StockEntryDialog,
  manufacture: StockEntryDialog,
};

/** Where `useOpenRecord` draws its dialogs. */
export function EntryDialogs({ children }: PropsWithChildren): ReactNode {
  const [entry, setEntry] = useState<RecordKey | null>(null);
  const EntryDialog = entry && DIALOGS[entry.table];

  return (
    <EntryDialogContext value={{ opens: ({ table }) => table in DIALOGS, onOpen: setEntry }}>
      {children}
      {EntryDialog && <EntryDialog id={entry.id} onClose={() => setEntry(null)} />}
    </EntryDialogContext>
  );
}
