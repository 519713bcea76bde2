import { Notice } from '@/components';
import { useText } from '@/providers/text';
import { lacksStatementColumns, type StatementPreview } from '@bahi/core/importing';

import type { ReactNode } from 'react';

/** The first doubt about how a statement was read, or word that its balance bears the reading out. */
export function StatementVerdict({ preview }: { preview: StatementPreview }): ReactNode {
  const t = useText();
  const { mapping, unreadable, balance, undirected } = preview;

  function firstDoubt(): string | null {
    if (lacksStatementColumns(mapping)) return t('importing.problems.noStatementColumns');
    const undated = unreadable.find((row) => row.reason === 'importing.dateOrder');
    if (undated) return t('importing.problems.dateOrder', undated.details);
    if (balance.brokenAt) return t('reconciliation.balanceBreaks', { row: balance.brokenAt });
    if (mapping.reversed) return t('reconciliation.swapped');
    return undirected ? t('reconciliation.undirected') : null;
  }

  const doubt = firstDoubt();
  if (doubt) return <Notice tone="warning" icon="alert-circle-outline" message={doubt} />;
  if (balance.agreeing === 0) return null;
  return (
    <Notice
      tone="good"
      icon="shield-checkmark-outline"
      message={t('reconciliation.balanceAgrees')}
    />
  );
}
