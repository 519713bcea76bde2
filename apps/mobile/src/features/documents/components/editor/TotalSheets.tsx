import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';

import { FigureRow, FormSheet, Segments, TextField } from '@/components';
import { useText } from '@/providers/text';
import {
  discountFormSchema,
  discountFormValues,
  type Editing,
  liveFigures,
  printedTotalFormSchema,
  printedTotalFormValues,
} from '@bahi/core/documents';
import { formatRupees } from '@bahi/core/money';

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
  const schema = discountFormSchema(bill);
  const form = useForm({ resolver: zodResolver(schema), defaultValues: discountFormValues(bill) });
  const [kind, figure] = useWatch({ control: form.control, name: ['as', 'figure'] });
  const discounted = schema.safeParse({ as: kind, figure }).data;
  const totals = discounted && liveFigures(discounted).totals;
  const total = totals ? formatRupees(totals.grandTotal) : '–';

  return (
    <FormSheet
      title={t('documents.totals.discount')}
      form={form}
      summary={<FigureRow strong label={t('common.total')} value={total} />}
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
