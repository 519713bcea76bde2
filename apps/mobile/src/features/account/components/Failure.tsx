import { Notice } from '@/components';
import { i18n } from '@/providers/text';
import { describeError } from '@bahi/i18n';

import type { ReactNode } from 'react';

export function Failure({ error }: { error: unknown }): ReactNode {
  if (!error) return null;
  return <Notice tone="bad" icon="alert-circle-outline" message={describeError(i18n, error)} />;
}
