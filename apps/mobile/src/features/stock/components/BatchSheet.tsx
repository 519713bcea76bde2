import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { Button, Sheet, showToast, TextField } from '@/components';
import { ExpiryField } from '@/features/items/components/ExpiryField';
import { useBooksAction } from '@/providers/queries';
import { useText } from '@/providers/text';
import { batchFormSchema, batchFormValues, type StockedBatch, updateBatch } from '@bahi/core/stock';

import type { ReactNode } from 'react';

interface BatchSheetProps {
  batch: StockedBatch;
  onClose: () => void;
}

export function BatchSheet({ batch, onClose }: BatchSheetProps): ReactNode {
  const t = useText();
  const update = useBooksAction(updateBatch);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(batchFormSchema),
    defaultValues: batchFormValues(batch),
  });

  const save = handleSubmit(async (changes) => {
    await update(batch.id, changes);
    showToast(t('common.saved'));
    onClose();
  });

  return (
    <Sheet
      title={batch.code}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      <ExpiryField control={control} name="expiry" />
      <TextField control={control} name="mrp" kind="money" label={t('items.fields.mrp')} />
    </Sheet>
  );
}
