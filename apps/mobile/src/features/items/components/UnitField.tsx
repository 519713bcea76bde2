import { useWatch } from 'react-hook-form';

import { type Option, SelectField } from '@/components';
import { useText } from '@/providers/text';
import { UNITS } from '@bahi/core/gst';

import type { ItemFormProps } from './item-form';
import type { ReactNode } from 'react';

/** An imported item may have a unit that is not one of ours. */
export function unitOptions(chosen: string): Option<string>[] {
  const units = chosen === '' || UNITS.includes(chosen) ? UNITS : [chosen, ...UNITS];
  return units.map((unit) => ({ value: unit, label: unit }));
}

export function UnitField({ control }: ItemFormProps): ReactNode {
  const t = useText();
  const options = unitOptions(useWatch({ control, name: 'unit' }));
  const label = t('items.fields.unit');
  return <SelectField control={control} name="unit" label={label} options={options} />;
}
