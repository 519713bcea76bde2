import { Flex, type FlexProps, Group, Paper, Stack, Text, ThemeIcon } from '@mantine/core';

import type { Tone } from '@bahi/theme';
import type { ReactNode } from 'react';
import type { IconType } from 'react-icons';

interface Figure {
  label: string;
  value: string;
  tone?: Tone;
}

export function FigureCard({
  label,
  value,
  tone,
  icon: Icon,
}: Figure & { icon?: IconType }): ReactNode {
  return (
    <Paper
      component={Stack}
      role="group"
      aria-label={label}
      withBorder
      radius="lg"
      p="md"
      gap={4}
      justify="space-between"
      display="flex"
    >
      <Group gap="xs" wrap="nowrap">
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

const STACKED: FlexProps = { direction: 'column', justify: 'center', py: 'md' };
const IN_A_LINE: FlexProps = { align: 'baseline', gap: 'md', py: 'xs' };

interface HeroProps extends Omit<Figure, 'tone'> {
  hint?: string;
  /** On one line, for a card as wide as its page. */
  inline?: boolean;
}

/** The one figure that a page leads with. */
export function HeroCard({ label, value, hint, inline }: HeroProps): ReactNode {
  return (
    <Flex
      role="group"
      aria-label={label}
      {...(inline ? IN_A_LINE : STACKED)}
      px="md"
      bdrs="lg"
      bg="var(--hero)"
      c="var(--onHero)"
    >
      <div>{label}</div>
      <Text fz={28} fw={700}>
        {value}
      </Text>
      <Text size="xs">{hint}</Text>
    </Flex>
  );
}
