import Constants from 'expo-constants';
import { router } from 'expo-router';

import { Menu, MenuRow, Screen, Text } from '@/components';
import { useSignOut } from '@/features/account/hooks/useSignOut';
import { useBackupState } from '@/features/sync/hooks/useBackupState';
import { useBooks, useIsOwner } from '@/providers/session';
import { useText } from '@/providers/text';
import { formatPhone } from '@bahi/core/text';

import { PhoneSettings } from '../components/PhoneSettings';

import type { ReactNode } from 'react';

const BUSINESS_PAGES = [
  { icon: 'storefront', label: 'account.business.details', href: '/edit-business' },
  { icon: 'color-palette', label: 'printing.templates.title', href: '/templates' },
  { icon: 'list', label: 'documents.numbering.title', href: '/numbering' },
  { icon: 'repeat', label: 'recurring.title', href: '/recurring' },
  { icon: 'people', label: 'settings.staff', href: '/staff' },
] as const;

export function SettingsScreen(): ReactNode {
  const t = useText();
  const { user } = useBooks();
  const isOwner = useIsOwner();
  const signOut = useSignOut();
  const backup = useBackupState();

  return (
    <Screen title={t('settings.title')}>
      {isOwner && (
        <Menu title={t('settings.business')}>
          {BUSINESS_PAGES.map(({ icon, label, href }) => (
            <MenuRow key={href} icon={icon} label={t(label)} onPress={() => router.push(href)} />
          ))}
        </Menu>
      )}
      <PhoneSettings />
      <Menu title={t('settings.account')}>
        <MenuRow
          icon={backup.icon}
          tone={backup.tone}
          label={t('backup.title')}
          hint={backup.text}
          onPress={() => router.push('/sync')}
        />
        <MenuRow
          icon="log-out"
          tone="bad"
          label={t('account.signOut.action')}
          hint={formatPhone(user.phone)}
          trailing={null}
          onPress={signOut}
        />
      </Menu>
      <Text variant="small" tone="secondary" align="center">
        {t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
      </Text>
    </Screen>
  );
}
