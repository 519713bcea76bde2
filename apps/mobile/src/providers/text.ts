// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { useTranslation } from 'react-i18next';

import { createI18n, type Translate } from '@bahi/i18n';

export const i18n = createI18n();

export function useText(): Translate {
  return useTranslation(undefined, { i18n, useSuspense: false }).t;
}
