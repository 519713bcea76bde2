import { Center } from '@mantine/core';
import { type ReactNode, useEffect } from 'react';
import { IoWarningOutline } from 'react-icons/io5';
import { useRouteError } from 'react-router';

import { EmptyState } from '@/components';
import { useText } from '@/providers/text';

/** Takes the place of a page that threw, and leaves the sidebar standing. */
export function CrashScreen(): ReactNode {
  const t = useText();
  const error = useRouteError();
  useEffect(() => reportError(error), [error]);

  return (
    <Center component="main" flex={1}>
      <EmptyState
        icon={IoWarningOutline}
        tone="warning"
        title={t('common.crashed')}
        message={t('common.crashedHint')}
        action={{ label: t('common.retry'), onClick: () => location.reload() }}
      />
    </Center>
  );
}
