import { Button, Card, Column, IconTile, Notice, Row, Text } from '@/components';
import { useSync, useSyncStatus } from '@/providers/session';
import { i18n, useText } from '@/providers/text';
import { formatInstant } from '@bahi/core/dates';
import { describeError } from '@bahi/i18n';

import { useBackupState } from '../hooks/useBackupState';

import type { ReactNode } from 'react';

const unbroken = (text: string): string => text.replaceAll(' ', '\u00a0');

export function BackupCard(): ReactNode {
  const t = useText();
  const sync = useSync();
  const { problem, lastSyncedAt, numbersHeld } = useSyncStatus();
  const backup = useBackupState();

  return (
    <Card>
      <Row>
        <IconTile icon={backup.icon} tone={backup.tone} size={48} />
        <Column gap="none" fill>
          <Text variant="strong">{backup.text}</Text>
          <Text variant="small" tone="secondary">
            {lastSyncedAt === null
              ? t('backup.never')
              : t('backup.lastBackup', { time: unbroken(formatInstant(lastSyncedAt)) })}
          </Text>
        </Column>
      </Row>
      {problem && <Notice tone="warning" message={describeError(i18n, problem)} />}
      {numbersHeld && <Notice message={t('backup.numbersHeld')} />}
      <Button
        variant="tinted"
        icon="sync"
        label={t('backup.syncNow')}
        onPress={() => sync.syncNow()}
      />
    </Card>
  );
}
