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
import { useBooksAction } from '@/providers/queries';
import { useBooks } from '@/providers/session';
import { useText } from '@/providers/text';
import { addAdvance, advanceFormSchema, advanceFormValues } from '@bahi/core/payroll';
import { ADVANCE_DIRECTIONS, type Employee } from '@bahi/core/records';

import { useCashAccountId } from '../hooks/useCashAccountId';

import type { Saved } from '@bahi/core/books';
import type { ReactNode } from 'react';

interface AdvanceDialogProps {
  employee: Saved<Employee>;
  onClose: () => void;
}

function AdvanceForm({
  employee,
  cashId,
  onClose,
}: AdvanceDialogProps & { cashId: string }): ReactNode {
  const t = useText();
  const books = useBooks();
  const add = useBooksAction(addAdvance);
  const form = useForm({
    resolver: zodResolver(advanceFormSchema),
    defaultValues: advanceFormValues(books, employee.id, cashId),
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
  return (
    <LoadedDialog query={useCashAccountId()} onClose={props.onClose}>
      {(cashId) => <AdvanceForm {...props} cashId={cashId} />}
    </LoadedDialog>
  );
}
