import { createMMKV } from 'react-native-mmkv';

import type { SettingsStore } from '@bahi/core/sync';

export function openSettings(): SettingsStore {
  const mmkv = createMMKV({ id: 'settings' });
  return {
    get: (key) => mmkv.getString(key),
    set: (key, value) => mmkv.set(key, value),
    remove: (key) => mmkv.remove(key),
  };
}
