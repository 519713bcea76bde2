import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { Button, DateField, Sheet, showToast, TextField } from '@/components';
import { useBooksAction } from '@/providers/queries';
import { useText } from '@/providers/text';
import {
  correctOpeningStock,
  openingFormSchema,
  openingFormValues,
  type StockEntry,
  type StockEntryLine,
} from '@bahi/core/stock';
import { unitLabel } from '@bahi/i18n';

import type { ReactNode } from 'react';

interface OpeningSheetProps {
  entry: StockEntry;
  line: StockEntryLine;
  onClose: () => void;
}

export function OpeningSheet({ entry, line, onClose }: OpeningSheetProps): ReactNode {
  const t = useText();
  const correct = useBooksAction(correctOpeningStock);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(openingFormSchema),
    defaultValues: openingFormValues({ date: entry.date, qty: line.qty }),
  });

  const save = handleSubmit(async (changes) => {
    await correct(entry.id, changes);
    showToast(t('common.saved'));
    onClose();
  });

  return (
    <Sheet
      title={t('stock.entries.openingStock')}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      <TextField
        control={control}
        name="qty"
        kind="quantity"
        label={t('common.quantity')}
        suffix={unitLabel(t, line.item.unit)}
      />
      <TextField
        control={control}
        name="cost"
        kind="money"
        label={t('stock.cost')}
        hint={t('stock.sameCostHint')}
      />
      <DateField control={control} name="date" label={t('common.date')} />
    </Sheet>
  );
}
