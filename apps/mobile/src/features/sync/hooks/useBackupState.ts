import { useSyncStatus } from '@/providers/session';
import { useText } from '@/providers/text';

import { useConcerns } from './useAttention';

import type { IconName } from '@/components';
import type { Tone } from '@/theme';

/** How the backup stands, in a line. A refused change waits no longer, but is not backed up either. */
export function useBackupState(): { icon: IconName; tone: Tone; text: string } {
  const t = useText();
  const { pending } = useSyncStatus();
  const concerns = useConcerns().data ?? [];

  if (pending > 0) {
    return { icon: 'cloud-upload', tone: 'warning', text: t('backup.pending', { count: pending }) };
  }
  if (concerns.some((concern) => concern.kind === 'refusal')) {
    const text = t('backup.concerns', { count: concerns.length });
    return { icon: 'alert-circle', tone: 'warning', text };
  }
  return { icon: 'cloud-done', tone: 'good', text: t('backup.allSent') };
}
