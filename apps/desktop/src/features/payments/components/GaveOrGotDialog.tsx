import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import {
  DateField,
  FieldRow,
  FormDialog,
  MoneyField,
  SegmentsField,
  TextField,
} from '@/components';
import { useBooksAction } from '@/providers/queries';
import { useToday } from '@/providers/session';
import { useText } from '@/providers/text';
import {
  type GaveOrGot,
  khataLineFormSchema,
  khataLineFormValues,
  saveKhataLine,
} from '@bahi/core/payments';
import { type Party, PAYMENT_MODES } from '@bahi/core/records';

import type { Saved } from '@bahi/core/books';
import type { ReactNode } from 'react';

interface GaveOrGotDialogProps {
  party: Saved<Party>;
  direction: GaveOrGot;
  onClose: () => void;
}

export function GaveOrGotDialog({ party, direction, onClose }: GaveOrGotDialogProps): ReactNode {
  const t = useText();
  const save = useBooksAction(saveKhataLine);
  const form = useForm({
    resolver: zodResolver(khataLineFormSchema),
    defaultValues: khataLineFormValues(party, direction, useToday()),
  });
  const { control } = form;
  const modes = PAYMENT_MODES.map((value) => ({ value, label: t(`common.modes.${value}`) }));

  return (
    <FormDialog
      title={`${t(`parties.${direction}`)} · ${party.name}`}
      form={form}
      onSave={save}
      onClose={onClose}
    >
      <FieldRow>
        <MoneyField control={control} name="amount" label={t('common.amount')} data-autofocus />
        <DateField control={control} name="date" label={t('common.date')} />
      </FieldRow>
      <SegmentsField
        control={control}
        name="handed"
        label={t(`payments.what.${direction}`)}
        options={[{ value: 'goods', label: t('payments.goods') }, ...modes]}
      />
      <TextField control={control} name="note" label={t('common.note')} />
    </FormDialog>
  );
}
