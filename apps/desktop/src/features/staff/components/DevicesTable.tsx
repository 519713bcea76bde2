import { Group } from '@mantine/core';

import { DataTable, Pill } from '@/components';
import { useText } from '@/providers/text';
import { formatInstant } from '@bahi/core/dates';
import { formatPhone } from '@bahi/core/text';

import { RemoveButton } from './RemoveButton';

import type { Device } from '@bahi/core/sync';
import type { ReactNode } from 'react';

export function DevicesTable({ devices }: { devices: Device[] }): ReactNode {
  const t = useText();

  function nameOf({ name, isThisDevice, awaited }: Device): ReactNode {
    return (
      <Group gap="xs">
        {name}
        {isThisDevice && <Pill label={t('desktop.thisComputer')} tone="good" />}
        {awaited && <Pill label={t('staff.awaited')} tone="warning" />}
      </Group>
    );
  }

  return (
    <DataTable
      label={t('staff.devices')}
      rows={devices}
      keyOf={(device) => device.id}
      columns={[
        { title: t('common.name'), width: '35%', cell: nameOf },
        {
          title: t('account.signIn.mobile'),
          width: '20%',
          cell: (device) => formatPhone(device.phone),
        },
        { title: t('staff.suffix'), cell: (device) => device.suffix },
        { title: t('staff.lastSeen'), cell: (device) => formatInstant(device.lastSeenAt) },
        {
          title: '',
          numeric: true,
          cell: ({ id, name, isThisDevice }) =>
            !isThisDevice && (
              <RemoveButton name={name} remove={(office) => office.removeDevice(id)} />
            ),
        },
      ]}
    />
  );
}
