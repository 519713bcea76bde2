import { zodResolver } from '@hookform/resolvers/zod';
import { Stack } from '@mantine/core';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { IoAdd } from 'react-icons/io5';

import {
  Button,
  Dialog,
  FormDialog,
  MoneyField,
  Pill,
  QueryTable,
  TextField,
  ToggleField,
} from '@/components';
import { useBooksAction } from '@/providers/queries';
import { useText } from '@/providers/text';
import { categoryFormSchema, categoryFormValues, saveCategory } from '@bahi/core/expenses';
import { formatRupees } from '@bahi/core/money';

import { useCategories } from '../hooks/useCategories';

import type { Saved } from '@bahi/core/books';
import type { ExpenseCategory } from '@bahi/core/records';

interface Editing {
  /** Absent for a new one. */
  category?: Saved<ExpenseCategory>;
}

function CategoryForm({ category, onClose }: Editing & { onClose: () => void }): ReactNode {
  const t = useText();
  const save = useBooksAction(saveCategory);
  const form = useForm({
    resolver: zodResolver(categoryFormSchema),
    defaultValues: categoryFormValues(category),
  });
  const { control } = form;

  return (
    <FormDialog
      title={category?.name ?? t('expenses.newCategory')}
      size="md"
      form={form}
      onSave={(details) => save({ ...details, id: category?.id }, t)}
      onClose={onClose}
    >
      <TextField control={control} name="name" label={t('common.name')} data-autofocus />
      <MoneyField control={control} name="monthlyBudget" label={t('expenses.budget')} />
      {category && <ToggleField control={control} name="archived" label={t('common.archive')} />}
    </FormDialog>
  );
}

export function CategoriesDialog({ onClose }: { onClose: () => void }): ReactNode {
  const t = useText();
  const categories = useCategories();
  const [editing, setEditing] = useState<Editing | null>(null);

  function budgetOf({ archived, monthlyBudget }: ExpenseCategory): ReactNode {
    if (archived) return <Pill tone="neutral" label={t('common.archived')} />;
    return monthlyBudget ? formatRupees(monthlyBudget) : t('expenses.noBudget');
  }

  return (
    <Dialog title={t('expenses.categories')} size="lg" onClose={onClose}>
      <Stack mah="75vh">
        <QueryTable
          label={t('expenses.categories')}
          query={categories}
          keyOf={(category) => category.id}
          onOpen={(category) => setEditing({ category })}
          columns={[
            { title: t('expenses.category'), cell: (category) => category.name },
            { title: t('expenses.budget'), numeric: true, cell: budgetOf },
          ]}
        />
        <Button
          variant="light"
          flex="none"
          icon={IoAdd}
          label={t('expenses.newCategory')}
          onClick={() => setEditing({})}
        />
      </Stack>
      {editing && <CategoryForm {...editing} onClose={() => setEditing(null)} />}
    </Dialog>
  );
}
