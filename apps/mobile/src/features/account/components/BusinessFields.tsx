import { Controller, type UseFormReturn, useWatch } from 'react-hook-form';

import {
  GstinField,
  Pair,
  Section,
  SelectField,
  StateField,
  TextField,
  ToggleField,
} from '@/components';
import { useText } from '@/providers/text';
import { SHOP_TYPES } from '@bahi/core/records';

import { PictureInput } from './PictureInput';

import type { BusinessForm, BusinessFormValues } from '@bahi/core/business';
import type { ReactNode } from 'react';

const PICTURES = ['logo', 'signature'] as const;

interface BusinessFieldsProps {
  form: UseFormReturn<BusinessFormValues, unknown, BusinessForm>;
  underShopType?: ReactNode;
}

export function BusinessFields({ form, underShopType }: BusinessFieldsProps): ReactNode {
  const t = useText();
  const { control } = form;
  const isRegistered = !!useWatch({ control, name: 'gstin' });
  const shopTypes = SHOP_TYPES.map((type) => ({
    value: type,
    label: t(`catalogues.shopTypes.${type}`),
  }));

  function pictureField(name: 'logo' | 'signature'): ReactNode {
    return (
      <Controller
        key={name}
        control={control}
        name={name}
        render={({ field }) => (
          <PictureInput
            label={t(`account.business.${name}`)}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
    );
  }

  return (
    <>
      <TextField control={control} name="name" kind="name" label={t('account.business.name')} />
      <SelectField
        control={control}
        name="shopType"
        label={t('account.business.shopType')}
        options={shopTypes}
      />
      {underShopType}
      <GstinField
        control={control}
        name="gstin"
        hint={isRegistered ? undefined : t('account.business.gstinHint')}
        onState={(stateCode) => form.setValue('stateCode', stateCode, { shouldValidate: true })}
      />
      {isRegistered && (
        <ToggleField
          control={control}
          name="composition"
          label={t('account.business.composition')}
          hint={t('account.business.compositionHint')}
        />
      )}
      <StateField control={control} name="stateCode" />
      <TextField control={control} name="address" kind="lines" label={t('common.address')} />
      <Section title={t('account.business.onBills')}>
        <TextField control={control} name="phone" kind="phone" label={t('common.phone')} />
        <TextField
          control={control}
          name="upiId"
          kind="handle"
          label={t('account.business.upiId')}
          hint={t('account.business.upiHint')}
        />
        <Pair>{PICTURES.map(pictureField)}</Pair>
      </Section>
    </>
  );
}
