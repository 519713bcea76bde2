import { useWatch } from 'react-hook-form';

import { SelectField } from '@/components';
import { useText } from '@/providers/text';
import { unitOptions } from '@bahi/i18n';

import type { ItemFormProps } from './item-form';
import type { ReactNode } from 'react';

export function UnitField({ control }: ItemFormProps): ReactNode {
  const t = useText();
  const options = unitOptions(t, useWatch({ control, name: 'unit' }));
  const label = t('items.fields.unit');
  return <SelectField control={control} name="unit" label={label} options={options} />;
}
