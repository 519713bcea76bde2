import { router } from 'expo-router';

import { Notice } from '@/components';
import { useSyncStatus } from '@/providers/session';
import { useText } from '@/providers/text';

import type { ReactNode } from 'react';

export function PendingBanner(): ReactNode {
  const t = useText();
  const { pending, problem } = useSyncStatus();
  if (pending === 0) return null;

  return (
    <Notice
      tone={problem ? 'warning' : 'brand'}
      icon={problem ? 'cloud-offline-outline' : 'cloud-upload-outline'}
      message={t('backup.pending', { count: pending })}
      onPress={() => router.push('/sync')}
    />
  );
}
