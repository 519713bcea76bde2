import { Menu } from '@mantine/core';
import { IoAdd } from 'react-icons/io5';
import { Link } from 'react-router';

import { useBooks } from '@/providers/session';
import { useText } from '@/providers/text';
import { kindsFor } from '@bahi/core/documents';

import { entryLink } from '../links';
import { ShortcutButton } from './ShortcutButton';

import type { ReactNode } from 'react';

export function NewBillMenu({ variant }: { variant?: 'default' }): ReactNode {
  const t = useText();
  const { role } = useBooks().user;

  return (
    <Menu position="bottom-end" shadow="md">
      <Menu.Target>
        <ShortcutButton
          keys="Alt+N"
          variant={variant}
          icon={IoAdd}
          label={t('documents.list.new')}
        />
      </Menu.Target>
      <Menu.Dropdown miw={200}>
        {kindsFor(role).map((kind) => (
          <Menu.Item key={kind} component={Link} to={entryLink({ kind })}>
            {t(`common.kinds.${kind}`)}
          </Menu.Item>
        ))}
      </Menu.Dropdown>
    </Menu>
  );
}
