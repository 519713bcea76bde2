import { Badge } from '@mantine/core';

import type { Tone } from '@bahi/theme';
import type { ReactNode } from 'react';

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
