import { DataTable, Pill } from '@/components';
import { useBooks } from '@/providers/session';
import { useText } from '@/providers/text';
import { formatPhone } from '@bahi/core/text';

import { RemoveButton } from './RemoveButton';

import type { StaffMember } from '@bahi/core/sync';
import type { ReactNode } from 'react';

interface LoginsTableProps {
  staff: StaffMember[];
  onOpen: (member: StaffMember) => void;
}

export function LoginsTable({ staff, onOpen }: LoginsTableProps): ReactNode {
  const t = useText();
  const { user } = useBooks();

  return (
    <DataTable
      label={t('settings.staff')}
      rows={staff}
      keyOf={(member) => member.phone}
      onOpen={onOpen}
      columns={[
        {
          title: t('common.name'),
          width: '35%',
          cell: ({ name, phone }) => name || (phone === user.phone && t('banking.dayClose.you')),
        },
        {
          title: t('account.signIn.mobile'),
          width: '20%',
          cell: (member) => formatPhone(member.phone),
        },
        {
          title: t('staff.role'),
          cell: ({ role }) => (
            <Pill label={t(`common.roles.${role}`)} tone={role === 'owner' ? 'brand' : 'neutral'} />
          ),
        },
        {
          title: '',
          numeric: true,
          cell: ({ name, phone }) => (
            <RemoveButton
              name={name || formatPhone(phone)}
              remove={(office) => office.removeStaff(phone)}
            />
          ),
        },
      ]}
    />
  );
}
