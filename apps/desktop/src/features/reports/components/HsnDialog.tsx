import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { FormDialog, TextField } from '@/components';
import { useBooksAction } from '@/providers/queries';
import { useText } from '@/providers/text';
import { type Finding, hsnFormSchema, supplyHsn } from '@bahi/core/reports';

import type { Period } from '@bahi/core/dates';
import type { ReactNode } from 'react';

export function HsnDialog({
  period,
  finding,
  onClose,
}: {
  period: Period;
  finding: Finding;
  onClose: () => void;
}): ReactNode {
  const t = useText();
  const supply = useBooksAction(supplyHsn);
  const form = useForm({ resolver: zodResolver(hsnFormSchema), defaultValues: { hsn: '' } });

  return (
    <FormDialog
      title={finding.name}
      size="md"
      form={form}
      onSave={({ hsn }) => supply(period, finding, hsn)}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="hsn"
        label={t('reports.columns.hsn')}
        data-autofocus
      />
    </FormDialog>
  );
}
