import { Text } from '@mantine/core';

import type { Tone } from '@bahi/theme';
import type { PropsWithChildren, ReactNode } from 'react';

/** A name or figure in a table that stands out, in a tone if it has one. */
export function Strong({ tone, children }: PropsWithChildren<{ tone?: Tone }>): ReactNode {
  return (
    <Text span inherit fw={600} c={tone && `var(--${tone})`}>
      {children}
    </Text>
  );
}
