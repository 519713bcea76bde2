import { MantineProvider } from '@mantine/core';

import { colorVariables, theme } from './theme';

import type { PropsWithChildren, ReactNode } from 'react';

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  return (
    <MantineProvider theme={theme} cssVariablesResolver={colorVariables} defaultColorScheme="auto">
      {children}
    </MantineProvider>
  );
}
