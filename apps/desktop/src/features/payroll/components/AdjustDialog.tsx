import { zodResolver } from '@hookform/resolvers/zod';
import { Stack } from '@mantine/core';
import { useForm } from 'react-hook-form';

import { FieldRow, FigureRow, FormDialog, MoneyField, TextField } from '@/components';
import { useBooksAction } from '@/providers/queries';
import { useText } from '@/providers/text';
import { formatMoney, moneyText } from '@bahi/core/money';
import {
  adjustmentFormSchema,
  adjustmentFormValues,
  adjustPay,
  type PayRow,
} from '@bahi/core/payroll';

import type { Month } from '@bahi/core/dates';
import type { ReactNode } from 'react';

interface AdjustDialogProps {
  month: Month;
  row: PayRow;
  onClose: () => void;
}

export function AdjustDialog({ month, row, onClose }: AdjustDialogProps): ReactNode {
  const t = useText();
  const { employee, figures, adjustment, recoverable } = row;
  const adjust = useBooksAction(adjustPay);
  const form = useForm({
    resolver: zodResolver(adjustmentFormSchema),
    defaultValues: adjustmentFormValues(adjustment),
  });
  const { control } = form;

  return (
    <FormDialog
      title={employee.name}
      form={form}
      onSave={(values) => adjust(month, employee.id, values)}
      onClose={onClose}
    >
      <Stack gap={4} p="sm" bdrs="md" bg="var(--page)">
        <FigureRow label={t('payroll.figures.earned')} value={formatMoney(figures.earned)} />
        <FigureRow
          label={t('payroll.figures.overtimePay')}
          value={formatMoney(figures.overtimePay)}
        />
        <FigureRow label={t('payroll.advanceOwed')} value={formatMoney(recoverable)} />
      </Stack>
      <FieldRow>
        <MoneyField
          control={control}
          name="bonus"
          label={t('payroll.figures.bonus')}
          data-autofocus
        />
        <MoneyField control={control} name="deduction" label={t('payroll.figures.deduction')} />
        <MoneyField
          control={control}
          name="recovery"
          label={t('payroll.figures.recovery')}
          placeholder={adjustment.recovery === null ? moneyText(figures.recovery) : undefined}
        />
      </FieldRow>
      <TextField control={control} name="note" label={t('common.note')} />
    </FormDialog>
  );
}
