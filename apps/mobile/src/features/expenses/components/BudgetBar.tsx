import { Column, ProgressBar, Row, Text } from '@/components';
import { TitleAndAmount } from '@/features/banking/components/TitleAndAmount';
import { useText } from '@/providers/text';
import { layout, type Tone } from '@/theme';
import { formatRupees } from '@bahi/core/money';

import type { Budget, CategorySpending } from '@bahi/core/expenses';
import type { ReactNode } from 'react';

const TONES: Record<Budget['standing'], Tone> = { within: 'good', near: 'warning', over: 'bad' };

/** What a category has cost in a month, with a bar if it has a budget. */
export function BudgetBar({ category, spent, budget }: CategorySpending): ReactNode {
  const t = useText();
  return (
    <Column gap="xs">
      <TitleAndAmount title={category.name} amount={spent} />
      {budget && (
        <>
          <ProgressBar
            label={category.name}
            done={spent}
            total={budget.limit}
            tone={TONES[budget.standing]}
          />
          <Row align="flex-start">
            <Text variant="label" tone={TONES[budget.standing]} style={layout.fill}>
              {t(`expenses.standing.${budget.standing}`, { amount: formatRupees(budget.gap) })}
            </Text>
            <Text variant="label" tone="secondary" align="right" style={layout.fill}>
              {t('expenses.perMonth', { amount: formatRupees(budget.limit) })}
            </Text>
          </Row>
        </>
      )}
    </Column>
  );
}
