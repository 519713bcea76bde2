import { Group, Paper, type PaperProps, Stack, Text, ThemeIcon, Title } from '@mantine/core';

import type { Tone } from '@bahi/theme';
import type { PropsWithChildren, ReactNode } from 'react';
import type { IconType } from 'react-icons';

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

interface Figure {
  label: string;
  value: string;
  tone?: Tone;
}

export function FigureCard({
  label,
  value,
  tone,
  hint,
  icon: Icon,
}: Figure & { hint?: string; icon?: IconType }): ReactNode {
  return (
    <Paper role="group" aria-label={label} withBorder radius="lg" p="md" h="100%">
      <Group gap="xs" wrap="nowrap" mb={4}>
        {Icon && (
          <ThemeIcon variant="light" color={tone ?? 'brand'} radius={8}>
            <Icon size={16} aria-hidden />
          </ThemeIcon>
        )}
        <Text size="sm" c="dimmed">
          {label}
        </Text>
      </Group>
      <Text fz={22} fw={700} c={tone && `var(--${tone})`}>
        {value}
      </Text>
      <Text size="xs" c="dimmed">
        {hint}
      </Text>
    </Paper>
  );
}

/** A line of a card: words on the left, their figure on the right. */
export function FigureRow({
  label,
  value,
  tone,
  strong,
}: Figure & { strong?: boolean }): ReactNode {
  return (
    <Group justify="space-between" align="baseline" wrap="nowrap">
      <Text size="sm" c={strong ? undefined : 'dimmed'} fw={strong ? 600 : undefined}>
        {label}
      </Text>
      <Text
        size={strong ? 'lg' : 'sm'}
        fw={strong ? 700 : 500}
        ta="right"
        c={tone && `var(--${tone})`}
      >
        {value}
      </Text>
    </Group>
  );
}

/** The one figure that a page leads with. */
export function HeroCard({
  label,
  value,
  hint,
}: Omit<Figure, 'tone'> & { hint?: string }): ReactNode {
  return (
    <Stack
      role="group"
      aria-label={label}
      gap={0}
      justify="center"
      p="md"
      bdrs="lg"
      bg="var(--hero)"
      c="var(--onHero)"
    >
      <div>{label}</div>
      <Text fz={28} fw={700}>
        {value}
      </Text>
      <Text size="xs">{hint}</Text>
    </Stack>
  );
}
