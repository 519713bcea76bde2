import { Paper } from '@mantine/core';
import { type ReactNode, useState } from 'react';

import { useText } from '@/providers/text';

import type { Printable } from '@bahi/core/printing';

/** The very page that is printed. It never takes the focus, which would silence the shortcuts. */
export function BillPaper({ html, page }: Printable): ReactNode {
  const t = useText();
  const [height, setHeight] = useState<number>();

  return (
    <Paper
      // A frame that is given a new page adds a step to the window's history.
      key={html}
      component="iframe"
      title={t('printing.paper.bill')}
      sandbox="allow-same-origin"
      srcDoc={html}
      scrolling="no"
      tabIndex={-1}
      display="block"
      mx="auto"
      bg="white"
      radius={4}
      shadow="sm"
      style={{
        width: `${page.width}pt`,
        height: height ?? `${page.height}pt`,
        border: 0,
        colorScheme: 'light',
        pointerEvents: 'none',
      }}
      onLoad={({ currentTarget }) => setHeight(currentTarget.contentDocument?.body.scrollHeight)}
    />
  );
}
