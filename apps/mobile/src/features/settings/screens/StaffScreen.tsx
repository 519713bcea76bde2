import { IconTile, ListCard, Loaded, Notice, Pill, Screen } from '@/components';
import { useBooksQuery } from '@/providers/queries';
import { useOpenBusiness } from '@/providers/session';
import { useText } from '@/providers/text';
import { formatPhone } from '@bahi/core/text';

import type { ReactNode } from 'react';

export function StaffScreen(): ReactNode {
  const t = useText();
  const { office } = useOpenBusiness();
  const staff = useBooksQuery(['staff'], () => office.listStaff());

  return (
    <Screen title={t('settings.staff')}>
      <Notice icon="desktop-outline" message={t('settings.staffHint')} />
      <Loaded query={staff}>
        {(members) =>
          members.map(({ phone, name, role }) => (
            <ListCard
              key={phone}
              leading={<IconTile icon="person" />}
              title={name || formatPhone(phone)}
              subtitle={name && formatPhone(phone)}
              trailing={
                <Pill
                  tone={role === 'owner' ? 'brand' : 'neutral'}
                  label={t(`common.roles.${role}`)}
                />
              }
            />
          ))
        }
      </Loaded>
    </Screen>
  );
}
