import { useWatch } from 'react-hook-form';

import { ChipsField, Pair, SelectField } from '@/components';
import { useText } from '@/providers/text';
import { unitLabel, unitOptions } from '@bahi/i18n';

import { QuantityField } from './QuantityField';

import type { ItemFormProps } from './item-form';
import type { ReactNode } from 'react';

export function SecondUnitFields({ control }: ItemFormProps): ReactNode {
  const t = useText();
  const [unit, altUnit] = useWatch({ control, name: ['unit', 'altUnit'] });
  const hasOne = altUnit !== '';

  return (
    <>
      <Pair>
        <SelectField
          control={control}
          name="altUnit"
          label={t('items.fields.altUnit')}
          hint={hasOne ? undefined : t('items.hints.altUnit')}
          options={[{ value: '', label: t('items.none') }, ...unitOptions(t, altUnit)]}
        />
        {hasOne && (
          <QuantityField
            control={control}
            name="altFactor"
            label={t('items.fields.altFactor', { unit: unitLabel(t, altUnit) })}
            unit={unit}
          />
        )}
      </Pair>
      {hasOne && (
        <ChipsField
          control={control}
          name="pricedPerAltUnit"
          label={t('items.fields.pricedPer')}
          options={[
            { value: false, label: unitLabel(t, unit) },
            { value: true, label: unitLabel(t, altUnit) },
          ]}
        />
      )}
    </>
  );
}
