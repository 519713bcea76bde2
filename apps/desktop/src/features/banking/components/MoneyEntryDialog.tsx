import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { DateField, FieldRow, FormDialog, LoadedDialog, MoneyField, TextField } from '@/components';
import { DeleteButton } from '@/features/payments/components/DeleteButton';
import { useBooksAction, useBooksQuery } from '@/providers/queries';
import { useText } from '@/providers/text';
import {
  moneyEntryFormSchema,
  type MoneyEntryFormValues,
  moneyEntryFormValues,
} from '@bahi/core/banking';
import { getRecord, saveRecord } from '@bahi/core/books';

import { AccountField } from './AccountField';

import type { RecordDialogProps } from '@/navigation/useOpenRecord';
import type { ReactNode } from 'react';

function MoneyEntryForm({
  id,
  values,
  onClose,
}: RecordDialogProps & { values: MoneyEntryFormValues }): ReactNode {
  const t = useText();
  const save = useBooksAction(saveRecord<'moneyEntry'>);
  const form = useForm({ resolver: zodResolver(moneyEntryFormSchema), defaultValues: values });
  const { control } = form;

  return (
    <FormDialog
      title={t(`parties.entries.${values.purpose}`)}
      form={form}
      onSave={(entry) => save('moneyEntry', entry, id)}
      onClose={onClose}
      footer={<DeleteButton id={id} onDeleted={onClose} />}
    >
      <FieldRow>
        <MoneyField control={control} name="amount" label={t('common.amount')} data-autofocus />
        <DateField control={control} name="date" label={t('common.date')} />
      </FieldRow>
      <AccountField control={control} name="accountId" />
      <TextField control={control} name="note" label={t('common.note')} />
    </FormDialog>
  );
}

/** The owner's money, a loan or other income. */
export function MoneyEntryDialog({ id, onClose }: RecordDialogProps): ReactNode {
  const query = useBooksQuery(['moneyEntryForm', id], async (books) =>
    moneyEntryFormValues(books, await getRecord(books, 'moneyEntry', id)),
  );
  return (
    <LoadedDialog query={query} onClose={onClose}>
      {(values) => <MoneyEntryForm id={id} values={values} onClose={onClose} />}
    </LoadedDialog>
  );
}
