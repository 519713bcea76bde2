import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { LoadedScreen, TextField } from '@/components';
import { useEditedId } from '@/navigation/useRouteId';
import { useBooksAction } from '@/providers/queries';
import { useText } from '@/providers/text';
import { transferFormSchema, type TransferFormValues } from '@bahi/core/banking';
import { saveRecord } from '@bahi/core/books';

import { AccountField } from '../components/AccountField';
import { AmountAndDate } from '../components/AmountAndDate';
import { EntryForm } from '../components/EntryForm';
import { useTransferFormValues } from '../hooks/useFormValues';

import type { ReactNode } from 'react';

function TransferForm({ id, values }: { id?: string; values: TransferFormValues }): ReactNode {
  const t = useText();
  const form = useForm({ resolver: zodResolver(transferFormSchema), defaultValues: values });
  const { control } = form;
  const save = useBooksAction(saveRecord<'transfer'>);

  return (
    <EntryForm
      id={id}
      title={t('parties.entries.transfer')}
      form={form}
      onSave={(transfer) => save('transfer', transfer, id)}
    >
      <AmountAndDate control={control} name="amount" dateName="date" autoFocus={!id} />
      <AccountField control={control} name="fromAccountId" label={t('banking.fromAccount')} />
      <AccountField control={control} name="toAccountId" label={t('banking.toAccount')} />
      <TextField control={control} name="note" label={t('common.note')} />
    </EntryForm>
  );
}

export function TransferScreen(): ReactNode {
  const id = useEditedId();
  const query = useTransferFormValues(id);
  return (
    <LoadedScreen query={query}>
      {(values) => <TransferForm id={id} values={values} />}
    </LoadedScreen>
  );
}
