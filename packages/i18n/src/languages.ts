import english from './locales/en';

import type { ResourceLanguage } from 'i18next';

interface LanguageEntry {
  /** In its own script. */
  name: string;
  englishName: string;
  load: () => Promise<{ default: ResourceLanguage }>;
}

export const LANGUAGES = {
  en: {
    name: 'English',
    englishName: 'English',
    load: () => Promise.resolve({ default: english }),
  },
} satisfies Record<string, LanguageEntry>;

export type Language = keyof typeof LANGUAGES;

export function isLanguage(code: string): code is Language {
  return Object.hasOwn(LANGUAGES, code);
}

export const LANGUAGE_CODES: Language[] = Object.keys(LANGUAGES).filter(isLanguage);

/** The first of a device's preferred languages (`hi-IN`, `en`) that we have, or else English. */
export function firstKnownLanguage(tags: readonly string[]): Language {
  return tags.map((tag) => tag.split('-')[0] ?? '').find(isLanguage) ?? 'en';
}
