import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { FormSheet, TextField } from '@/components';
import { useBooksAction } from '@/providers/queries';
import { useText } from '@/providers/text';
import { type Finding, hsnFormSchema, supplyHsn } from '@bahi/core/reports';

import type { Period } from '@bahi/core/dates';
import type { ReactNode } from 'react';

interface HsnSheetProps {
  period: Period;
  finding: Finding;
  onClose: () => void;
}

export function HsnSheet({ period, finding, onClose }: HsnSheetProps): ReactNode {
  const t = useText();
  const supply = useBooksAction(supplyHsn);
  const form = useForm({ resolver: zodResolver(hsnFormSchema), defaultValues: { hsn: '' } });

  return (
    <FormSheet
      title={finding.name}
      form={form}
      doneLabel={t('common.save')}
      onDone={({ hsn }) => supply(period, finding, hsn)}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="hsn"
        kind="digits"
        label={t('reports.columns.hsn')}
        autoFocus
      />
    </FormSheet>
  );
}
