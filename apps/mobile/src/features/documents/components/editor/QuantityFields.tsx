import { Segments, TextField, useIsNarrow } from '@/components';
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

/** On a narrow screen a long unit would crowd out the digits, so it joins the label. */
export function QuantityField({ form, line }: LineForm): ReactNode {
  const t = useText();
  const isNarrow = useIsNarrow();
  const quantity = t('common.quantity');
  const unit = unitLabel(t, line.unit, line.qty);
  return (
    <TextField
      control={form.control}
      name="qty"
      kind="quantity"
      label={isNarrow ? `${quantity} (${unit})` : quantity}
      aria-label={quantity}
      suffix={isNarrow ? undefined : unit}
      autoFocus={line.name !== ''}
    />
  );
}
