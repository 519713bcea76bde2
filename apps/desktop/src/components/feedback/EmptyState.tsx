import { Stack, Text, ThemeIcon } from '@mantine/core';
import { IoSearchOutline } from 'react-icons/io5';

import { useText } from '@/providers/text';

import { type Action, Button } from '../Button';

import type { Tone } from '@bahi/theme';
import type { ReactNode } from 'react';
import type { IconType } from 'react-icons';

interface EmptyStateProps {
  icon: IconType;
  tone?: Tone;
  title: string;
  message?: string;
  action?: Action;
}

export function EmptyState({
  icon: Icon,
  tone = 'brand',
  title,
  message,
  action,
}: EmptyStateProps): ReactNode {
  return (
    <Stack align="center" gap={4} py={48} px="md" ta="center">
      <ThemeIcon variant="light" color={tone} size={64} radius={32} mb="xs">
        <Icon size={30} aria-hidden />
      </ThemeIcon>
      <Text fw={600}>{title}</Text>
      <Text size="sm" c="dimmed" maw={420}>
        {message}
      </Text>
      {action && <Button mt="sm" {...action} />}
    </Stack>
  );
}

export function NoMatch(): ReactNode {
  const t = useText();
  return (
    <EmptyState
      icon={IoSearchOutline}
      title={t('common.noMatch')}
      message={t('common.noMatchHint')}
    />
  );
}
