import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { Menu, MenuRow, OptionSheet } from '@/components';
import { useLanguage } from '@/features/account/hooks/useLanguage';
import { useLockMode } from '@/features/lock/hooks/useLockMode';
import { useText } from '@/providers/text';
import { useSetting } from '@/stores/settings';
import { THEME_CHOICES, THEME_SETTING } from '@/theme';
import { LANGUAGE_OPTIONS, LANGUAGES } from '@bahi/i18n';

/** What belongs to the phone and not to the business. Billers have these too. */
export function PhoneSettings(): ReactNode {
  const t = useText();
  const [language, setLanguage] = useLanguage();
  const [theme, setTheme] = useSetting(THEME_SETTING);
  const lock = useLockMode();
  const [sheet, setSheet] = useState<'language' | 'theme' | null>(null);
  const themes = THEME_CHOICES.map((choice) => ({
    value: choice,
    label: t(`settings.themes.${choice}`),
  }));
  const close = (): void => setSheet(null);

  return (
    <>
      <Menu title={t('settings.thisPhone')}>
        <MenuRow
          icon="language"
          label={t('settings.language')}
          hint={LANGUAGES[language].name}
          onPress={() => setSheet('language')}
        />
        <MenuRow
          icon="moon"
          label={t('settings.theme')}
          hint={t(`settings.themes.${theme}`)}
          onPress={() => setSheet('theme')}
        />
        <MenuRow
          icon="print"
          label={t('printing.printer.title')}
          onPress={() => router.push('/printer')}
        />
        <MenuRow
          icon="lock-closed"
          label={t('lock.title')}
          hint={t(lock.mode === 'off' ? 'lock.off' : 'lock.on')}
          onPress={() => router.push('/app-lock')}
        />
      </Menu>
      {sheet === 'language' && (
        <OptionSheet
          title={t('settings.language')}
          options={LANGUAGE_OPTIONS}
          value={language}
          onChange={setLanguage}
          onClose={close}
        />
      )}
      {sheet === 'theme' && (
        <OptionSheet
          title={t('settings.theme')}
          options={themes}
          value={theme}
          onChange={setTheme}
          onClose={close}
        />
      )}
    </>
  );
}
