import { Group, Paper, type PaperProps, Stack, Title } from '@mantine/core';

import type { PropsWithChildren, ReactNode } from 'react';

interface CardProps extends PropsWithChildren, PaperProps {
  title?: string;
  actions?: ReactNode;
}

export function Card({ title, actions, children, ...props }: CardProps): ReactNode {
  return (
    <Paper component="section" aria-label={title} withBorder radius="lg" p="md" miw={0} {...props}>
      <Stack gap="sm">
        {title && (
          <Group gap="xs">
            <Title order={2} flex={1}>
              {title}
            </Title>
            {actions}
          </Group>
        )}
        {children}
      </Stack>
    </Paper>
  );
}
