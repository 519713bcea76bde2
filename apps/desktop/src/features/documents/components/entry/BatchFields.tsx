import { Group } from '@mantine/core';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { Button, FieldRow, SelectField, TextField } from '@/components';
import { useIsOwner } from '@/providers/session';
import { useText } from '@/providers/text';
import { type Bill, expiryWords, inBatch } from '@bahi/core/documents';
import { expiryText, stockLabel } from '@bahi/core/items';
import { dotted } from '@bahi/core/text';

import { useBatchChoices } from '../../hooks/useEntryQueries';

import type { LineForm } from '../../hooks/useLineForm';
import type { Item } from '@bahi/core/records';

/** A purchase types its batch as the pack prints it. Other bills choose among those there are. */
export function BatchFields({
  form,
  line,
  rework,
  bill,
  item,
}: LineForm & { bill: Bill; item: Item }): ReactNode {
  const t = useText();
  const isOwner = useIsOwner();
  const { control } = form;
  const [isNew, setIsNew] = useState(false);
  const godownId = useWatch({ control, name: 'godownId' });
  const batches = useBatchChoices(bill, { ...line, godownId });

  function choose(code: string): void {
    const batch = batches.find((choice) => choice.code === code);
    form.setValue('expiry', expiryText(batch?.expiry ?? null));
    if (batch) rework((line) => ({ ...inBatch(line, item, batch), autoBatch: false }));
  }

  function typeNew(): void {
    form.setValue('batchCode', '');
    form.setValue('expiry', '');
    setIsNew(true);
  }

  if (bill.kind === 'purchaseOrder') return null;
  if (bill.kind === 'purchaseBill' || isNew) {
    return (
      <FieldRow>
        <TextField
          control={control}
          name="batchCode"
          label={t('items.fields.batch')}
          autoFocus={isNew}
        />
        <TextField
          control={control}
          name="expiry"
          label={t('items.fields.expiry')}
          description={t('items.hints.expiry')}
        />
      </FieldRow>
    );
  }

  const options = batches.map((batch) => ({
    value: batch.code,
    label: dotted(batch.code, stockLabel(t, item, batch.qty), expiryWords(t, batch, bill.date)),
  }));
  return (
    <Group gap="xs" align="flex-end">
      <SelectField
        flex={1}
        control={control}
        name="batchCode"
        label={t('items.fields.batch')}
        options={options}
        onChosen={choose}
      />
      {isOwner && <Button variant="light" label={t('documents.line.newBatch')} onClick={typeNew} />}
    </Group>
  );
}
