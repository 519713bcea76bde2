import { Group, Text } from '@mantine/core';
import { IoAlertCircleOutline, IoInformationCircleOutline } from 'react-icons/io5';

import { i18n } from '@/providers/text';
import { describeError } from '@bahi/i18n';

import { type Action, Button } from '../Button';

import type { Tone } from '@bahi/theme';
import type { ReactNode } from 'react';
import type { IconType } from 'react-icons';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconType;
  action?: Action;
}

export function Notice({
  message,
  tone = 'brand',
  icon: Icon = IoInformationCircleOutline,
  action,
}: NoticeProps): ReactNode {
  return (
    <Group
      role={tone === 'bad' ? 'alert' : undefined}
      gap="xs"
      wrap="nowrap"
      px="sm"
      py="xs"
      mih={44}
      bdrs="md"
      bg={`var(--tint-${tone})`}
      c={`var(--${tone})`}
    >
      <Icon size={20} aria-hidden />
      <Text size="sm" fw={500} flex={1}>
        {message}
      </Text>
      {action && <Button variant="subtle" size="compact-sm" tone={tone} {...action} />}
    </Group>
  );
}

/** What was thrown, if anything, for a failure that should stay in sight. */
export function Failure({ error }: { error: unknown }): ReactNode {
  if (!error) return null;
  return <Notice tone="bad" icon={IoAlertCircleOutline} message={describeError(i18n, error)} />;
}
