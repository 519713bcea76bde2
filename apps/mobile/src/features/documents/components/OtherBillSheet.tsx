import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { DateField, FormSheet, TextField } from '@/components';
import { useText } from '@/providers/text';
import { type OtherBill, otherBillFormSchema } from '@bahi/core/documents';

import type { ReactNode } from 'react';

interface OtherBillSheetProps {
  title: string;
  value: OtherBill;
  onDone: (typed: OtherBill) => unknown;
  onClose: () => void;
}

export function OtherBillSheet({ value, ...sheet }: OtherBillSheetProps): ReactNode {
  const t = useText();
  const form = useForm({ resolver: zodResolver(otherBillFormSchema), defaultValues: value });

  return (
    <FormSheet {...sheet} form={form}>
      <TextField
        control={form.control}
        name="number"
        kind="code"
        label={t('printing.paper.number')}
        autoFocus
      />
      <DateField control={form.control} name="date" label={t('documents.editor.billDate')} />
    </FormSheet>
  );
}
