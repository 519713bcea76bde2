import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { LoadedScreen, TextField } from '@/components';
import { useEditedId } from '@/navigation/useRouteId';
import { useBooksAction } from '@/providers/queries';
import { useText } from '@/providers/text';
import { moneyEntryFormSchema, type MoneyEntryFormValues } from '@bahi/core/banking';
import { saveRecord } from '@bahi/core/books';
import { MONEY_PURPOSES } from '@bahi/core/records';

import { AccountField } from '../components/AccountField';
import { AmountAndDate } from '../components/AmountAndDate';
import { EntryForm } from '../components/EntryForm';
import { useMoneyEntryFormValues } from '../hooks/useFormValues';

import type { ReactNode } from 'react';

const purposeParam = z.enum(MONEY_PURPOSES).catch('ownerIn');

function MoneyEntryForm({ id, values }: { id?: string; values: MoneyEntryFormValues }): ReactNode {
  const t = useText();
  const form = useForm({ resolver: zodResolver(moneyEntryFormSchema), defaultValues: values });
  const { control } = form;
  const save = useBooksAction(saveRecord<'moneyEntry'>);

  return (
    <EntryForm
      id={id}
      title={t(`parties.entries.${values.purpose}`)}
      form={form}
      onSave={(entry) => save('moneyEntry', entry, id)}
    >
      <AmountAndDate control={control} name="amount" dateName="date" autoFocus={!id} />
      <AccountField control={control} name="accountId" />
      <TextField control={control} name="note" label={t('common.note')} />
    </EntryForm>
  );
}

export function MoneyEntryScreen(): ReactNode {
  const id = useEditedId();
  const purpose = purposeParam.parse(useLocalSearchParams().purpose);
  const query = useMoneyEntryFormValues({ id, purpose });
  return (
    <LoadedScreen query={query}>
      {(values) => <MoneyEntryForm id={id} values={values} />}
    </LoadedScreen>
  );
}
