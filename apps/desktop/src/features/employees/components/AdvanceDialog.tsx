import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';

import {
  DateField,
  FieldRow,
  FormDialog,
  LoadedDialog,
  MoneyField,
  SegmentsField,
  TextField,
} from '@/components';
import { AccountField } from '@/features/banking/components/AccountField';
import { useBooksAction, useBooksQuery } from '@/providers/queries';
import { useText } from '@/providers/text';
import {
  addAdvance,
  advanceFormSchema,
  type AdvanceFormValues,
  advanceFormValues,
} from '@bahi/core/payroll';
import { ADVANCE_DIRECTIONS, type Employee } from '@bahi/core/records';

import type { Saved } from '@bahi/core/books';
import type { ReactNode } from 'react';

interface AdvanceDialogProps {
  employee: Saved<Employee>;
  onClose: () => void;
}

function AdvanceForm({
  employee,
  values,
  onClose,
}: AdvanceDialogProps & { values: AdvanceFormValues }): ReactNode {
  const t = useText();
  const add = useBooksAction(addAdvance);
  const form = useForm({
    resolver: zodResolver(advanceFormSchema),
    defaultValues: values,
  });
  const { control } = form;
  const direction = useWatch({ control, name: 'direction' });

  return (
    <FormDialog title={employee.name} form={form} onSave={add} onClose={onClose}>
      <SegmentsField
        control={control}
        name="direction"
        options={ADVANCE_DIRECTIONS.map((value) => ({
          value,
          label: t(`payroll.entries.${value}`),
        }))}
        onChosen={() => form.resetField('instalment')}
      />
      <FieldRow>
        <MoneyField control={control} name="amount" label={t('common.amount')} data-autofocus />
        {direction === 'given' && (
          <MoneyField
            control={control}
            name="instalment"
            label={t('payroll.instalment')}
            placeholder={t('payroll.usualInstalment')}
          />
        )}
      </FieldRow>
      <FieldRow>
        <AccountField control={control} name="accountId" />
        <DateField control={control} name="date" label={t('common.date')} />
      </FieldRow>
      <TextField control={control} name="note" label={t('common.note')} />
    </FormDialog>
  );
}

export function AdvanceDialog(props: AdvanceDialogProps): ReactNode {
  const { id } = props.employee;
  const query = useBooksQuery(['advanceForm', id], (books) => advanceFormValues(books, id));
  return (
    <LoadedDialog query={query} onClose={props.onClose}>
      {(values) => <AdvanceForm {...props} values={values} />}
    </LoadedDialog>
  );
}
