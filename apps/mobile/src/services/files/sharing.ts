import { canOpenURL, openURL } from 'expo-linking';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { whatsAppLink } from '@bahi/core/text';

import type { Sharing } from './types';

export const sharing: Sharing = {
  shareFile: ({ uri, name, mimeType }) => shareAsync(uri, { mimeType, dialogTitle: name }),

  async sendMessage({ phone, text }) {
    // wa.me opens in a browser too, so only WhatsApp's own scheme tells whether it is installed.
    if (await canOpenURL('whatsapp://send')) await openURL(whatsAppLink(phone, text));
    else await Share.share({ message: text });
  },
};
