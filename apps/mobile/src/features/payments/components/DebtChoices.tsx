import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, CheckRow, Column, Labelled, Menu, Text } from '@/components';
import { TitleAndAmount } from '@/features/banking/components/TitleAndAmount';
import { useText } from '@/providers/text';
import { space } from '@/theme';
import { PAGE_SIZE } from '@bahi/core/books';
import { formatDay } from '@bahi/core/dates';
import { formatRupees, type Paise } from '@bahi/core/money';
import { entryHeading } from '@bahi/core/parties';
import { dotted } from '@bahi/core/text';

import type { NamedDebts, PaymentPlan } from '@bahi/core/payments';

const SHOWN_AT_FIRST = 4;

interface DebtRowProps {
  debt: NamedDebts['debts'][number];
  chosen: boolean;
  paying: Paise | undefined;
  onPress: () => void;
}

function DebtRow({ debt, chosen, paying, onPress }: DebtRowProps): ReactNode {
  const t = useText();
  return (
    <CheckRow checked={chosen} onPress={onPress} style={styles.row}>
      <Column gap="none" fill>
        <TitleAndAmount title={entryHeading(debt, t)} amount={paying} amountTone="good" />
        <Text variant="small" tone="secondary">
          {dotted(formatDay(debt.date), t('payments.due', { amount: formatRupees(debt.due) }))}
        </Text>
      </Column>
    </CheckRow>
  );
}

interface DebtChoicesProps {
  debts: NamedDebts['debts'];
  plan: PaymentPlan;
  chosenIds: string[];
  onChange: (chosenIds: string[]) => void;
}

/** A party's unpaid bills, each with the part of the payment that goes to it. */
export function DebtChoices({ debts, plan, chosenIds, onChange }: DebtChoicesProps): ReactNode {
  const t = useText();
  const [count, setCount] = useState(SHOWN_AT_FIRST);
  const paying = new Map(plan.allocations.map(({ debtId, amount }) => [debtId, amount]));
  const chosenInSight = chosenIds.slice(0, count);
  const shown = debts.filter((debt, index) => index < count || chosenInSight.includes(debt.id));

  function toggle(id: string): void {
    onChange(
      chosenIds.includes(id) ? chosenIds.filter((other) => other !== id) : [...chosenIds, id],
    );
  }

  return (
    <Labelled label={t('payments.bills')} hint={t('payments.oldestFirst')}>
      <Menu>
        {shown.map((debt) => (
          <DebtRow
            key={debt.id}
            debt={debt}
            chosen={chosenIds.includes(debt.id)}
            paying={paying.get(debt.id)}
            onPress={() => toggle(debt.id)}
          />
        ))}
        {shown.length < debts.length && (
          <Button
            variant="plain"
            label={t('common.more')}
            onPress={() => setCount(count + PAGE_SIZE)}
          />
        )}
      </Menu>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.md },
});
