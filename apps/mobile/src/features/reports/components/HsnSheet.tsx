import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { Button, Sheet, TextField } from '@/components';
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
  const save = form.handleSubmit(async ({ hsn }) => {
    await supply(period, finding, hsn);
    onClose();
  });

  return (
    <Sheet
      title={finding.name}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      <TextField
        control={form.control}
        name="hsn"
        label={t('reports.columns.hsn')}
        keyboardType="number-pad"
        autoFocus
      />
    </Sheet>
  );
}
