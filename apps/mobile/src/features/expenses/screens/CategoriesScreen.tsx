import { type ReactNode, useState } from 'react';

import { IconButton, Loaded, Menu, MenuRow, Screen } from '@/components';
import { useText } from '@/providers/text';
import { formatRupees } from '@bahi/core/money';

import { CategorySheet } from '../components/CategorySheet';
import { useCategories } from '../hooks/useExpenses';

import type { Saved } from '@bahi/core/books';
import type { ExpenseCategory } from '@bahi/core/records';

export function CategoriesScreen(): ReactNode {
  const t = useText();
  const query = useCategories();
  const [editing, setEditing] = useState<{ category?: Saved<ExpenseCategory> } | null>(null);

  function renderCategory(category: Saved<ExpenseCategory>): ReactNode {
    const { id, name, monthlyBudget, archived } = category;
    const budget = monthlyBudget
      ? t('expenses.perMonth', { amount: formatRupees(monthlyBudget) })
      : t('expenses.noBudget');
    return (
      <MenuRow
        key={id}
        icon={archived ? 'archive-outline' : 'wallet-outline'}
        tone={archived ? 'neutral' : 'brand'}
        label={name}
        hint={archived ? t('common.archived') : budget}
        onPress={() => setEditing({ category })}
      />
    );
  }

  return (
    <Screen
      title={t('expenses.categories')}
      actions={
        <IconButton
          icon="add"
          tone="brand"
          label={t('expenses.newCategory')}
          onPress={() => setEditing({})}
        />
      }
    >
      <Loaded query={query}>{(categories) => <Menu>{categories.map(renderCategory)}</Menu>}</Loaded>
      {editing && <CategorySheet category={editing.category} onClose={() => setEditing(null)} />}
    </Screen>
  );
}
