import english from './locales/en.json';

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
  hi: { name: 'हिन्दी', englishName: 'Hindi', load: () => import('./locales/hi.json') },
  bn: { name: 'বাংলা', englishName: 'Bengali', load: () => import('./locales/bn.json') },
  mr: { name: 'मराठी', englishName: 'Marathi', load: () => import('./locales/mr.json') },
  ta: { name: 'தமிழ்', englishName: 'Tamil', load: () => import('./locales/ta.json') },
  te: { name: 'తెలుగు', englishName: 'Telugu', load: () => import('./locales/te.json') },
  gu: { name: 'ગુજરાતી', englishName: 'Gujarati', load: () => import('./locales/gu.json') },
  kn: { name: 'ಕನ್ನಡ', englishName: 'Kannada', load: () => import('./locales/kn.json') },
  ml: { name: 'മലയാളം', englishName: 'Malayalam', load: () => import('./locales/ml.json') },
  pa: { name: 'ਪੰਜਾਬੀ', englishName: 'Punjabi', load: () => import('./locales/pa.json') },
  or: { name: 'ଓଡ଼ିଆ', englishName: 'Odia', load: () => import('./locales/or.json') },
  as: { name: 'অসমীয়া', englishName: 'Assamese', load: () => import('./locales/as.json') },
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
