import { type ButtonProps, Text } from '@mantine/core';
import { useHotkeys } from '@mantine/hooks';

import { type Action, Button, usePress } from '@/components';

import type { ReactNode } from 'react';

export interface Shortcut extends Action {
  /** As it is shown: `Ctrl+S`. */
  keys: string;
}

/** A button that shows its keys. They work in any box, and in any keyboard layout. */
export function ShortcutButton({
  keys,
  onClick,
  ...button
}: Shortcut & Omit<ButtonProps, 'children' | 'color'>): ReactNode {
  const { press, busy } = usePress(onClick);
  useHotkeys([[keys, () => void press(), { usePhysicalKeys: true }]], []);

  return (
    <Button
      {...button}
      aria-keyshortcuts={keys.replace('Ctrl', 'Control')}
      loading={busy}
      rightSection={
        <Text span size="xs" fw={500} aria-hidden>
          {keys}
        </Text>
      }
      onClick={() => void press()}
    />
  );
}
