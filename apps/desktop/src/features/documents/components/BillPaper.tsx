import { Box, Paper } from '@mantine/core';
import { useElementSize } from '@mantine/hooks';
import { type ReactNode, useState } from 'react';

import { useText } from '@/providers/text';

import type { Printable } from '@bahi/core/printing';

const PIXELS_PER_POINT = 96 / 72;

/**
 * The very page that is printed, shrunk where there is no room for it. It never takes the focus,
 * which would silence the shortcuts.
 */
export function BillPaper({ html, page }: Printable): ReactNode {
  const t = useText();
  const { ref, width: room } = useElementSize();
  const [drawnHeight, setDrawnHeight] = useState<number>();
  const width = page.width * PIXELS_PER_POINT;
  const height = drawnHeight ?? page.height * PIXELS_PER_POINT;
  const scale = Math.min(1, room / width);

  return (
    <div ref={ref}>
      <Box w={width * scale} h={height * scale} mx="auto" style={{ contain: 'layout' }}>
        <Paper
          // A frame that is given a new page adds a step to the window's history.
          key={html}
          component="iframe"
          title={t('printing.paper.bill')}
          sandbox="allow-same-origin"
          srcDoc={html}
          scrolling="no"
          tabIndex={-1}
          bg="white"
          radius={4}
          shadow="sm"
          style={{
            width,
            height,
            scale,
            transformOrigin: 'top left',
            border: 0,
            colorScheme: 'light',
            pointerEvents: 'none',
          }}
          onLoad={({ currentTarget }) =>
            setDrawnHeight(currentTarget.contentDocument?.body.scrollHeight)
          }
        />
      </Box>
    </div>
  );
}
