import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';

import {
  DateField,
  FieldRow,
  FormDialog,
  LoadedDialog,
  MoneyField,
  SelectField,
  TextField,
  ToggleField,
} from '@/components';
import { useBusiness } from '@/features/account/hooks/useBusiness';
import { AccountField } from '@/features/banking/components/AccountField';
import { DeleteButton } from '@/features/payments/components/DeleteButton';
import { useBooksAction, useBooksQuery } from '@/providers/queries';
import { useText } from '@/providers/text';
import {
  expenseFormSchema,
  expenseFormValues,
  type ExpenseFormValues,
  saveExpense,
} from '@bahi/core/expenses';
import { GST_RATE_OPTIONS } from '@bahi/core/gst';

import { useCategories } from '../hooks/useCategories';

import type { ReactNode } from 'react';

interface ExpenseDialogProps {
  /** Without one, the expense is new. */
  id?: string;
  onClose: () => void;
}

function ExpenseForm({
  id,
  values,
  onClose,
}: ExpenseDialogProps & { values: ExpenseFormValues }): ReactNode {
  const t = useText();
  const save = useBooksAction(saveExpense);
  const canClaimGst = useBusiness().data?.scheme === 'regular';
  const form = useForm({ resolver: zodResolver(expenseFormSchema), defaultValues: values });
  const { control } = form;
  const hasGst = useWatch({ control, name: 'hasGst' });
  const categories = (useCategories().data ?? [])
    .filter((category) => !category.archived || category.id === values.categoryId)
    .map((category) => ({ value: category.id, label: category.name }));

  return (
    <FormDialog
      title={t(id ? 'parties.entries.expense' : 'expenses.add')}
      form={form}
      onSave={(expense) => save({ ...expense, id }, t)}
      onClose={onClose}
      footer={id && <DeleteButton id={id} onDeleted={onClose} />}
    >
      <FieldRow>
        <MoneyField control={control} name="amount" label={t('common.amount')} data-autofocus />
        <SelectField
          control={control}
          name="categoryId"
          label={t('expenses.category')}
          options={categories}
        />
      </FieldRow>
      <FieldRow>
        <DateField control={control} name="date" label={t('common.date')} />
        <AccountField control={control} name="accountId" label={t('banking.fromAccount')} />
      </FieldRow>
      <TextField control={control} name="note" label={t('common.note')} />
      {canClaimGst && <ToggleField control={control} name="hasGst" label={t('expenses.hasGst')} />}
      {canClaimGst && hasGst && (
        <>
          <FieldRow>
            <SelectField
              control={control}
              name="gstRate"
              label={t('expenses.gstRate')}
              options={GST_RATE_OPTIONS.filter((rate) => rate.value > 0)}
            />
            <TextField control={control} name="billNumber" label={t('expenses.billNumber')} />
            <TextField control={control} name="supplierGstin" label={t('expenses.supplierGstin')} />
          </FieldRow>
          <ToggleField control={control} name="claimsCredit" label={t('expenses.claimsCredit')} />
        </>
      )}
    </FormDialog>
  );
}

export function ExpenseDialog({ id, onClose }: ExpenseDialogProps): ReactNode {
  const query = useBooksQuery(['expenseForm', id], (books) => expenseFormValues(books, id));
  return (
    <LoadedDialog query={query} onClose={onClose}>
      {(values) => <ExpenseForm id={id} values={values} onClose={onClose} />}
    </LoadedDialog>
  );
}
