import { Checkbox, Group, Input, Stack } from '@mantine/core';
import { type UseFormReturn, useWatch } from 'react-hook-form';

import { Button, DataTable, Notice, Strong } from '@/components';
import { useText } from '@/providers/text';
import { formatDay } from '@bahi/core/dates';
import { formatMoney, formatRupees, moneyText } from '@bahi/core/money';
import { entryHeading } from '@bahi/core/parties';
import {
  type NamedDebts,
  type PaymentDetails,
  type PaymentFormValues,
  planAsTyped,
} from '@bahi/core/payments';

import type { ReactNode } from 'react';

interface PaymentPlanViewProps {
  form: UseFormReturn<PaymentFormValues, unknown, PaymentDetails>;
  open: NamedDebts;
}

const AS_TYPED = { shouldDirty: true, shouldValidate: true };

/** A party's unpaid bills, and where the amount being typed would go. */
export function PaymentPlanView({
  form: { control, setValue, setFocus },
  open,
}: PaymentPlanViewProps): ReactNode {
  const t = useText();
  const [amount, waived, chosenIds] = useWatch({
    control,
    name: ['amount', 'waived', 'chosenIds'],
  });
  const plan = planAsTyped(open, { amount, waived, chosenIds });
  const paying = new Map(plan.allocations.map((part) => [part.debtId, formatMoney(part.amount)]));

  function takeAllDue(): void {
    setValue('amount', moneyText(plan.asked), AS_TYPED);
    setFocus('amount');
  }

  return (
    <>
      {open.debts.length > 0 && (
        <Checkbox.Group value={chosenIds} onChange={(ids) => setValue('chosenIds', ids, AS_TYPED)}>
          <Stack mah={260}>
            <DataTable
              label={t('payments.bills')}
              rows={open.debts}
              keyOf={(debt) => debt.id}
              columns={[
                {
                  title: t('payments.bills'),
                  cell: (debt) => <Checkbox value={debt.id} label={entryHeading(debt, t)} />,
                },
                { title: t('common.date'), cell: (debt) => formatDay(debt.date) },
                {
                  title: t('reports.columns.due'),
                  numeric: true,
                  cell: (debt) => formatMoney(debt.due),
                },
                {
                  title: t('backup.payment'),
                  numeric: true,
                  width: 130,
                  cell: (debt) => <Strong tone="good">{paying.get(debt.id)}</Strong>,
                },
              ]}
            />
          </Stack>
          <Input.Description mt={4}>{t('payments.oldestFirst')}</Input.Description>
        </Checkbox.Group>
      )}
      {amount + waived === '' && plan.asked > 0 && (
        <Group>
          <Button
            variant="light"
            size="xs"
            label={t('payments.allDue', { amount: formatRupees(plan.asked) })}
            onClick={takeAllDue}
          />
        </Group>
      )}
      {(waived !== '' || (amount !== '' && plan.remainder > 0)) && (
        <Checkbox
          label={t('payments.waiveRest', { amount: formatRupees(plan.waived || plan.remainder) })}
          checked={waived !== ''}
          onChange={({ target }) =>
            setValue('waived', target.checked ? moneyText(plan.remainder) : '', AS_TYPED)
          }
        />
      )}
      {plan.dueAgain > 0 && (
        <Notice
          tone="warning"
          message={t('payments.dueAgain', { amount: formatRupees(plan.dueAgain) })}
        />
      )}
      {plan.advance > 0 && (
        <Notice message={t('payments.advance', { amount: formatRupees(plan.advance) })} />
      )}
    </>
  );
}
