import { useWatch } from 'react-hook-form';

import { GstinField, StateField, TextField, ToggleField } from '@/components';
import { useText } from '@/providers/text';

import type { PartyFormHandle } from './ContactFields';
import type { ReactNode } from 'react';

export function GstFields({ form }: { form: PartyFormHandle }): ReactNode {
  const t = useText();
  const { control } = form;
  const [type, gstin] = useWatch({ control, name: ['type', 'gstin'] });

  return (
    <>
      <GstinField
        control={control}
        name="gstin"
        onState={(stateCode) => form.setValue('stateCode', stateCode, { shouldValidate: true })}
      />
      {type === 'supplier' && gstin !== '' && (
        <ToggleField
          control={control}
          name="composition"
          label={t('parties.composition')}
          hint={t('parties.compositionHint')}
        />
      )}
      <StateField control={control} name="stateCode" />
      <TextField control={control} name="address" kind="lines" label={t('common.address')} />
    </>
  );
}
