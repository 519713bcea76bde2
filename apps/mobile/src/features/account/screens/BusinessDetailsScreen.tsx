import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { FormScreen, LoadedScreen, TextField } from '@/components';
import { useBooksAction, useBooksQuery } from '@/providers/queries';
import { useText } from '@/providers/text';
import {
  businessFormSchema,
  businessFormValues,
  type BusinessFormValues,
  saveBusinessForm,
} from '@bahi/core/business';

import { BusinessFields } from '../components/BusinessFields';

import type { ReactNode } from 'react';

function DetailsForm({ values }: { values: BusinessFormValues }): ReactNode {
  const t = useText();
  const form = useForm({ resolver: zodResolver(businessFormSchema), defaultValues: values });
  const save = useBooksAction(saveBusinessForm);

  return (
    <FormScreen title={t('account.business.details')} form={form} onSave={save}>
      <BusinessFields form={form} />
      <TextField
        control={form.control}
        name="bankDetails"
        kind="lines"
        label={t('account.business.bankDetails')}
      />
      <TextField
        control={form.control}
        name="terms"
        kind="lines"
        label={t('account.business.terms')}
      />
    </FormScreen>
  );
}

export function BusinessDetailsScreen(): ReactNode {
  const query = useBooksQuery(['business', 'form'], businessFormValues);
  return <LoadedScreen query={query}>{(values) => <DetailsForm values={values} />}</LoadedScreen>;
}
