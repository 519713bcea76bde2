import { IoTimeOutline } from 'react-icons/io5';
import { useParams } from 'react-router';

import { EmptyState, Page, Pill, QueryTable } from '@/components';
import { useText } from '@/providers/text';
import { formatInstant } from '@bahi/core/dates';
import { formatMoney } from '@bahi/core/money';
import { numberText } from '@bahi/core/records';
import { dotted, formatPhone } from '@bahi/core/text';

import { useHistory } from '../hooks/useBills';

import type { HistoryEntry } from '@bahi/core/sync';
import type { ReactNode } from 'react';

export function HistoryScreen(): ReactNode {
  const t = useText();
  const { id = '' } = useParams();
  const history = useHistory(id);
  const numbered = history.data?.find(({ document }) => document.number?.confirmed);

  function whatHappened({ action, changed, outcome }: HistoryEntry): ReactNode {
    const parts = changed.map((part) => t(`sync.parts.${part}`)).join(', ');
    return (
      <>
        {action === 'edited' && parts
          ? t('backup.changed', { parts })
          : t(`sync.actions.${action}`)}{' '}
        {outcome !== 'stored' && <Pill tone="neutral" label={t('backup.notUsed')} />}
      </>
    );
  }

  return (
    <Page
      title={t('backup.history')}
      subtitle={numberText(numbered?.document.number ?? null)}
      back="/bills"
    >
      <QueryTable
        label={t('backup.history')}
        query={history}
        keyOf={(_entry, index) => index}
        empty={
          <EmptyState
            icon={IoTimeOutline}
            title={t('backup.never')}
            message={t('backup.historyEmpty')}
          />
        }
        columns={[
          { title: t('common.date'), cell: (entry) => formatInstant(entry.savedAt) },
          { title: t('entry.status'), cell: whatHappened },
          {
            title: t('entry.savedBy'),
            cell: (entry) => dotted(formatPhone(entry.author), entry.deviceName),
          },
          {
            title: t('common.total'),
            numeric: true,
            cell: (entry) => formatMoney(entry.document.grandTotal),
          },
        ]}
      />
    </Page>
  );
}
