import { Title } from '@mantine/core';
import { type ReactNode, useState } from 'react';
import { IoAdd } from 'react-icons/io5';

import { Button, Loaded, Page } from '@/components';
import { useText } from '@/providers/text';

import { DevicesTable } from '../components/DevicesTable';
import { LoginDialog } from '../components/LoginDialog';
import { LoginsTable } from '../components/LoginsTable';
import { useLogins } from '../hooks/useOffice';

import type { StaffMember } from '@bahi/core/sync';

export function StaffScreen(): ReactNode {
  const t = useText();
  const logins = useLogins();
  const [editing, setEditing] = useState<{ member?: StaffMember } | null>(null);

  return (
    <Page
      title={t('settings.staff')}
      actions={
        <Button
          icon={IoAdd}
          label={t('staff.add')}
          disabled={!logins.data}
          onClick={() => setEditing({})}
        />
      }
    >
      <Loaded query={logins}>
        {({ staff, devices }) => (
          <>
            <LoginsTable staff={staff} onOpen={(member) => setEditing({ member })} />
            <Title order={2} mt="sm">
              {t('staff.devices')}
            </Title>
            <DevicesTable devices={devices} />
          </>
        )}
      </Loaded>
      {editing && logins.data && (
        <LoginDialog {...editing} staff={logins.data.staff} onClose={() => setEditing(null)} />
      )}
    </Page>
  );
}
