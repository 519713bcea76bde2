import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { DateField, FieldRow, FormDialog, LoadedDialog, MoneyField, TextField } from '@/components';
import { DeleteButton } from '@/features/payments/components/DeleteButton';
import { useBooksAction, useBooksQuery } from '@/providers/queries';
import { useText } from '@/providers/text';
import {
  transferFormSchema,
  type TransferFormValues,
  transferFormValues,
} from '@bahi/core/banking';
import { saveRecord } from '@bahi/core/books';

import { AccountField } from './AccountField';

import type { RecordDialogProps } from '@/navigation/useOpenRecord';
import type { ReactNode } from 'react';

function TransferForm({
  id,
  values,
  onClose,
}: RecordDialogProps & { values: TransferFormValues }): ReactNode {
  const t = useText();
  const save = useBooksAction(saveRecord<'transfer'>);
  const form = useForm({ resolver: zodResolver(transferFormSchema), defaultValues: values });
  const { control } = form;

  return (
    <FormDialog
      title={t('parties.entries.transfer')}
      form={form}
      onSave={(transfer) => save('transfer', transfer, id)}
      onClose={onClose}
      footer={<DeleteButton id={id} onDeleted={onClose} />}
    >
      <FieldRow>
        <MoneyField control={control} name="amount" label={t('common.amount')} data-autofocus />
        <DateField control={control} name="date" label={t('common.date')} />
      </FieldRow>
      <FieldRow>
        <AccountField control={control} name="fromAccountId" label={t('banking.fromAccount')} />
        <AccountField control={control} name="toAccountId" label={t('banking.toAccount')} />
      </FieldRow>
      <TextField control={control} name="note" label={t('common.note')} />
    </FormDialog>
  );
}

export function TransferDialog({ id, onClose }: RecordDialogProps): ReactNode {
  const query = useBooksQuery(['transferForm', id], (books) => transferFormValues(books, id));
  return (
    <LoadedDialog query={query} onClose={onClose}>
      {(values) => <TransferForm id={id} values={values} onClose={onClose} />}
    </LoadedDialog>
  );
}
