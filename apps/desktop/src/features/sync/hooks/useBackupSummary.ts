import {
  IoAlertCircle,
  IoCloudDoneOutline,
  IoCloudOfflineOutline,
  IoCloudUploadOutline,
} from 'react-icons/io5';

import { useSyncStatus } from '@/providers/session';
import { useText } from '@/providers/text';

import { useConcerns } from './useConcerns';

import type { Tone } from '@bahi/theme';
import type { IconType } from 'react-icons';

/** The one thing that most needs saying about sync. */
export function useBackupSummary(): { label: string; icon: IconType; tone: Tone } {
  const t = useText();
  const { pending, problem } = useSyncStatus();
  const concerns = useConcerns().data?.length ?? 0;
  if (concerns > 0)
    return { label: t('backup.concerns', { count: concerns }), icon: IoAlertCircle, tone: 'bad' };

  const label = pending > 0 ? t('backup.pending', { count: pending }) : t('backup.allSent');
  if (problem) return { label, icon: IoCloudOfflineOutline, tone: 'warning' };
  return pending > 0
    ? { label, icon: IoCloudUploadOutline, tone: 'brand' }
    : { label, icon: IoCloudDoneOutline, tone: 'good' };
}
