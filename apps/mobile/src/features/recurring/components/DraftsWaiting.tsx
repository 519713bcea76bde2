import { router } from 'expo-router';

import { Notice } from '@/components';
import { useText } from '@/providers/text';

import { useWaitingDrafts } from '../hooks/useRecurring';

import type { ReactNode } from 'react';

export function DraftsWaiting(): ReactNode {
  const t = useText();
  const count = useWaitingDrafts().data?.length ?? 0;
  if (count === 0) return null;
  return (
    <Notice
      icon="repeat"
      message={t('recurring.waiting', { count })}
      onPress={() => router.push('/recurring')}
    />
  );
}
