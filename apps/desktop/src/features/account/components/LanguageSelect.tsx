import { IoLanguageOutline } from 'react-icons/io5';

import { Select, showError } from '@/components';
import { chooseLanguage, currentLanguage, useText } from '@/providers/text';
import { LANGUAGE_CODES, LANGUAGES } from '@bahi/i18n';

import type { ReactNode } from 'react';

const OPTIONS = LANGUAGE_CODES.map((code) => ({ value: code, label: LANGUAGES[code].name }));

export function LanguageSelect(): ReactNode {
  const t = useText();
  return (
    <Select
      label={t('settings.language')}
      leftSection={<IoLanguageOutline size={18} aria-hidden />}
      searchable={false}
      options={OPTIONS}
      value={currentLanguage()}
      onChange={(language) => chooseLanguage(language).catch(showError)}
    />
  );
}
