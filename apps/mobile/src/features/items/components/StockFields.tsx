import { useWatch } from 'react-hook-form';

import { Pair, TextField, ToggleField } from '@/components';
import { useText } from '@/providers/text';
import { unitLabel } from '@bahi/i18n';

import { NewBatchFields } from './NewBatchFields';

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
        <TextField
          control={control}
          name="openingQty"
          kind="quantity"
          label={t('items.fields.opening')}
          hint={t('items.hints.opening')}
          suffix={unitLabel(t, (perAltUnit && altUnit) || unit)}
        />
      )}
      <TextField
        control={control}
        name="reorderLevel"
        kind="quantity"
        label={t('items.fields.reorderLevel')}
        hint={t('items.hints.reorderLevel')}
        suffix={unitLabel(t, unit)}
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
