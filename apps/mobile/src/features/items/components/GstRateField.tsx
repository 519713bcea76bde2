import { SelectField } from '@/components';
import { useText } from '@/providers/text';
import { GST_RATE_OPTIONS } from '@bahi/core/gst';

import type { ItemFormProps } from './item-form';
import type { ReactNode } from 'react';

export function GstRateField({ control }: ItemFormProps): ReactNode {
  const t = useText();
  const label = t('items.fields.gstRate');
  return <SelectField control={control} name="gstRate" label={label} options={GST_RATE_OPTIONS} />;
}
