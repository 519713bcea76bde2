import { Group, Progress, Stack, Text } from '@mantine/core';
import { type ReactNode, useState } from 'react';

import { Button, Card, FigureRow, HeroCard } from '@/components';
import { useBooksQuery } from '@/providers/queries';
import { useText } from '@/providers/text';
import { type CategorySpending, getMonthSpending } from '@bahi/core/expenses';
import { formatRupees } from '@bahi/core/money';

import { CategoriesDialog } from './CategoriesDialog';

import type { Month } from '@bahi/core/dates';

const BUDGET_COLORS = { within: 'var(--good)', near: 'var(--warning)', over: 'var(--bad)' };

function BudgetBar({ category, spent, budget }: CategorySpending): ReactNode {
  const t = useText();
  return (
    <Stack gap={4}>
      <FigureRow label={category.name} value={formatRupees(spent)} />
      {budget && (
        <>
          <Progress
            aria-label={category.name}
            size="sm"
            value={(100 * spent) / budget.limit}
            color={BUDGET_COLORS[budget.standing]}
          />
          <Group justify="space-between" gap={0}>
            <Text size="xs" c={BUDGET_COLORS[budget.standing]}>
              {t(`expenses.standing.${budget.standing}`, { amount: formatRupees(budget.gap) })}
            </Text>
            <Text size="xs" c="dimmed">
              {t('expenses.perMonth', { amount: formatRupees(budget.limit) })}
            </Text>
          </Group>
        </>
      )}
    </Stack>
  );
}

export function Spending({ month }: { month: Month }): ReactNode {
  const t = useText();
  const [budgeting, setBudgeting] = useState(false);
  const spending = useBooksQuery(['monthSpending', month], (books) =>
    getMonthSpending(books, month, t),
  ).data;
  if (!spending) return null;

  return (
    <>
      <HeroCard label={t('expenses.spent')} value={formatRupees(spending.total)} />
      <Card
        title={t('expenses.categories')}
        actions={
          <Button
            variant="subtle"
            size="compact-sm"
            label={t('expenses.budgets')}
            onClick={() => setBudgeting(true)}
          />
        }
      >
        {spending.categories.map((row) => (
          <BudgetBar key={row.category.id} {...row} />
        ))}
      </Card>
      {budgeting && <CategoriesDialog onClose={() => setBudgeting(false)} />}
    </>
  );
}
