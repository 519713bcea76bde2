import { Segments, TextField } from '@/components';
import { useText } from '@/providers/text';
import { inUnit } from '@bahi/core/documents';
import { unitsOf } from '@bahi/core/items';
import { unitLabel } from '@bahi/i18n';

import type { LineForm } from '../../hooks/useLineForm';
import type { Item } from '@bahi/core/records';
import type { ReactNode } from 'react';

/** Shows nothing for an item that has only one unit. */
export function UnitSwitch({ line, rework, item }: LineForm & { item: Item | null }): ReactNode {
  const t = useText();
  if (!item?.altUnit) return null;
  return (
    <Segments
      options={unitsOf(item).map(({ unit }) => ({ value: unit, label: unitLabel(t, unit) }))}
      value={line.unit}
      onChange={(unit) => rework((line) => inUnit(line, item, unit))}
    />
  );
}

export function QuantityField({ form, line }: LineForm): ReactNode {
  const t = useText();
  return (
    <TextField
      control={form.control}
      name="qty"
      kind="quantity"
      label={t('common.quantity')}
      suffix={unitLabel(t, line.unit)}
      autoFocus={line.name !== ''}
    />
  );
}
