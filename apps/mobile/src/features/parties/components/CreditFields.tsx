import { useWatch } from 'react-hook-form';

import { ChipsField, DateField, Pair, TextField } from '@/components';
import { useText } from '@/providers/text';
import { BALANCE_SIDES } from '@bahi/core/parties';

import type { PartyFormHandle } from './ContactFields';
import type { ReactNode } from 'react';

export function CreditFields({ form: { control } }: { form: PartyFormHandle }): ReactNode {
  const t = useText();
  const [type, openingAmount] = useWatch({ control, name: ['type', 'openingAmount'] });
  const hasOpening = openingAmount !== '';
  const sides = BALANCE_SIDES.map((value) => ({ value, label: t(`common.${value}`) }));

  return (
    <>
      <Pair>
        <TextField
          control={control}
          name="openingAmount"
          kind="money"
          label={t('parties.openingBalance')}
        />
        <DateField control={control} name="openingDate" label={t('parties.openingDate')} />
      </Pair>
      {hasOpening && (
        <ChipsField
          control={control}
          name="openingSide"
          label={t('parties.balance')}
          options={sides}
        />
      )}
      <Pair>
        {type === 'customer' && (
          <TextField
            control={control}
            name="creditLimit"
            kind="money"
            label={t('parties.creditLimit')}
          />
        )}
        <TextField
          control={control}
          name="creditDays"
          kind="digits"
          label={t('parties.creditDays')}
        />
      </Pair>
    </>
  );
}
