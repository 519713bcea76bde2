import {
  ActionIcon,
  type ActionIconProps,
  Button as MantineButton,
  type ButtonProps as MantineButtonProps,
  Tooltip,
} from '@mantine/core';

import { usePress } from './usePress';

import type { Tone } from '@bahi/theme';
import type { ReactNode, Ref } from 'react';
import type { IconType } from 'react-icons';

export interface Action {
  label: string;
  icon?: IconType;
  tone?: Tone;
  /** If it is async, the button spins and ignores clicks until it ends, and shows what it throws. */
  onClick?: () => unknown;
}

interface ButtonProps extends Action, Omit<MantineButtonProps, 'children' | 'color'> {
  type?: 'submit';
  ref?: Ref<HTMLButtonElement>;
}

export function Button({
  label,
  icon: Icon,
  tone = 'brand',
  onClick,
  ...props
}: ButtonProps): ReactNode {
  const { press, busy } = usePress(onClick);
  return (
    <MantineButton
      color={tone}
      leftSection={Icon && <Icon size={18} aria-hidden />}
      loading={busy}
      onClick={press}
      {...props}
    >
      {label}
    </MantineButton>
  );
}

export function IconButton({
  label,
  icon: Icon,
  tone = 'neutral',
  onClick,
  ...props
}: Action & { icon: IconType } & ActionIconProps): ReactNode {
  const { press, busy } = usePress(onClick);
  return (
    <Tooltip label={label} openDelay={400}>
      <ActionIcon
        aria-label={label}
        variant="subtle"
        size={36}
        color={tone}
        loading={busy}
        onClick={press}
        {...props}
      >
        <Icon size={20} aria-hidden />
      </ActionIcon>
    </Tooltip>
  );
}
