import { FormSheet, TextField } from '@/components';
import { useText } from '@/providers/text';

import { GodownField } from './GodownField';
import { QuantityField, UnitSwitch } from './QuantityFields';
import { useLineForm } from '../../hooks/useLineForm';

import type { BillLine } from '@bahi/core/documents';
import type { Quantity } from '@bahi/core/money';
import type { Item } from '@bahi/core/records';
import type { ReactNode } from 'react';

interface ReturnLineSheetProps {
  line: BillLine;
  item: Item | null;
  /** In base units. */
  atMost: Quantity | undefined;
  onDone: (line: BillLine) => void;
  onClose: () => void;
}

/** A return keeps its bill's prices, so only how much comes back, and where to, can be changed. */
export function ReturnLineSheet({
  line,
  item,
  atMost,
  onDone,
  onClose,
}: ReturnLineSheetProps): ReactNode {
  const t = useText();
  const lineForm = useLineForm(line, { atMost });
  const { control } = lineForm.form;

  return (
    <FormSheet
      title={line.name}
      form={lineForm.form}
      onDone={(entered) => onDone({ ...entered, key: line.key })}
      onClose={onClose}
    >
      <UnitSwitch {...lineForm} item={item} />
      <QuantityField {...lineForm} />
      {line.godownId !== null && <GodownField control={control} name="godownId" />}
      <TextField control={control} name="note" label={t('common.note')} />
    </FormSheet>
  );
}
