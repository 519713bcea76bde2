import { router } from 'expo-router';

import { Button, Card, Column, HeroCard, Section, Text } from '@/components';
import { useText } from '@/providers/text';
import { space } from '@/theme';
import { formatRupees } from '@bahi/core/money';

import { BudgetBar } from './BudgetBar';
import { useMonthSpending } from '../hooks/useExpenses';

import type { Month } from '@bahi/core/dates';
import type { ReactNode } from 'react';

export function MonthSummary({ month }: { month: Month }): ReactNode {
  const t = useText();
  const spending = useMonthSpending(month).data;
  const setBudgets = {
    label: t('expenses.budgets'),
    onPress: () => router.push('/expense-categories'),
  };
  if (!spending) return null;

  return (
    <Column>
      <HeroCard label={t('expenses.spent')} value={formatRupees(spending.total)} />
      <Button
        variant="tinted"
        icon="add"
        label={t('expenses.add')}
        onPress={() => router.push('/expense/new')}
      />
      {spending.categories.length > 0 ? (
        <Section title={t('expenses.categories')} action={setBudgets}>
          <Card style={{ gap: space.lg }}>
            {spending.categories.map((row) => (
              <BudgetBar key={row.category.id} {...row} />
            ))}
          </Card>
        </Section>
      ) : (
        <Button variant="plain" {...setBudgets} />
      )}
      {spending.total > 0 && (
        <Text role="heading" variant="strong">
          {t('expenses.entries')}
        </Text>
      )}
    </Column>
  );
}
