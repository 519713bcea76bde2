import { type FieldValues, useWatch } from 'react-hook-form';

import { type Bound, type InputProps, Text, TextField } from '@/components';
import { useText } from '@/providers/text';
import { parseQuantity } from '@bahi/core/money';
import { unitLabel } from '@bahi/i18n';

import type { ReactNode } from 'react';

/** A quantity's box, which ends with its unit as that is said after the number typed. */
export function QuantityField<Values extends FieldValues, Output>({
  unit,
  after,
  ...field
}: Bound<Values, Output> & InputProps & { unit: string }): ReactNode {
  const t = useText();
  const typed = useWatch({ control: field.control, name: field.name });
  const ending = (
    <>
      <Text variant="small" tone="secondary">
        {unitLabel(t, unit, parseQuantity(typed) ?? 0)}
      </Text>
      {after}
    </>
  );
  return <TextField {...field} kind="quantity" after={ending} />;
}
