import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';

import { MoneyField, SegmentsField, SelectField, showError, TextField } from '@/components';
import { AccountField } from '@/features/banking/components/AccountField';
import { useBooks } from '@/providers/session';
import { useText } from '@/providers/text';
import { accountForMode, accountKindOf } from '@bahi/core/banking';
import {
  discountFormSchema,
  discountFormValues,
  paidNowFormSchema,
  paidNowFormValues,
  paidNowLabel,
  printedTotalFormSchema,
  printedTotalFormValues,
} from '@bahi/core/documents';
import { modeOptions } from '@bahi/core/payments';

import { type BillDialogProps, EntryDialog } from './EntryDialog';

import type { Paise } from '@bahi/core/money';
import type { PaymentMode } from '@bahi/core/records';
import type { ReactNode } from 'react';

const DISCOUNT_KINDS = [
  { value: 'money', label: '₹' },
  { value: 'percent', label: '%' },
];

export function DiscountDialog({ bill, change, onClose }: BillDialogProps): ReactNode {
  const t = useText();
  const form = useForm({
    resolver: zodResolver(discountFormSchema(bill)),
    defaultValues: discountFormValues(bill),
  });

  return (
    <EntryDialog
      title={t('documents.totals.discount')}
      size="sm"
      form={form}
      onDone={(next) => change(() => next)}
      onClose={onClose}
    >
      <TextField
        data-autofocus
        control={form.control}
        name="figure"
        inputMode="decimal"
        label={t('documents.line.discount')}
      />
      <SegmentsField control={form.control} name="as" options={DISCOUNT_KINDS} />
    </EntryDialog>
  );
}

export function PrintedTotalDialog({ bill, change, onClose }: BillDialogProps): ReactNode {
  const t = useText();
  const form = useForm({
    resolver: zodResolver(printedTotalFormSchema(bill)),
    defaultValues: printedTotalFormValues(bill),
  });

  return (
    <EntryDialog
      title={t('documents.totals.printedTotal')}
      size="sm"
      form={form}
      onDone={(next) => change(() => next)}
      onClose={onClose}
    >
      <MoneyField data-autofocus control={form.control} name="total" label={t('common.amount')} />
    </EntryDialog>
  );
}

export function PaidNowDialog({
  bill,
  change,
  total,
  onClose,
}: BillDialogProps & { total: Paise }): ReactNode {
  const t = useText();
  const books = useBooks();
  const form = useForm({
    resolver: zodResolver(paidNowFormSchema(bill, total)),
    defaultValues: paidNowFormValues(bill, total),
  });
  const { control } = form;
  const mode = useWatch({ control, name: 'mode' });

  function followMode(chosen: PaymentMode): void {
    accountForMode(books, chosen).then((id) => form.setValue('accountId', id), showError);
  }

  return (
    <EntryDialog
      title={paidNowLabel(t, bill)}
      size="sm"
      form={form}
      onDone={(next) => change(() => next)}
      onClose={onClose}
    >
      <MoneyField data-autofocus control={control} name="amount" label={t('common.amount')} />
      <SelectField
        control={control}
        name="mode"
        label={t('documents.money.mode')}
        options={modeOptions(t)}
        onChosen={followMode}
      />
      <AccountField control={control} name="accountId" kind={accountKindOf(mode)} />
    </EntryDialog>
  );
}
