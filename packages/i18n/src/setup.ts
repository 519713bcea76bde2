import { createInstance, type i18n as I18n } from 'i18next';

import { isLanguage, type Language, LANGUAGES } from './languages';
import english from './locales/en.json';

import type { Translate } from './text';

/** Starts in English. Any other language is loaded only when it is first asked for. */
export function createI18n(): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: 'en',
    fallbackLng: 'en',
    resources: { en: { translation: english } },
    initAsync: false,
    // React, and the HTML and printer renderers, each escape text in their own way.
    interpolation: { escapeValue: false },
  });
  return i18n;
}

/** Text in one language whatever the screen's is, as for printed bills. */
export async function textIn(i18n: I18n, wanted: string): Promise<Translate> {
  // A newer app on another device may have chosen a language that this one lacks.
  const language = isLanguage(wanted) ? wanted : 'en';
  if (!i18n.hasResourceBundle(language, 'translation')) {
    const texts = await LANGUAGES[language].load();
    i18n.addResourceBundle(language, 'translation', texts.default);
  }
  return i18n.getFixedT(language);
}

export async function switchLanguage(i18n: I18n, language: Language): Promise<void> {
  await textIn(i18n, language);
  await i18n.changeLanguage(language);
}
