import { Button, TextField } from '@/components';
import { useServices } from '@/providers/services';
import { useText } from '@/providers/text';
import { bestPhone, type PartyFormValues } from '@bahi/core/parties';

import type { Party } from '@bahi/core/records';
import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';

export type PartyFormHandle = UseFormReturn<PartyFormValues, unknown, Party>;

export function ContactFields({ form }: { form: PartyFormHandle }): ReactNode {
  const t = useText();
  const { contacts } = useServices();

  async function fillFromContacts(): Promise<void> {
    const contact = await contacts.pick();
    if (!contact) return;
    const options = { shouldDirty: true, shouldValidate: true };
    if (contact.name) form.setValue('name', contact.name, options);
    form.setValue('phone', bestPhone(contact.phones), options);
  }

  return (
    <>
      <Button
        variant="tinted"
        icon="person-circle-outline"
        label={t('parties.fromContacts')}
        onPress={fillFromContacts}
      />
      <TextField control={form.control} name="name" kind="name" label={t('common.name')} />
      <TextField control={form.control} name="phone" kind="phone" label={t('common.phone')} />
    </>
  );
}
