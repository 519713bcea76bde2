import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { FieldRow, LinesField, SelectField, TextField, ToggleField } from '@/components';
import { useText } from '@/providers/text';
import {
  detailsFormSchema,
  detailsFormValues,
  hasPlaceOfSupply,
  mayClaimCredit,
} from '@bahi/core/documents';
import { stateOptions } from '@bahi/i18n';

import { type BillDialogProps, EntryDialog } from './EntryDialog';
import { useGodownOptions } from '../../hooks/useEntryQueries';

import type { ReactNode } from 'react';

/** What most bills leave as it is. */
export function DetailsDialog({ bill, change, onClose }: BillDialogProps): ReactNode {
  const t = useText();
  const godowns = useGodownOptions();
  const form = useForm({
    resolver: zodResolver(detailsFormSchema(bill)),
    defaultValues: detailsFormValues(bill),
  });
  const { control } = form;

  return (
    <EntryDialog
      title={t('common.moreDetails')}
      form={form}
      onDone={(next) => change(() => next)}
      onClose={onClose}
    >
      <FieldRow>
        <TextField
          data-autofocus
          control={control}
          name="vehicleNumber"
          label={t('documents.details.vehicleNumber')}
        />
        <TextField
          control={control}
          name="ewayBillNumber"
          inputMode="numeric"
          label={t('documents.details.ewayBillNumber')}
        />
      </FieldRow>
      <FieldRow>
        {hasPlaceOfSupply(bill) && !bill.returnable && (
          <SelectField
            control={control}
            name="placeOfSupply"
            label={t('documents.details.placeOfSupply')}
            options={stateOptions(t)}
          />
        )}
        {godowns.length > 0 && (
          <SelectField
            control={control}
            name="godownId"
            label={t('documents.line.godown')}
            options={godowns}
          />
        )}
      </FieldRow>
      {mayClaimCredit(bill) && (
        <ToggleField
          control={control}
          name="claimsCredit"
          label={t('documents.details.claimsCredit')}
        />
      )}
      <FieldRow>
        {bill.party && (
          <LinesField control={control} name="address" label={t('documents.details.address')} />
        )}
        <LinesField
          control={control}
          name="deliveryAddress"
          label={t('documents.details.deliveryAddress')}
        />
      </FieldRow>
      <FieldRow>
        <LinesField control={control} name="notes" label={t('common.note')} />
        <LinesField control={control} name="terms" label={t('documents.details.terms')} />
      </FieldRow>
    </EntryDialog>
  );
}
