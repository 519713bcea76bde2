import { type ComponentType, type PropsWithChildren, type ReactNode, useState } from 'react';

import { GstPaymentDialog } from '@/features/banking/components/GstPaymentDialog';
import { MoneyEntryDialog } from '@/features/banking/components/MoneyEntryDialog';
import { TransferDialog } from '@/features/banking/components/TransferDialog';
import { ExpenseDialog } from '@/features/expenses/components/ExpenseDialog';
import { StockEntryDialog } from '@/features/items/components/StockEntryDialog';
import { KhataEntryDialog } from '@/features/payments/components/KhataEntryDialog';

import { RecordDialogContext, type RecordDialogProps, type RecordKey } from './useOpenRecord';

import type { Table } from '@bahi/core/records';

const DIALOGS: Partial<Record<Table, ComponentType<RecordDialogProps>>> = {
  expense: ExpenseDialog,
  khataEntry: KhataEntryDialog,
  transfer: TransferDialog,
  moneyEntry: MoneyEntryDialog,
  gstPayment: GstPaymentDialog,
  openingStock: StockEntryDialog,
  stockAdjustment: StockEntryDialog,
  stockTransfer: StockEntryDialog,
  manufacture: StockEntryDialog,
};

/** Where `useOpenRecord` draws its dialogs. */
export function RecordDialogs({ children }: PropsWithChildren): ReactNode {
  const [record, setRecord] = useState<RecordKey | null>(null);
  const RecordDialog = record && DIALOGS[record.table];

  return (
    <RecordDialogContext value={{ opens: ({ table }) => table in DIALOGS, onOpen: setRecord }}>
      {children}
      {RecordDialog && <RecordDialog id={record.id} onClose={() => setRecord(null)} />}
    </RecordDialogContext>
  );
}
