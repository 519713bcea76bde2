import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { EmptyState, IconButton, List, ListCard, Row, Text } from '@/components';
import { useToday } from '@/providers/session';
import { useText } from '@/providers/text';
import { layout } from '@/theme';
import { formatDay, monthOf } from '@bahi/core/dates';
import { type ExpenseRow, monthAfter } from '@bahi/core/expenses';
import { formatRupees } from '@bahi/core/money';
import { dotted } from '@bahi/core/text';
import { monthName } from '@bahi/i18n';

import { MonthSummary } from './MonthSummary';
import { useExpenses } from '../hooks/useExpenses';

function ExpenseCard({ expense }: { expense: ExpenseRow }): ReactNode {
  return (
    <ListCard
      title={expense.categoryName}
      leading={null}
      subtitle={dotted(formatDay(expense.date), expense.note)}
      value={formatRupees(expense.amount)}
      onPress={() => router.push(`/expense/${expense.id}`)}
    />
  );
}

export function ExpensesTab(): ReactNode {
  const t = useText();
  const [month, setMonth] = useState(monthOf(useToday()));
  const expenses = useExpenses(month);

  return (
    <>
      <Row style={layout.gutter}>
        <IconButton
          icon="chevron-back"
          label={t('expenses.earlierMonth')}
          onPress={() => setMonth(monthAfter(month, -1))}
        />
        <Text role="heading" variant="strong" align="center" style={layout.fill}>
          {monthName(t, month)}
        </Text>
        <IconButton
          icon="chevron-forward"
          label={t('expenses.laterMonth')}
          onPress={() => setMonth(monthAfter(month, 1))}
        />
      </Row>
      <List
        query={expenses}
        keyOf={(expense) => expense.id}
        renderRow={(expense) => <ExpenseCard expense={expense} />}
        header={<MonthSummary month={month} />}
        empty={
          <EmptyState
            icon="wallet-outline"
            title={t('expenses.empty')}
            message={t('expenses.emptyHint')}
          />
        }
      />
    </>
  );
}
