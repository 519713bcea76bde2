import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { FormSheet, showToast, TextField } from '@/components';
import { ExpiryField } from '@/features/items/components/ExpiryField';
import { useBooksAction } from '@/providers/queries';
import { useText } from '@/providers/text';
import {
  type BatchChanges,
  batchFormSchema,
  batchFormValues,
  type StockedBatch,
  updateBatch,
} from '@bahi/core/stock';

import type { ReactNode } from 'react';

interface BatchSheetProps {
  batch: StockedBatch;
  onClose: () => void;
}

export function BatchSheet({ batch, onClose }: BatchSheetProps): ReactNode {
  const t = useText();
  const update = useBooksAction(updateBatch);
  const form = useForm({
    resolver: zodResolver(batchFormSchema),
    defaultValues: batchFormValues(batch),
  });

  async function save(changes: BatchChanges): Promise<void> {
    await update(batch.id, changes);
    showToast(t('common.saved'));
  }

  return (
    <FormSheet
      title={`${t('stock.batch')} ${batch.code}`}
      form={form}
      doneLabel={t('common.save')}
      onDone={save}
      onClose={onClose}
    >
      <ExpiryField control={form.control} name="expiry" />
      <TextField control={form.control} name="mrp" kind="money" label={t('items.fields.mrp')} />
    </FormSheet>
  );
}
