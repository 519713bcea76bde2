import { type ReactNode, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { errorText, Select } from '@/components';
import { NewBatchFields } from '@/features/items/components/NewBatchFields';
import { useIsOwner } from '@/providers/session';
import { useText } from '@/providers/text';
import { type Bill, expiryWords, inBatch } from '@bahi/core/documents';
import { expiryText, stockLabel } from '@bahi/core/items';
import { dotted } from '@bahi/core/text';

import { useBatchChoices } from '../../hooks/useEditorQueries';

import type { LineForm } from '../../hooks/useLineForm';
import type { Item } from '@bahi/core/records';

interface BatchFieldsProps extends LineForm {
  bill: Bill;
  item: Item;
}

/** A purchase types its batch as the pack prints it. Other bills choose among those there are. */
export function BatchFields({ form, line, rework, bill, item }: BatchFieldsProps): ReactNode {
  const t = useText();
  const isOwner = useIsOwner();
  const { control } = form;
  const [isTyped, setIsTyped] = useState(bill.kind === 'purchaseBill');
  const godownId = useWatch({ control, name: 'godownId' });
  const batches = useBatchChoices(bill, { ...line, godownId });
  const { field, fieldState } = useController({ control, name: 'batchCode' });

  function choose(code: string): void {
    const batch = batches.find((choice) => choice.code === code);
    field.onChange(code);
    form.setValue('expiry', expiryText(batch?.expiry ?? null));
    if (batch) rework((line) => ({ ...inBatch(line, item, batch), autoBatch: false }));
  }

  function typeNew(): void {
    choose('');
    setIsTyped(true);
  }

  if (bill.kind === 'purchaseOrder') return null;
  if (isTyped) {
    return <NewBatchFields control={control} codeName="batchCode" expiryName="expiry" />;
  }
  return (
    <Select
      label={t('items.fields.batch')}
      options={batches.map((batch) => ({
        value: batch.code,
        label: batch.code,
        hint: dotted(stockLabel(t, item, batch.qty), expiryWords(t, batch, bill.date)),
      }))}
      value={field.value}
      placeholder={field.value || undefined}
      error={errorText(fieldState.error)}
      addNew={isOwner ? { label: t('documents.line.newBatch'), onPress: typeNew } : undefined}
      onChange={choose}
    />
  );
}
