import { type ReactNode, useState } from 'react';

import { Chips, Select } from '@/components';
import { useIsOwner } from '@/providers/session';
import { useText } from '@/providers/text';
import { type Bill, type BillLine, expiryWords, inBatch, inUnit } from '@bahi/core/documents';
import { stockLabel, unitsOf } from '@bahi/core/items';
import { dotted } from '@bahi/core/text';
import { unitLabel } from '@bahi/i18n';

import { NewBatchSheet } from './NewBatchSheet';
import { useLineChoices } from '../hooks/useLineChoices';

interface LineChoicesProps {
  cart: Bill;
  line: BillLine;
  onChange: (line: BillLine) => void;
}

/** A line's unit and batch, for an item that has a choice of them. */
export function LineChoices({ cart, line, onChange }: LineChoicesProps): ReactNode {
  const t = useText();
  const isOwner = useIsOwner();
  const [naming, setNaming] = useState(false);
  const { item, batches = [] } = useLineChoices(cart, line).data ?? {};
  if (!item) return null;

  function chooseBatch(id: string): void {
    const batch = batches.find((each) => each.id === id);
    if (item && batch) onChange({ ...inBatch(line, item, batch), autoBatch: undefined });
  }

  const newBatch = { label: t('documents.line.newBatch'), onPress: () => setNaming(true) };

  return (
    <>
      {item.altUnit && (
        <Chips
          label={t('items.fields.unit')}
          options={unitsOf(item).map(({ unit }) => ({ value: unit, label: unitLabel(t, unit) }))}
          value={line.unit}
          onChange={(unit) => onChange(inUnit(line, item, unit))}
        />
      )}
      {item.batchTracked && (isOwner || batches.length > 0) && (
        <Select
          label={t('items.fields.batch')}
          options={batches.map(({ id, code, expiry, qty }) => ({
            value: id,
            label: dotted(code, expiryWords(t, { expiry }, cart.date)),
            hint: t('counter.picker.inStock', { stock: stockLabel(t, item, qty) }),
          }))}
          value={line.batch?.id}
          placeholder={line.batch?.code}
          addNew={isOwner ? newBatch : undefined}
          onChange={chooseBatch}
        />
      )}
      {naming && <NewBatchSheet line={line} onDone={onChange} onClose={() => setNaming(false)} />}
    </>
  );
}
