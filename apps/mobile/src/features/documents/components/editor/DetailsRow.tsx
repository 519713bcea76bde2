import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';

import { FormSheet, Menu, MenuRow, Pair, SelectField, TextField, ToggleField } from '@/components';
import { useText } from '@/providers/text';
import {
  detailsFormSchema,
  detailsFormValues,
  type Editing,
  hasPlaceOfSupply,
  mayClaimCredit,
} from '@bahi/core/documents';
import { dotted } from '@bahi/core/text';
import { stateLabel, stateOptions } from '@bahi/i18n';

import { useGodownOptions } from '../../hooks/useEditorQueries';

import type { BillSheetProps } from './TotalSheets';

function DetailsSheet({ bill, change, onClose }: BillSheetProps): ReactNode {
  const t = useText();
  const godowns = useGodownOptions();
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
      {godowns.length > 0 && (
        <SelectField
          control={control}
          name="godownId"
          label={t('documents.line.godown')}
          options={godowns}
        />
      )}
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

/** Leads to what most bills leave as it is. */
export function DetailsRow(editing: Editing): ReactNode {
  const t = useText();
  const [open, setOpen] = useState(false);
  const { bill } = editing;
  const place = `${t('documents.details.placeOfSupply')}: ${stateLabel(t, bill.placeOfSupply)}\n`;
  const filledIn = dotted(
    bill.deliveryAddress,
    bill.vehicleNumber,
    bill.ewayBillNumber,
    bill.notes,
  );

  return (
    <>
      <Menu>
        <MenuRow
          icon="options-outline"
          label={t('common.moreDetails')}
          hint={(hasPlaceOfSupply(bill) ? place : '') + (filledIn || t('documents.details.hint'))}
          onPress={() => setOpen(true)}
        />
      </Menu>
      {open && <DetailsSheet {...editing} onClose={() => setOpen(false)} />}
    </>
  );
}
