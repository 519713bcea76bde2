import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useFieldArray, useForm } from 'react-hook-form';

import { Button, EmptyState, type Option, Row, Screen, Select, TextField } from '@/components';
import { ItemPicker } from '@/features/item-picker/components/ItemPicker';
import { usePrinterSetup } from '@/features/printing/hooks/usePrinterSetup';
import { useText } from '@/providers/text';
import { labelsFormSchema, STICKER_COUNTS, STICKER_SHEETS } from '@bahi/core/printing';

import { LabelCard } from '../components/LabelCard';
import { type LabelPaper, useLabelPaper, useLabelPrinting } from '../hooks/useLabels';

function usePaperOptions(): Option<LabelPaper>[] {
  const t = useText();
  const [{ device }] = usePrinterSetup();
  const sheets = STICKER_COUNTS.map((count) => ({
    value: count,
    label: t('printing.labels.sheet', { labels: count }),
    hint: `${STICKER_SHEETS[count].width} × ${STICKER_SHEETS[count].height} mm`,
  }));
  if (!device) return sheets;
  return [...sheets, { value: 'roll', label: t('printing.labels.roll'), hint: device.name }];
}

export function LabelsScreen(): ReactNode {
  const t = useText();
  const { itemId } = useLocalSearchParams<{ itemId?: string }>();
  const [isPicking, setPicking] = useState(false);
  const [paper, setPaper] = useLabelPaper();
  const paperOptions = usePaperOptions();
  const { print, share } = useLabelPrinting(paper);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(labelsFormSchema),
    defaultValues: { items: itemId ? [{ itemId, copies: '1' }] : [], used: '' },
  });
  const { fields, append, remove } = useFieldArray({ control, name: 'items' });

  const addItem = { label: t('items.add'), onPress: () => setPicking(true) };
  const footer = fields.length > 0 && (
    <Row gap="sm">
      {paper !== 'roll' && (
        <Button
          fill
          variant="tinted"
          icon="share-social-outline"
          label={t('common.share')}
          onPress={handleSubmit(share)}
        />
      )}
      <Button fill icon="print-outline" label={t('common.print')} onPress={handleSubmit(print)} />
    </Row>
  );

  return (
    <Screen title={t('printing.labels.title')} footer={footer}>
      {fields.length === 0 && (
        <EmptyState
          icon="barcode-outline"
          title={t('printing.labels.none')}
          message={t('printing.labels.noneHint')}
          action={addItem}
        />
      )}
      {fields.map((field, index) => (
        <LabelCard
          key={field.id}
          control={control}
          index={index}
          itemId={field.itemId}
          onRemove={() => remove(index)}
        />
      ))}
      {fields.length > 0 && (
        <>
          <Button variant="tinted" icon="add" {...addItem} />
          <Select
            label={t('printing.labels.paper')}
            options={paperOptions}
            value={paper}
            onChange={setPaper}
          />
          {paper !== 'roll' && (
            <TextField
              control={control}
              name="used"
              kind="digits"
              placeholder="0"
              label={t('printing.labels.used')}
            />
          )}
        </>
      )}
      {isPicking && (
        <ItemPicker
          onPick={(item) => append({ itemId: item.id, copies: '1' }, { shouldFocus: false })}
          onClose={() => setPicking(false)}
        />
      )}
    </Screen>
  );
}
