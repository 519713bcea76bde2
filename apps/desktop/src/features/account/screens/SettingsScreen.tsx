import { Stack, useMantineColorScheme } from '@mantine/core';

import { Card, FieldRow, FigureRow, Page, Select } from '@/components';
import { useBooks } from '@/providers/session';
import { useText } from '@/providers/text';
import { formatPhone } from '@bahi/core/text';

import { BusinessCard } from '../components/BusinessCard';
import { LanguageSelect } from '../components/LanguageSelect';
import { SignOutButton } from '../components/SignOutButton';

import type { ReactNode } from 'react';

export function SettingsScreen(): ReactNode {
  const t = useText();
  const { user } = useBooks();
  const { colorScheme, setColorScheme } = useMantineColorScheme();
  const themes = [
    { value: 'auto', label: t('settings.themes.system') },
    { value: 'light', label: t('settings.themes.light') },
    { value: 'dark', label: t('settings.themes.dark') },
  ] as const;

  return (
    <Page title={t('settings.title')}>
      <Stack gap="sm" maw={720}>
        {user.role === 'owner' && <BusinessCard />}
        <Card title={t('desktop.thisComputer')}>
          <FieldRow>
            <LanguageSelect />
            <Select
              label={t('settings.theme')}
              searchable={false}
              options={themes}
              value={colorScheme}
              onChange={setColorScheme}
            />
          </FieldRow>
        </Card>
        <Card title={t('settings.account')} actions={<SignOutButton />}>
          <FigureRow label={t('account.signIn.mobile')} value={formatPhone(user.phone)} />
        </Card>
      </Stack>
    </Page>
  );
}
