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
  modeOptions,
  saveKhataLine,
} from '@bahi/core/payments';

import type { Saved } from '@bahi/core/books';
import type { Party } from '@bahi/core/records';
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
        options={[{ value: 'goods', label: t('payments.goods') }, ...modeOptions(t)]}
      />
      <TextField control={control} name="note" label={t('common.note')} />
    </FormDialog>
  );
}
