// On iOS the legacy picker hands over the one contact with no permission at all. The newer
// `Contact.presentPicker` gives only an id, and reading that needs the whole address book.
import { presentContactPickerAsync, requestPermissionsAsync } from 'expo-contacts/legacy';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import { Problem } from '@bahi/core/problems';

import type { ContactServices, PickedContact } from './types';

async function pick(): Promise<PickedContact | null> {
  // On Android the module looks the chosen contact up itself, which takes READ_CONTACTS.
  if (Platform.OS === 'android') {
    const { granted } = await requestPermissionsAsync();
    if (!granted) throw new Problem('parties.contactsRefused');
  }

  const contact = await presentContactPickerAsync();
  if (!contact) return null;

  const { name, firstName, lastName, phoneNumbers = [] } = contact;
  return {
    name: name || [firstName, lastName].filter(Boolean).join(' '),
    phones: phoneNumbers.flatMap((phone) => phone.number ?? []),
  };
}

export const contactServices: ContactServices = {
  contacts: { pick, call: (phone) => openURL(`tel:${phone}`) },
};
