import { ActionIcon, Menu } from '@mantine/core';
import { IoEllipsisHorizontal } from 'react-icons/io5';

import { useText } from '@/providers/text';

import { usePress } from './usePress';

import type { Action } from './Button';
import type { ReactNode } from 'react';

export function MenuAction({ label, icon: Icon, tone, onClick }: Action): ReactNode {
  const { press } = usePress(onClick);
  return (
    <Menu.Item
      c={tone && `var(--${tone})`}
      leftSection={Icon && <Icon size={18} aria-hidden />}
      onClick={press}
    >
      {label}
    </Menu.Item>
  );
}

/** The rarer actions of a page or a row. `false` leaves one out. */
export function MoreMenu({ actions }: { actions: (Action | false)[] }): ReactNode {
  const t = useText();
  return (
    <Menu position="bottom-end" shadow="md">
      <Menu.Target>
        <ActionIcon aria-label={t('common.more')} variant="default" size={36}>
          <IoEllipsisHorizontal size={18} aria-hidden />
        </ActionIcon>
      </Menu.Target>
      <Menu.Dropdown miw={180}>
        {actions.map((action) => action && <MenuAction key={action.label} {...action} />)}
      </Menu.Dropdown>
    </Menu>
  );
}
