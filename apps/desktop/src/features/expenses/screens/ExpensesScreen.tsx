import { type ReactNode, useState } from 'react';
import { IoAdd, IoWalletOutline } from 'react-icons/io5';

import { Button, EmptyState, MonthStepper, Page, QueryTable, Split, Strong } from '@/components';
import { useBooksPages } from '@/providers/queries';
import { useToday } from '@/providers/session';
import { useText } from '@/providers/text';
import { formatDay, monthOf } from '@bahi/core/dates';
import { listExpenses } from '@bahi/core/expenses';
import { formatMoney } from '@bahi/core/money';

import { ExpenseDialog } from '../components/ExpenseDialog';
import { Spending } from '../components/Spending';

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
