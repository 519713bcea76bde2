import { Linking } from 'react-native';

import type { ContactServices } from '@/services/contact/types';

/** A browser has no address book, so the same made-up person is always picked. */
export const contactStandIns: ContactServices = {
  contacts: {
    pick: async () => ({ name: 'Meena Tailors', phones: ['+91 98000 00031'] }),
    call: (phone) => Linking.openURL(`tel:${phone}`),
  },
};
