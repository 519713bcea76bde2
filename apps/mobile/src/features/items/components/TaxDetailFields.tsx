import { useWatch } from 'react-hook-form';

import { ChipsField, ToggleField } from '@/components';
import { useText } from '@/providers/text';
import { ZERO_TREATMENTS } from '@bahi/core/items';

import type { ItemFormProps } from './item-form';
import type { ReactNode } from 'react';

/** The finer points of an item's GST, which few items need. */
export function TaxDetailFields({ control }: ItemFormProps): ReactNode {
  const t = useText();
  const gstRate = useWatch({ control, name: 'gstRate' });

  return (
    <>
      {gstRate === 0 && (
        <ChipsField
          control={control}
          name="zeroTreatment"
          label={t('items.fields.zeroTreatment')}
          options={ZERO_TREATMENTS.map((value) => ({
            value,
            label: t(`items.treatments.${value}`),
          }))}
        />
      )}
      <ToggleField
        control={control}
        name="apparel"
        label={t('items.fields.apparel')}
        hint={t('items.hints.apparel')}
      />
    </>
  );
}
