import { authenticateAsync, isEnrolledAsync } from 'expo-local-authentication';

import type { Biometrics } from './types';

export const biometrics: Biometrics = {
  isAvailable: isEnrolledAsync,
  async verify({ prompt, cancel }) {
    // Staff often know the phone's own passcode, so it must not open the books.
    const result = await authenticateAsync({
      promptMessage: prompt,
      cancelLabel: cancel,
      disableDeviceFallback: true,
      fallbackLabel: '',
    });
    return result.success;
  },
};
