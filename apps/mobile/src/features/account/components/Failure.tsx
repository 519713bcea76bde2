import { Notice, useAnnouncement } from '@/components';
import { i18n } from '@/providers/text';
import { describeError } from '@bahi/i18n';

import type { ReactNode } from 'react';

export function Failure({ error }: { error: unknown }): ReactNode {
  const message = error ? describeError(i18n, error) : undefined;
  useAnnouncement(message);

  if (!message) return null;
  return <Notice tone="bad" icon="alert-circle-outline" message={message} />;
}
