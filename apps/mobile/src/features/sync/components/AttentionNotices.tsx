import { router } from 'expo-router';

import { Notice } from '@/components';
import { useShareCopy } from '@/features/printing/hooks/useShareCopy';
import { useText } from '@/providers/text';

import { useConcerns, useCopiesToSend } from '../hooks/useAttention';

import type { ReactNode } from 'react';

/** What sync needs a person for. Confirmed copies are offered one at a time. */
export function AttentionNotices(): ReactNode {
  const t = useText();
  const shareCopy = useShareCopy();
  const count = useConcerns().data?.length ?? 0;
  const copy = useCopiesToSend().data?.[0];

  return (
    <>
      {count > 0 && (
        <Notice
          tone="bad"
          icon="alert-circle-outline"
          message={t('backup.concerns', { count })}
          onPress={() => router.push('/sync')}
        />
      )}
      {copy && (
        <Notice
          icon="share-social-outline"
          message={t('backup.sendCopy', { party: copy.partyName, number: copy.number })}
          onPress={() => shareCopy(copy.id)}
        />
      )}
    </>
  );
}
