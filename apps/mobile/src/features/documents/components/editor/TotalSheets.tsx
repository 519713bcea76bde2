import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';

import { FormSheet, Segments, TextField } from '@/components';
import { useText } from '@/providers/text';
import {
  discountFormSchema,
  discountFormValues,
  type Editing,
  printedTotalFormSchema,
  printedTotalFormValues,
} from '@bahi/core/documents';

import type { ReactNode } from 'react';

export interface BillSheetProps extends Editing {
  onClose: () => void;
}

const DISCOUNT_KINDS = [
  { value: 'money', label: '₹' },
  { value: 'percent', label: '%' },
] as const;

export function DiscountSheet({ bill, change, onClose }: BillSheetProps): ReactNode {
  const t = useText();
  const form = useForm({
    resolver: zodResolver(discountFormSchema(bill)),
    defaultValues: discountFormValues(bill),
  });
  const kind = useWatch({ control: form.control, name: 'as' });

  return (
    <FormSheet
      title={t('documents.totals.discount')}
      form={form}
      onDone={(next) => change(() => next)}
      onClose={onClose}
    >
      <Segments options={DISCOUNT_KINDS} value={kind} onChange={(as) => form.setValue('as', as)} />
      <TextField
        control={form.control}
        name="figure"
        kind={kind}
        label={t('documents.line.discount')}
        autoFocus
      />
    </FormSheet>
  );
}

export function PrintedTotalSheet({ bill, change, onClose }: BillSheetProps): ReactNode {
  const t = useText();
  const form = useForm({
    resolver: zodResolver(printedTotalFormSchema(bill)),
    defaultValues: printedTotalFormValues(bill),
  });

  return (
    <FormSheet
      title={t('documents.totals.printedTotal')}
      form={form}
      onDone={(next) => change(() => next)}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="total"
        kind="money"
        label={t('common.amount')}
        autoFocus
      />
    </FormSheet>
  );
}
