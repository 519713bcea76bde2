import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';

import { LoadedScreen, TextField } from '@/components';
import { AccountField } from '@/features/banking/components/AccountField';
import { AmountAndDate } from '@/features/banking/components/AmountAndDate';
import { EntryForm } from '@/features/banking/components/EntryForm';
import { useEditedId } from '@/navigation/useRouteId';
import { useBooksAction } from '@/providers/queries';
import { useText } from '@/providers/text';
import { monthOf } from '@bahi/core/dates';
import { expenseFormSchema, type ExpenseFormValues, saveExpense } from '@bahi/core/expenses';

import { BudgetBar } from '../components/BudgetBar';
import { CategoryField, type ExpenseControl } from '../components/CategoryField';
import { ExpenseGstFields } from '../components/ExpenseGstFields';
import { useExpenseFormValues, useMonthSpending } from '../hooks/useExpenses';

import type { ReactNode } from 'react';

/** How the chosen category's budget stands so far, if it has one. */
function BudgetSoFar({ control }: { control: ExpenseControl }): ReactNode {
  const [categoryId, date] = useWatch({ control, name: ['categoryId', 'date'] });
  const categories = useMonthSpending(monthOf(date)).data?.categories;
  const spending = categories?.find(({ category }) => category.id === categoryId);
  return spending?.budget && <BudgetBar {...spending} />;
}

function ExpenseForm({ id, values }: { id?: string; values: ExpenseFormValues }): ReactNode {
  const t = useText();
  const form = useForm({ resolver: zodResolver(expenseFormSchema), defaultValues: values });
  const { control } = form;
  const save = useBooksAction(saveExpense);

  return (
    <EntryForm
      id={id}
      title={t(id ? 'parties.entries.expense' : 'expenses.add')}
      form={form}
      summary={<BudgetSoFar control={control} />}
      onSave={(expense) => save({ ...expense, id }, t)}
    >
      <AmountAndDate control={control} name="amount" dateName="date" autoFocus={!id} />
      <CategoryField control={control} />
      <AccountField control={control} name="accountId" label={t('banking.fromAccount')} />
      <TextField control={control} name="note" label={t('common.note')} />
      <ExpenseGstFields control={control} />
    </EntryForm>
  );
}

export function ExpenseScreen(): ReactNode {
  const id = useEditedId();
  const query = useExpenseFormValues(id);
  return (
    <LoadedScreen query={query}>{(values) => <ExpenseForm id={id} values={values} />}</LoadedScreen>
  );
}
