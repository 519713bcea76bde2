import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { DateField, FieldRow, FormDialog, LoadedDialog, MoneyField, TextField } from '@/components';
import { AccountField } from '@/features/banking/components/AccountField';
import { useBooksAction, useBooksQuery } from '@/providers/queries';
import { useText } from '@/providers/text';
import { getRecord, type Saved, saveRecord } from '@bahi/core/books';
import { khataEntryFormSchema, khataEntryFormValues } from '@bahi/core/payments';

import { DeleteButton } from './DeleteButton';

import type { RecordDialogProps } from '@/navigation/useOpenRecord';
import type { KhataEntry } from '@bahi/core/records';
import type { ReactNode } from 'react';

function KhataEntryForm({
  entry,
  onClose,
}: {
  entry: Saved<KhataEntry>;
  onClose: () => void;
}): ReactNode {
  const t = useText();
  const save = useBooksAction(saveRecord<'khataEntry'>);
  const form = useForm({
    resolver: zodResolver(khataEntryFormSchema),
    defaultValues: khataEntryFormValues(entry),
  });
  const { control } = form;
  const { id, direction } = entry;

  return (
    <FormDialog
      title={t(`parties.${direction}`)}
      form={form}
      onSave={(changed) => save('khataEntry', changed, id)}
      onClose={onClose}
      footer={<DeleteButton id={id} onDeleted={onClose} />}
    >
      <FieldRow>
        <MoneyField control={control} name="amount" label={t('common.amount')} data-autofocus />
        <AccountField
          control={control}
          name="accountId"
          label={t(`payments.what.${direction}`)}
          none={t('payments.goods')}
        />
      </FieldRow>
      <FieldRow>
        <DateField control={control} name="date" label={t('common.date')} />
        <DateField control={control} name="dueDate" label={t('payments.dueDate')} />
      </FieldRow>
      <TextField control={control} name="note" label={t('common.note')} />
    </FormDialog>
  );
}

export function KhataEntryDialog({ id, onClose }: RecordDialogProps): ReactNode {
  const query = useBooksQuery(['khataEntry', id], (books) => getRecord(books, 'khataEntry', id));
  return (
    <LoadedDialog query={query} onClose={onClose}>
      {(entry) => <KhataEntryForm entry={entry} onClose={onClose} />}
    </LoadedDialog>
  );
}
