import { useTranslation } from 'react-i18next';

import { settings } from '@/services/storage';
import {
  createI18n,
  firstKnownLanguage,
  type Language,
  switchLanguage,
  type Translate,
} from '@bahi/i18n';

export const i18n = createI18n();

export function useText(): Translate {
  return useTranslation(undefined, { i18n, useSuspense: false }).t;
}

/** The computer's own language, until the person chooses one. */
export function currentLanguage(): Language {
  return firstKnownLanguage([settings.get('language') ?? '', ...navigator.languages]);
}

export async function loadLanguage(): Promise<void> {
  document.documentElement.lang = currentLanguage();
  await switchLanguage(i18n, currentLanguage());
}

export function chooseLanguage(language: Language): Promise<void> {
  settings.set('language', language);
  return loadLanguage();
}
