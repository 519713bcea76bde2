import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { FormSheet, Pair, SelectField, TextField, ToggleField } from '@/components';
import { useText } from '@/providers/text';
import {
  detailsFormSchema,
  detailsFormValues,
  hasPlaceOfSupply,
  mayClaimCredit,
} from '@bahi/core/documents';
import { stateOptions } from '@bahi/i18n';

import { GodownField } from './GodownField';

import type { BillSheetProps } from './TotalSheets';
import type { ReactNode } from 'react';

export function DetailsSheet({ bill, change, onClose }: BillSheetProps): ReactNode {
  const t = useText();
  const form = useForm({
    resolver: zodResolver(detailsFormSchema(bill)),
    defaultValues: detailsFormValues(bill),
  });
  const { control } = form;

  return (
    <FormSheet
      title={t('common.moreDetails')}
      form={form}
      onDone={(next) => change(() => next)}
      onClose={onClose}
    >
      {hasPlaceOfSupply(bill) && !bill.returnable && (
        <SelectField
          control={control}
          name="placeOfSupply"
          label={t('documents.details.placeOfSupply')}
          options={stateOptions(t)}
        />
      )}
      {mayClaimCredit(bill) && (
        <ToggleField
          control={control}
          name="claimsCredit"
          label={t('documents.details.claimsCredit')}
        />
      )}
      <GodownField control={control} name="godownId" />
      {bill.party && (
        <TextField
          control={control}
          name="address"
          kind="lines"
          label={t('documents.details.address')}
        />
      )}
      <TextField
        control={control}
        name="deliveryAddress"
        kind="lines"
        label={t('documents.details.deliveryAddress')}
      />
      <Pair>
        <TextField
          control={control}
          name="vehicleNumber"
          kind="code"
          label={t('documents.details.vehicleNumber')}
        />
        <TextField
          control={control}
          name="ewayBillNumber"
          kind="digits"
          label={t('documents.details.ewayBillNumber')}
        />
      </Pair>
      <TextField control={control} name="notes" kind="lines" label={t('common.note')} />
      <TextField control={control} name="terms" kind="lines" label={t('documents.details.terms')} />
    </FormSheet>
  );
}
