import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';

import {
  confirm,
  DateField,
  FieldRow,
  FormDialog,
  GstinField,
  LinesField,
  LoadedDialog,
  MoneyField,
  SegmentsField,
  StateField,
  TextField,
  ToggleField,
} from '@/components';
import { useBooksAction, useBooksQuery } from '@/providers/queries';
import { useBooks, useIsOwner } from '@/providers/session';
import { useText } from '@/providers/text';
import { getRecord } from '@bahi/core/books';
import {
  BALANCE_SIDES,
  findTwin,
  newPartyFormValues,
  PARTY_TYPES,
  partyFormSchema,
  partyFormValues,
  type PartyFormValues,
  type PartyType,
  saveParty,
  usualSide,
} from '@bahi/core/parties';

import type { Saved } from '@bahi/core/books';
import type { Party } from '@bahi/core/records';
import type { ReactNode } from 'react';

interface PartyFormProps {
  /** Without one, the party is new. */
  id?: string;
  onSaved?: (party: Saved<Party>) => unknown;
  onClose: () => void;
}

function PartyForm({
  id,
  values,
  ...dialog
}: PartyFormProps & { values: PartyFormValues }): ReactNode {
  const t = useText();
  const books = useBooks();
  const isOwner = useIsOwner();
  const save = useBooksAction(saveParty);
  const form = useForm({ resolver: zodResolver(partyFormSchema), defaultValues: values });
  const { control } = form;
  const [type, gstin] = useWatch({ control, name: ['type', 'gstin'] });

  async function confirmIfTwin(party: Party): Promise<boolean> {
    const twin = !id && (await findTwin(books, party));
    if (!twin) return true;
    return confirm({
      title: t('parties.twin.title'),
      message: t('parties.twin.message', twin),
      confirmLabel: t('common.add'),
    });
  }

  function suggestSide(chosen: PartyType): void {
    if (form.getValues('openingAmount') === '') form.setValue('openingSide', usualSide(chosen));
  }

  return (
    <FormDialog
      {...dialog}
      title={id ? values.name : t(`parties.add.${type}`)}
      size={760}
      form={form}
      beforeSave={confirmIfTwin}
      onSave={(party) => save(party, id)}
    >
      <FieldRow>
        <TextField control={control} name="name" label={t('common.name')} data-autofocus />
        <TextField control={control} name="phone" type="tel" label={t('common.phone')} />
      </FieldRow>
      <FieldRow>
        <GstinField
          control={control}
          name="gstin"
          onState={(code) => form.setValue('stateCode', code, { shouldValidate: true })}
        />
        <StateField control={control} name="stateCode" />
      </FieldRow>
      {type === 'supplier' && gstin !== '' && (
        <ToggleField
          control={control}
          name="composition"
          label={t('parties.composition')}
          description={t('parties.compositionHint')}
        />
      )}
      <LinesField control={control} name="address" label={t('common.address')} />
      {isOwner && (
        <>
          <FieldRow>
            <MoneyField
              control={control}
              name="openingAmount"
              label={t('parties.openingBalance')}
            />
            <SegmentsField
              control={control}
              name="openingSide"
              label={t('parties.balance')}
              options={BALANCE_SIDES.map((value) => ({ value, label: t(`common.${value}`) }))}
            />
            <DateField control={control} name="openingDate" label={t('parties.openingDate')} />
          </FieldRow>
          <FieldRow>
            <SegmentsField
              control={control}
              name="type"
              label={t('reports.columns.type')}
              options={PARTY_TYPES.map((value) => ({ value, label: t(`parties.types.${value}`) }))}
              onChosen={suggestSide}
            />
            <TextField control={control} name="creditDays" label={t('parties.creditDays')} />
            <MoneyField
              control={control}
              name="creditLimit"
              label={t('parties.creditLimit')}
              disabled={type !== 'customer'}
            />
          </FieldRow>
        </>
      )}
    </FormDialog>
  );
}

export function PartyDialog({
  type,
  searched,
  ...props
}: PartyFormProps & { type: PartyType; searched?: string }): ReactNode {
  const { id, onClose } = props;
  const query = useBooksQuery(['partyForm', id, type, searched], async (books) =>
    id
      ? partyFormValues(await getRecord(books, 'party', id))
      : newPartyFormValues(books, type, searched),
  );
  return (
    <LoadedDialog query={query} onClose={onClose}>
      {(values) => <PartyForm {...props} values={values} />}
    </LoadedDialog>
  );
}
