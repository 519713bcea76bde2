import { Badge, Text } from '@mantine/core';

import type { Tone } from '@bahi/theme';
import type { PropsWithChildren, ReactNode } from 'react';

export function Pill({ label, tone }: { label: string; tone: Tone }): ReactNode {
  return (
    <Badge
      component="span"
      variant="light"
      color={tone}
      tt="none"
      fz="xs"
      fw={600}
      lts={0}
      h={22}
      miw="max-content"
    >
      {label}
    </Badge>
  );
}

/** A name or figure in a table that stands out, in a tone if it has one. */
export function Strong({ tone, children }: PropsWithChildren<{ tone?: Tone }>): ReactNode {
  return (
    <Text span inherit fw={600} c={tone && `var(--${tone})`}>
      {children}
    </Text>
  );
}
