import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useFormState } from 'react-hook-form';

import { Button, confirm, Sheet } from '@/components';
import { useBooksAction } from '@/providers/queries';
import { useText } from '@/providers/text';
import { partyFormSchema, type PartyFormValues, saveParty } from '@bahi/core/parties';
import { leaveQuestion } from '@bahi/i18n';

import { ContactFields } from './ContactFields';
import { GstFields } from './GstFields';
import { useConfirmNewParty } from '../hooks/useConfirmNewParty';

import type { Saved } from '@bahi/core/books';
import type { Party } from '@bahi/core/records';
import type { ReactNode } from 'react';

interface NewPartySheetProps {
  values: PartyFormValues;
  onSaved: (party: Saved<Party>) => unknown;
  onClose: () => void;
}

/** Only what a bill needs to know of a party, asked without leaving the bill. */
export function NewPartySheet({ values, onSaved, onClose }: NewPartySheetProps): ReactNode {
  const t = useText();
  const form = useForm({ resolver: zodResolver(partyFormSchema), defaultValues: values });
  const { isDirty } = useFormState({ control: form.control });
  const save = useBooksAction(saveParty);
  const confirmNew = useConfirmNewParty();
  const submit = form.handleSubmit(async (party) => {
    if (await confirmNew(party)) await onSaved(await save(party));
  });

  return (
    <Sheet
      title={t(`parties.add.${values.type}`)}
      beforeClose={isDirty ? () => confirm(leaveQuestion(t)) : undefined}
      onClose={onClose}
      footer={<Button label={t('common.add')} onPress={submit} />}
    >
      <ContactFields form={form} />
      <GstFields form={form} />
    </Sheet>
  );
}
