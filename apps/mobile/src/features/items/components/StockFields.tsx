import { useWatch } from 'react-hook-form';

import { Pair, ToggleField } from '@/components';
import { useText } from '@/providers/text';

import { NewBatchFields } from './NewBatchFields';
import { QuantityField } from './QuantityField';

import type { ItemFormProps } from './item-form';
import type { ReactNode } from 'react';

type StockFieldsProps = ItemFormProps & { takesOpening: boolean };

export function StockFields({ control, takesOpening }: StockFieldsProps): ReactNode {
  const t = useText();
  const [unit, altUnit, perAltUnit] = useWatch({
    control,
    name: ['unit', 'altUnit', 'pricedPerAltUnit'],
  });
  return (
    <Pair>
      {takesOpening && (
        <QuantityField
          control={control}
          name="openingQty"
          label={t('items.fields.opening')}
          hint={t('items.hints.opening')}
          unit={(perAltUnit && altUnit) || unit}
        />
      )}
      <QuantityField
        control={control}
        name="reorderLevel"
        label={t('items.fields.reorderLevel')}
        hint={t('items.hints.reorderLevel')}
        unit={unit}
      />
    </Pair>
  );
}

export function BatchFields({ control, takesOpening }: StockFieldsProps): ReactNode {
  const t = useText();
  const [tracked, openingQty] = useWatch({ control, name: ['batchTracked', 'openingQty'] });
  return (
    <>
      <ToggleField control={control} name="batchTracked" label={t('items.fields.batchTracked')} />
      {takesOpening && tracked && openingQty !== '' && (
        <NewBatchFields control={control} codeName="openingBatch" expiryName="openingExpiry" />
      )}
    </>
  );
}
