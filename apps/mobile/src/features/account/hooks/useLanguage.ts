import { useEffect, useState } from 'react';
import { z } from 'zod';

import { showError } from '@/components';
import { useServices } from '@/providers/services';
import { i18n } from '@/providers/text';
import { useSetting } from '@/stores/settings';
import { firstKnownLanguage, type Language, LANGUAGE_CODES, switchLanguage } from '@bahi/i18n';

const LANGUAGE_SETTING = { key: 'language', schema: z.enum(LANGUAGE_CODES).nullable().catch(null) };

/** The app's language, which is the phone's until the person chooses one. */
export function useLanguage(): [Language, (language: Language) => void] {
  const services = useServices();
  const [chosen, choose] = useSetting(LANGUAGE_SETTING);
  return [chosen ?? firstKnownLanguage(services.preferredLanguages()), choose];
}

/** Keeps the screens in that language. False until its texts have first loaded. */
export function useLanguageLoaded(): boolean {
  const [language] = useLanguage();
  const [loaded, setLoaded] = useState(false);

  useEffect(() => {
    switchLanguage(i18n, language)
      .catch(showError)
      .finally(() => setLoaded(true));
  }, [language]);
  return loaded;
}
