import { type UseFormReturn, useWatch } from 'react-hook-form';

import { Chip, Notice, Row } from '@/components';
import { useText } from '@/providers/text';
import { formatRupees, moneyText } from '@bahi/core/money';

import type { PaymentDetails, PaymentFormValues, PaymentPlan } from '@bahi/core/payments';
import type { ReactNode } from 'react';

interface AmountShortcutsProps {
  form: UseFormReturn<PaymentFormValues, unknown, PaymentDetails>;
  plan: PaymentPlan;
}

/** Under the amount: takes all that is due, lets a remainder go, or says where the rest goes. */
export function AmountShortcuts({ form, plan }: AmountShortcutsProps): ReactNode {
  const t = useText();
  const [amount, waived] = useWatch({ control: form.control, name: ['amount', 'waived'] });

  function fill(name: 'amount' | 'waived', text: string): void {
    form.setValue(name, text, { shouldDirty: true, shouldValidate: true });
  }

  if (waived !== '') {
    return (
      <Row>
        <Chip
          selected
          icon="checkmark"
          label={t('payments.waiveRest', { amount: formatRupees(plan.waived) })}
          onPress={() => fill('waived', '')}
        />
      </Row>
    );
  }
  if (amount === '' && plan.asked > 0) {
    return (
      <Row>
        <Chip
          label={t('payments.allDue', { amount: formatRupees(plan.asked) })}
          onPress={() => fill('amount', moneyText(plan.asked))}
        />
      </Row>
    );
  }
  if (plan.remainder > 0) {
    return (
      <Row>
        <Chip
          label={t('payments.waiveRest', { amount: formatRupees(plan.remainder) })}
          onPress={() => fill('waived', moneyText(plan.remainder))}
        />
      </Row>
    );
  }
  if (plan.dueAgain > 0) {
    return (
      <Notice
        tone="warning"
        message={t('payments.dueAgain', { amount: formatRupees(plan.dueAgain) })}
      />
    );
  }
  return (
    plan.advance > 0 && (
      <Notice message={t('payments.advance', { amount: formatRupees(plan.advance) })} />
    )
  );
}
