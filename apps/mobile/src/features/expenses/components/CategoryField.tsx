import { type ReactNode, useState } from 'react';
import { type Control, useController } from 'react-hook-form';

import { Chip, errorText, Labelled, Row } from '@/components';
import { useText } from '@/providers/text';

import { CategorySheet } from './CategorySheet';
import { useCategories } from '../hooks/useExpenses';

import type { ExpenseDetails, ExpenseFormValues } from '@bahi/core/expenses';

export type ExpenseControl = Control<ExpenseFormValues, unknown, ExpenseDetails>;

export function CategoryField({ control }: { control: ExpenseControl }): ReactNode {
  const t = useText();
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: 'categoryId' });
  const [adding, setAdding] = useState(false);
  const offered = useCategories().data?.filter(({ id, archived }) => !archived || id === value);

  return (
    <Labelled label={t('expenses.category')} error={errorText(fieldState.error)}>
      <Row wrap gap="sm" style={{ rowGap: 0 }}>
        {offered?.map(({ id, name }) => (
          <Chip key={id} label={name} selected={id === value} onPress={() => onChange(id)} />
        ))}
        <Chip icon="add" label={t('expenses.newCategory')} onPress={() => setAdding(true)} />
      </Row>
      {adding && <CategorySheet onSaved={onChange} onClose={() => setAdding(false)} />}
    </Labelled>
  );
}
