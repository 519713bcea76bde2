import { SelectField } from '@/components';
import { useText } from '@/providers/text';
import { GST_RATES } from '@bahi/core/gst';
import { formatPercent } from '@bahi/core/money';

import type { ItemFormProps } from './item-form';
import type { ReactNode } from 'react';

const RATE_OPTIONS = GST_RATES.map((rate) => ({ value: rate, label: formatPercent(rate) }));

export function GstRateField({ control }: ItemFormProps): ReactNode {
  const t = useText();
  const label = t('items.fields.gstRate');
  return <SelectField control={control} name="gstRate" label={label} options={RATE_OPTIONS} />;
}
