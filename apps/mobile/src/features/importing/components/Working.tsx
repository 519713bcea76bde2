import { Column, ProgressBar, Text } from '@/components';
import { useText } from '@/providers/text';

import type { ReactNode } from 'react';

export function Working({ share }: { share: number | null }): ReactNode {
  const t = useText();
  // A job of one step would only flash a full bar.
  if (share === null || share === 1) return null;

  const label = t('importing.working', { percent: Math.floor(share * 100) });
  return (
    <Column gap="xs">
      <Text variant="small" tone="secondary">
        {label}
      </Text>
      <ProgressBar label={label} done={share} total={1} />
    </Column>
  );
}
