import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { FormSheet, TextField, ToggleField } from '@/components';
import { useBooksAction } from '@/providers/queries';
import { useText } from '@/providers/text';
import { categoryFormSchema, categoryFormValues, saveCategory } from '@bahi/core/expenses';

import type { Saved } from '@bahi/core/books';
import type { ExpenseCategory } from '@bahi/core/records';
import type { ReactNode } from 'react';

interface CategorySheetProps {
  /** Absent for a new one. */
  category?: Saved<ExpenseCategory>;
  onSaved?: (id: string) => void;
  onClose: () => void;
}

export function CategorySheet({ category, onSaved, onClose }: CategorySheetProps): ReactNode {
  const t = useText();
  const form = useForm({
    resolver: zodResolver(categoryFormSchema),
    defaultValues: categoryFormValues(category),
  });
  const { control } = form;
  const save = useBooksAction(saveCategory);

  async function done(details: ExpenseCategory): Promise<void> {
    const id = await save({ ...details, id: category?.id }, t);
    onSaved?.(id);
  }

  return (
    <FormSheet
      title={category?.name ?? t('expenses.newCategory')}
      form={form}
      doneLabel={t(category ? 'common.save' : 'common.add')}
      onDone={done}
      onClose={onClose}
    >
      <TextField control={control} name="name" label={t('common.name')} />
      <TextField control={control} name="monthlyBudget" kind="money" label={t('expenses.budget')} />
      {category && <ToggleField control={control} name="archived" label={t('common.archive')} />}
    </FormSheet>
  );
}
