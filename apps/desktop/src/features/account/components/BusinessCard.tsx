import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { IoCreateOutline } from 'react-icons/io5';

import { Button, Card, FieldRow, FigureRow, FormDialog, LinesField, Loaded } from '@/components';
import { useBooksAction, useBooksQuery } from '@/providers/queries';
import { useText } from '@/providers/text';
import {
  businessFormSchema,
  businessFormValues,
  type BusinessFormValues,
  saveBusinessForm,
} from '@bahi/core/business';
import { stateLabel } from '@bahi/i18n';

import { BusinessFields } from './BusinessFields';

function BusinessDialog({
  values,
  onClose,
}: {
  values: BusinessFormValues;
  onClose: () => void;
}): ReactNode {
  const t = useText();
  const form = useForm({ resolver: zodResolver(businessFormSchema), defaultValues: values });
  const save = useBooksAction(saveBusinessForm);

  return (
    <FormDialog
      title={t('account.business.details')}
      size={760}
      form={form}
      onSave={save}
      onClose={onClose}
    >
      <BusinessFields form={form} />
      <FieldRow>
        <LinesField
          control={form.control}
          name="bankDetails"
          label={t('account.business.bankDetails')}
        />
        <LinesField control={form.control} name="terms" label={t('account.business.terms')} />
      </FieldRow>
    </FormDialog>
  );
}

export function BusinessCard(): ReactNode {
  const t = useText();
  const query = useBooksQuery(['business', 'form'], businessFormValues);
  const [editing, setEditing] = useState(false);

  return (
    <Card
      title={t('account.business.details')}
      actions={
        <Button
          variant="default"
          icon={IoCreateOutline}
          label={t('common.edit')}
          onClick={() => setEditing(true)}
        />
      }
    >
      <Loaded query={query}>
        {(values) => (
          <>
            <FigureRow label={t('common.name')} value={values.name} />
            {values.gstin && <FigureRow label={t('common.gstin')} value={values.gstin} />}
            <FigureRow label={t('common.state')} value={stateLabel(t, values.stateCode)} />
            {values.address && <FigureRow label={t('common.address')} value={values.address} />}
            {values.upiId && <FigureRow label={t('account.business.upiId')} value={values.upiId} />}
            {editing && <BusinessDialog values={values} onClose={() => setEditing(false)} />}
          </>
        )}
      </Loaded>
    </Card>
  );
}
