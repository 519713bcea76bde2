import { type ReactNode, useState } from 'react';

import { Button, EmptyState, IconButton, ProgressBar, Screen, Segments } from '@/components';
import { useBooksAction } from '@/providers/queries';
import { useText } from '@/providers/text';
import { confirmSureMatches, type Reconciliation } from '@bahi/core/reconciliation';
import { STATEMENT_LINE_STATES, type StatementLineState } from '@bahi/core/records';
import { dotted } from '@bahi/core/text';

import { LineList } from './LineList';

interface StatementLinesProps {
  accountId: string;
  reconciliation: Reconciliation;
  onImport: () => unknown;
}

export function StatementLines({
  accountId,
  reconciliation,
  onImport,
}: StatementLinesProps): ReactNode {
  const t = useText();
  const confirmSure = useBooksAction(confirmSureMatches);
  const [state, setState] = useState<StatementLineState>('unmatched');
  const { accountName, total, done, sure } = reconciliation;
  const importLabel = t('reconciliation.importStatement');

  if (total === 0) {
    return (
      <Screen title={t('reconciliation.title')} subtitle={accountName}>
        <EmptyState
          icon="git-compare-outline"
          title={t('reconciliation.intro')}
          message={t('reconciliation.introHint')}
          action={{ label: importLabel, icon: 'folder-open-outline', onPress: onImport }}
        />
      </Screen>
    );
  }

  const progress = t('reconciliation.progress', { done, total });
  const states = STATEMENT_LINE_STATES.map((value) => ({
    value,
    label: t(`reconciliation.states.${value}`),
  }));
  const offersSure = state === 'unmatched' && sure > 0;

  return (
    <Screen
      title={t('reconciliation.title')}
      subtitle={dotted(progress, accountName)}
      scroll={false}
      actions={<IconButton icon="add" tone="brand" label={importLabel} onPress={onImport} />}
      top={
        <>
          <ProgressBar label={progress} done={done} total={total} tone="good" />
          <Segments options={states} value={state} onChange={setState} />
        </>
      }
      footer={
        offersSure && (
          <Button
            icon="checkmark-done"
            label={t('reconciliation.confirmSure', { count: sure })}
            onPress={() => confirmSure(accountId)}
          />
        )
      }
    >
      <LineList key={state} accountId={accountId} state={state} />
    </Screen>
  );
}
