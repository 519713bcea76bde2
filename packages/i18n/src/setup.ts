import { createInstance, type FormatterModule, type i18n as I18n } from 'i18next';

import { formatCount } from '@bahi/core/money';

import { isLanguage, type Language, LANGUAGES } from './languages';
import english from './locales/en.json';

import type { Translate } from './text';

/** Every number put into a text gets lakh commas. One that is a name, like a year, goes as text. */
const counts: FormatterModule = {
  type: 'formatter',
  format: (value) => (typeof value === 'number' ? formatCount(value) : value),
  // No text names a format, so there are none to set up.
  init() {},
  add() {},
  addCached() {},
};

/** Starts in English. Any other language is loaded only when it is first asked for. */
export function createI18n(): I18n {
  const i18n = createInstance().use(counts);
  void i18n.init({
    lng: 'en',
    fallbackLng: 'en',
    resources: { en: { translation: english } },
    initAsync: false,
    // React, and the HTML and printer renderers, each escape text in their own way.
    interpolation: { escapeValue: false, alwaysFormat: true },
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
