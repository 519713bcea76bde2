import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { DateField, FormSheet, showToast, TextField } from '@/components';
import { QuantityField } from '@/features/items/components/QuantityField';
import { useBooksAction } from '@/providers/queries';
import { useText } from '@/providers/text';
import {
  correctOpeningStock,
  type OpeningChanges,
  openingFormSchema,
  openingFormValues,
  type StockEntry,
  type StockEntryLine,
} from '@bahi/core/stock';

import type { ReactNode } from 'react';

interface OpeningSheetProps {
  entry: StockEntry;
  line: StockEntryLine;
  onClose: () => void;
}

export function OpeningSheet({ entry, line, onClose }: OpeningSheetProps): ReactNode {
  const t = useText();
  const correct = useBooksAction(correctOpeningStock);
  const form = useForm({
    resolver: zodResolver(openingFormSchema),
    defaultValues: openingFormValues({ date: entry.date, qty: line.qty }),
  });
  const { control } = form;

  async function save(changes: OpeningChanges): Promise<void> {
    await correct(entry.id, changes);
    showToast(t('common.saved'));
  }

  return (
    <FormSheet
      title={t('stock.entries.openingStock')}
      form={form}
      doneLabel={t('common.save')}
      onDone={save}
      onClose={onClose}
    >
      <QuantityField
        control={control}
        name="qty"
        label={t('common.quantity')}
        unit={line.item.unit}
      />
      <TextField
        control={control}
        name="cost"
        kind="money"
        label={t('stock.cost')}
        hint={t('stock.sameCostHint')}
      />
      <DateField control={control} name="date" label={t('common.date')} />
    </FormSheet>
  );
}
