import { IoSync } from 'react-icons/io5';

import { Button, Loaded, Notice, Page } from '@/components';
import { useBooksQuery } from '@/providers/queries';
import { useSync, useSyncStatus } from '@/providers/session';
import { i18n, useText } from '@/providers/text';
import { formatInstant } from '@bahi/core/dates';
import { listPending } from '@bahi/core/sync';
import { describeError } from '@bahi/i18n';

import { ConcernCard } from '../components/ConcernCard';
import { CopiesToSend } from '../components/CopiesToSend';
import { RecordTable } from '../components/RecordTable';
import { useBackupSummary } from '../hooks/useBackupSummary';
import { useConcerns } from '../hooks/useConcerns';

import type { ReactNode } from 'react';

export function SyncScreen(): ReactNode {
  const t = useText();
  const sync = useSync();
  const { pending, problem, lastSyncedAt, numbersHeld } = useSyncStatus();
  const { label, ...look } = useBackupSummary();
  const concerns = useConcerns();
  const waiting = useBooksQuery(['pending', pending], listPending);

  return (
    <Page
      title={t('backup.title')}
      subtitle={
        lastSyncedAt === null
          ? t('backup.never')
          : t('backup.lastBackup', { time: formatInstant(lastSyncedAt) })
      }
      actions={<Button icon={IoSync} label={t('backup.syncNow')} onClick={() => sync.syncNow()} />}
    >
      <Notice message={label} {...look} />
      {problem && <Notice tone="warning" message={describeError(i18n, problem)} />}
      {numbersHeld && <Notice message={t('backup.numbersHeld')} />}
      <Loaded query={concerns}>
        {(rows) => rows.map((concern) => <ConcernCard key={concern.id} concern={concern} />)}
      </Loaded>
      <CopiesToSend />
      <Loaded query={waiting}>
        {(records) => <RecordTable title={t('backup.waiting')} records={records} />}
      </Loaded>
    </Page>
  );
}
