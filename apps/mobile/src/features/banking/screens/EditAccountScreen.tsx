import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';

import {
  DateField,
  FormScreen,
  LoadedScreen,
  Pair,
  Segments,
  TextField,
  ToggleField,
} from '@/components';
import { useEditedId } from '@/navigation/useRouteId';
import { useBooksAction } from '@/providers/queries';
import { useText } from '@/providers/text';
import { ACCOUNT_KINDS, accountFormSchema, type AccountFormValues } from '@bahi/core/banking';
import { saveRecord } from '@bahi/core/books';

import { useAccountFormValues } from '../hooks/useFormValues';

import type { ReactNode } from 'react';

function AccountForm({ id, values }: { id?: string; values: AccountFormValues }): ReactNode {
  const t = useText();
  const form = useForm({ resolver: zodResolver(accountFormSchema), defaultValues: values });
  const { control } = form;
  const kind = useWatch({ control, name: 'kind' });
  const save = useBooksAction(saveRecord<'moneyAccount'>);
  const kinds = ACCOUNT_KINDS.map((value) => ({ value, label: t(`banking.kinds.${value}`) }));

  return (
    <FormScreen
      title={id ? values.name : t('banking.addAccount')}
      form={form}
      onSave={(account) => save('moneyAccount', account, id)}
    >
      {!id && (
        <Segments options={kinds} value={kind} onChange={(next) => form.setValue('kind', next)} />
      )}
      <TextField control={control} name="name" kind="name" label={t('common.name')} />
      <Pair>
        <TextField
          control={control}
          name="openingAmount"
          kind="money"
          label={t('parties.openingBalance')}
        />
        <DateField control={control} name="openingDate" label={t('parties.openingDate')} />
      </Pair>
      {kind === 'bank' && (
        <ToggleField control={control} name="overdrawn" label={t('banking.overdrawn')} />
      )}
    </FormScreen>
  );
}

export function EditAccountScreen(): ReactNode {
  const id = useEditedId();
  const query = useAccountFormValues(id);
  return (
    <LoadedScreen query={query}>{(values) => <AccountForm id={id} values={values} />}</LoadedScreen>
  );
}
