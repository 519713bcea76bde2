import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { ActionSheet, EmptyState, List, type MenuRowProps } from '@/components';
import { useBooksAction } from '@/providers/queries';
import { useText } from '@/providers/text';
import { ignoreLine, type StatementRow } from '@bahi/core/reconciliation';

import { lineHeading } from './BankLineRow';
import { LineCard } from './LineCard';
import { NewEntrySheet } from './NewEntrySheet';
import { useStatementLines } from '../hooks/useReconciliation';

import type { StatementLineState } from '@bahi/core/records';

interface LineListProps {
  accountId: string;
  state: StatementLineState;
}

export function LineList({ accountId, state }: LineListProps): ReactNode {
  const t = useText();
  const lines = useStatementLines(accountId, state);
  const ignore = useBooksAction(ignoreLine);
  const [menuFor, setMenuFor] = useState<StatementRow | null>(null);
  const [adding, setAdding] = useState<StatementRow | null>(null);

  function actionsFor(line: StatementRow): MenuRowProps[] {
    return [
      {
        icon: 'list-outline',
        label: t('reconciliation.findEntries'),
        hint: t('reconciliation.findEntriesHint'),
        onPress: () => router.push(`/match-line?id=${line.id}`),
      },
      { icon: 'add', label: t('reconciliation.addEntry'), onPress: () => setAdding(line) },
      {
        icon: 'eye-off-outline',
        label: t('reconciliation.ignore'),
        onPress: () => ignore(line.id),
      },
    ];
  }

  const empty =
    state === 'unmatched' ? (
      <EmptyState
        icon="checkmark-done"
        tone="good"
        title={t('reconciliation.allDone')}
        message={t('reconciliation.allDoneHint')}
      />
    ) : (
      <EmptyState
        icon="file-tray-outline"
        title={t('reconciliation.noneYet')}
        message={t(`reconciliation.${state === 'ignored' ? 'noneIgnoredHint' : 'noneYetHint'}`)}
      />
    );

  return (
    <>
      <List
        query={lines}
        keyOf={(line) => line.id}
        empty={empty}
        renderRow={(line) => (
          <LineCard
            line={line}
            onAddEntry={() => setAdding(line)}
            onMore={() => setMenuFor(line)}
          />
        )}
      />
      {menuFor && (
        <ActionSheet
          title={lineHeading(menuFor)}
          actions={actionsFor(menuFor)}
          onClose={() => setMenuFor(null)}
        />
      )}
      {adding && (
        <NewEntrySheet accountId={accountId} line={adding} onClose={() => setAdding(null)} />
      )}
    </>
  );
}
