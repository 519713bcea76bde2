import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';

import { Chips, FigureRow, FormSheet, TextField } from '@/components';
import { AccountField } from '@/features/banking/components/AccountField';
import { useBooks } from '@/providers/session';
import { useText } from '@/providers/text';
import { accountForMode, accountKindOf } from '@bahi/core/banking';
import { paidNowFormSchema, paidNowFormValues, paidNowLabel } from '@bahi/core/documents';
import { formatRupees, type Paise } from '@bahi/core/money';
import { modeOptions } from '@bahi/core/payments';

import type { BillSheetProps } from './TotalSheets';
import type { PaymentMode } from '@bahi/core/records';
import type { ReactNode } from 'react';

export function PaidNowSheet({
  bill,
  change,
  total,
  onClose,
}: BillSheetProps & { total: Paise }): ReactNode {
  const t = useText();
  const books = useBooks();
  const form = useForm({
    resolver: zodResolver(paidNowFormSchema(bill, total)),
    defaultValues: paidNowFormValues(bill, total),
  });
  const { control } = form;
  const mode = useWatch({ control, name: 'mode' });

  async function chooseMode(chosen: PaymentMode): Promise<void> {
    form.setValue('accountId', await accountForMode(books, chosen));
    form.setValue('mode', chosen);
  }

  return (
    <FormSheet
      title={paidNowLabel(t, bill)}
      form={form}
      summary={<FigureRow strong label={t('common.total')} value={formatRupees(total)} />}
      onDone={(next) => change(() => next)}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="amount"
        kind="money"
        label={t('common.amount')}
        autoFocus
      />
      <Chips
        label={t('documents.money.mode')}
        options={modeOptions(t)}
        value={mode}
        onChange={chooseMode}
      />
      <AccountField control={control} name="accountId" kind={accountKindOf(mode)} />
    </FormSheet>
  );
}
