import { type UseFormReturn, useWatch } from 'react-hook-form';

import {
  FieldRow,
  GstinField,
  LinesField,
  SelectField,
  StateField,
  TextField,
  ToggleField,
} from '@/components';
import { useText } from '@/providers/text';
import { SHOP_TYPES } from '@bahi/core/records';

import { PictureField } from './PictureField';

import type { BusinessForm, BusinessFormValues } from '@bahi/core/business';
import type { ReactNode } from 'react';

export type BusinessFormHandle = UseFormReturn<BusinessFormValues, unknown, BusinessForm>;

export function BusinessFields({
  form: { control, setValue },
}: {
  form: BusinessFormHandle;
}): ReactNode {
  const t = useText();
  const gstin = useWatch({ control, name: 'gstin' });

  return (
    <>
      <FieldRow>
        <TextField
          control={control}
          name="name"
          label={t('account.business.name')}
          data-autofocus
        />
        <SelectField
          control={control}
          name="shopType"
          label={t('account.business.shopType')}
          options={SHOP_TYPES.map((value) => ({
            value,
            label: t(`catalogues.shopTypes.${value}`),
          }))}
        />
      </FieldRow>
      <FieldRow>
        <GstinField
          control={control}
          name="gstin"
          description={t('account.business.gstinHint')}
          onState={(code) => setValue('stateCode', code, { shouldValidate: true })}
        />
        <StateField control={control} name="stateCode" />
      </FieldRow>
      {gstin && (
        <ToggleField
          control={control}
          name="composition"
          label={t('account.business.composition')}
          description={t('account.business.compositionHint')}
        />
      )}
      <LinesField control={control} name="address" label={t('common.address')} />
      <FieldRow>
        <TextField control={control} name="phone" type="tel" label={t('common.phone')} />
        <TextField
          control={control}
          name="upiId"
          label={t('account.business.upiId')}
          description={t('account.business.upiHint')}
        />
      </FieldRow>
      <FieldRow>
        <PictureField control={control} name="logo" />
        <PictureField control={control} name="signature" />
      </FieldRow>
    </>
  );
}
