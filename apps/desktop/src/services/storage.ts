import type { SecretStore, SettingsStore } from '@bahi/core/sync';

export const settings: SettingsStore = {
  get: (key) => localStorage.getItem(key) ?? undefined,
  set: (key, value) => localStorage.setItem(key, value),
  remove: (key) => localStorage.removeItem(key),
};

/** Such as the bills that they left half typed. A person's settings have their number in the key. */
export function forgetSettingsOf(phone: string): void {
  for (const key of Object.keys(localStorage)) if (key.includes(phone)) settings.remove(key);
}

/** A browser has no keychain. The content security policy keeps other scripts away from these. */
export const secrets: SecretStore = {
  get: async (key) => localStorage.getItem(`secret.${key}`),
  set: async (key, value) => localStorage.setItem(`secret.${key}`, value),
  remove: async (key) => localStorage.removeItem(`secret.${key}`),
};
