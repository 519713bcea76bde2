import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { FormScreen, LoadedScreen, Segments } from '@/components';
import { useEditedId } from '@/navigation/useRouteId';
import { useBooksAction } from '@/providers/queries';
import { useIsOwner } from '@/providers/session';
import { useText } from '@/providers/text';
import {
  PARTY_TYPES,
  partyFormSchema,
  type PartyFormValues,
  type PartyType,
  saveParty,
  usualSide,
} from '@bahi/core/parties';

import { ContactFields } from '../components/ContactFields';
import { CreditFields } from '../components/CreditFields';
import { GstFields } from '../components/GstFields';
import { useConfirmNewParty } from '../hooks/useConfirmNewParty';
import { usePartyFormValues } from '../hooks/usePartyFormValues';

import type { ReactNode } from 'react';

const typeParam = z.enum(PARTY_TYPES).catch('customer');

function openKhata({ id }: { id: string }): void {
  router.replace(`/party/${id}`);
}

function PartyForm({ id, values }: { id?: string; values: PartyFormValues }): ReactNode {
  const t = useText();
  const isOwner = useIsOwner();
  const form = useForm({ resolver: zodResolver(partyFormSchema), defaultValues: values });
  const type = useWatch({ control: form.control, name: 'type' });
  const save = useBooksAction(saveParty);
  const confirmNew = useConfirmNewParty();
  const types = PARTY_TYPES.map((value) => ({ value, label: t(`parties.types.${value}`) }));

  function changeType(next: PartyType): void {
    form.setValue('type', next, { shouldDirty: true });
    if (form.getValues('openingAmount') === '') form.setValue('openingSide', usualSide(next));
  }

  return (
    <FormScreen
      title={id ? values.name : t(`parties.add.${type}`)}
      form={form}
      beforeSave={id ? undefined : confirmNew}
      onSave={(party) => save(party, id)}
      onSaved={isOwner && !id ? openKhata : undefined}
    >
      {isOwner && <Segments options={types} value={type} onChange={changeType} />}
      <ContactFields form={form} />
      {isOwner && <CreditFields form={form} />}
      <GstFields form={form} />
    </FormScreen>
  );
}

export function EditPartyScreen(): ReactNode {
  const asked = { id: useEditedId(), type: typeParam.parse(useLocalSearchParams().type) };
  // Whatever the link says, a biller can only add a customer.
  const start: typeof asked = useIsOwner() ? asked : { id: undefined, type: 'customer' };
  const query = usePartyFormValues(start);

  return (
    <LoadedScreen query={query}>
      {(values) => <PartyForm id={start.id} values={values} />}
    </LoadedScreen>
  );
}
