import { Group, Progress, Stack, Text } from '@mantine/core';
import { type ReactNode, useState } from 'react';
import { IoAdd, IoWalletOutline } from 'react-icons/io5';

import {
  Button,
  Card,
  EmptyState,
  FigureRow,
  HeroCard,
  MonthStepper,
  Page,
  QueryTable,
  Split,
  Strong,
} from '@/components';
import { useBooksPages, useBooksQuery } from '@/providers/queries';
import { useToday } from '@/providers/session';
import { useText } from '@/providers/text';
import { formatDay, type Month, monthOf } from '@bahi/core/dates';
import { type CategorySpending, getMonthSpending, listExpenses } from '@bahi/core/expenses';
import { formatMoney, formatRupees } from '@bahi/core/money';

import { CategoriesDialog } from '../components/CategoriesDialog';
import { ExpenseDialog } from '../components/ExpenseDialog';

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

function Spending({ month }: { month: Month }): ReactNode {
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

export function ExpensesScreen(): ReactNode {
  const t = useText();
  const [month, setMonth] = useState(monthOf(useToday()));
  const [editing, setEditing] = useState<{ id?: string } | null>(null);
  const expenses = useBooksPages(['expenses', month], (books, page) =>
    listExpenses(books, month, page),
  );

  const actions = (
    <>
      <MonthStepper value={month} onChange={setMonth} />
      <Button icon={IoAdd} label={t('expenses.add')} onClick={() => setEditing({})} />
    </>
  );

  return (
    <Page title={t('common.tabs.expenses')} actions={actions}>
      <Split aside={<Spending month={month} />}>
        <QueryTable
          label={t('common.tabs.expenses')}
          query={expenses}
          keyOf={(expense) => expense.id}
          onOpen={setEditing}
          columns={[
            { title: t('common.date'), width: 120, cell: (expense) => formatDay(expense.date) },
            { title: t('expenses.category'), cell: (expense) => expense.categoryName },
            { title: t('common.note'), cell: (expense) => expense.note },
            {
              title: t('common.amount'),
              numeric: true,
              cell: (expense) => <Strong>{formatMoney(expense.amount)}</Strong>,
            },
          ]}
          empty={
            <EmptyState
              icon={IoWalletOutline}
              title={t('expenses.empty')}
              message={t('expenses.emptyHint')}
            />
          }
        />
      </Split>
      {editing && <ExpenseDialog id={editing.id} onClose={() => setEditing(null)} />}
    </Page>
  );
}
