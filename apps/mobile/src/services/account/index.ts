import { getRandomValues } from 'expo-crypto';
import { openSettings } from 'expo-linking';
import { getLocales } from 'expo-localization';

import { biometrics } from './biometrics';
import { pickPicture } from './pictures';
import { hideInTaskSwitcher } from './task-switcher';

import type { AccountServices } from './types';

export const accountServices: AccountServices = {
  preferredLanguages: () => getLocales().map((locale) => locale.languageTag),
  pickPicture,
  biometrics,
  hideInTaskSwitcher,
  openSystemSettings: openSettings,
  uptime: () => performance.now(),
  randomBytes: (count) => getRandomValues(new Uint8Array(count)),
};
