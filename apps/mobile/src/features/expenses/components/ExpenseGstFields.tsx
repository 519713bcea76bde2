import { useWatch } from 'react-hook-form';

import { Pair, SelectField, TextField, ToggleField } from '@/components';
import { useBusiness } from '@/providers/business';
import { useText } from '@/providers/text';
import { GST_RATE_OPTIONS } from '@bahi/core/gst';

import type { ExpenseControl } from './CategoryField';
import type { ReactNode } from 'react';

const RATES = GST_RATE_OPTIONS.filter((rate) => rate.value > 0);

/** Only a regular dealer can claim GST back, so nobody else is asked about it. */
export function ExpenseGstFields({ control }: { control: ExpenseControl }): ReactNode {
  const t = useText();
  const hasGst = useWatch({ control, name: 'hasGst' });
  if (useBusiness().data?.scheme !== 'regular') return null;

  return (
    <>
      <ToggleField control={control} name="hasGst" label={t('expenses.hasGst')} />
      {hasGst && (
        <>
          <Pair>
            <SelectField
              control={control}
              name="gstRate"
              label={t('expenses.gstRate')}
              options={RATES}
            />
            <TextField
              control={control}
              name="billNumber"
              kind="code"
              label={t('expenses.billNumber')}
            />
          </Pair>
          <TextField
            control={control}
            name="supplierGstin"
            kind="code"
            label={t('expenses.supplierGstin')}
          />
          <ToggleField control={control} name="claimsCredit" label={t('expenses.claimsCredit')} />
        </>
      )}
    </>
  );
}
