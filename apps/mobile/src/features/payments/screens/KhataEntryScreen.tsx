import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { DateField, LoadedScreen, Pair, TextField } from '@/components';
import { AccountField } from '@/features/banking/components/AccountField';
import { EntryForm } from '@/features/banking/components/EntryForm';
import { useStanding } from '@/features/parties/hooks/useKhata';
import { useRouteId } from '@/navigation/useRouteId';
import { useBooksAction } from '@/providers/queries';
import { useText } from '@/providers/text';
import { saveRecord } from '@bahi/core/books';
import { khataEntryFormSchema, type KhataEntryFormValues } from '@bahi/core/payments';

import { useKhataEntryFormValues } from '../hooks/usePayment';

import type { ReactNode } from 'react';

function KhataEntryForm({ id, values }: { id: string; values: KhataEntryFormValues }): ReactNode {
  const t = useText();
  const form = useForm({ resolver: zodResolver(khataEntryFormSchema), defaultValues: values });
  const { control } = form;
  const save = useBooksAction(saveRecord<'khataEntry'>);
  const party = useStanding(values.partyId).data?.party;
  const { direction = 'gave' } = values;

  return (
    <EntryForm
      id={id}
      title={t(`parties.${direction}`)}
      subtitle={party?.name}
      form={form}
      onSave={(entry) => save('khataEntry', entry, id)}
    >
      <TextField control={control} name="amount" kind="money" label={t('common.amount')} />
      <AccountField
        control={control}
        name="accountId"
        label={t(`payments.what.${direction}`)}
        none={t('payments.goods')}
      />
      <Pair>
        <DateField control={control} name="date" label={t('common.date')} />
        <DateField control={control} name="dueDate" label={t('payments.dueDate')} />
      </Pair>
      <TextField control={control} name="note" label={t('common.note')} />
    </EntryForm>
  );
}

export function KhataEntryScreen(): ReactNode {
  const id = useRouteId();
  const query = useKhataEntryFormValues(id);
  return (
    <LoadedScreen query={query}>
      {(values) => <KhataEntryForm id={id} values={values} />}
    </LoadedScreen>
  );
}
