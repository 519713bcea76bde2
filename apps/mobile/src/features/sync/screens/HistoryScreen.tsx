import { EmptyState, List, ListCard, Pill, Screen, Text } from '@/components';
import { useRouteId } from '@/navigation/useRouteId';
import { useBooksQuery } from '@/providers/queries';
import { useOpenBusiness } from '@/providers/session';
import { useText } from '@/providers/text';
import { formatInstant } from '@bahi/core/dates';
import { formatRupees } from '@bahi/core/money';
import { numberText } from '@bahi/core/records';
import { dotted, formatPhone } from '@bahi/core/text';

import type { HistoryEntry } from '@bahi/core/sync';
import type { ReactNode } from 'react';

function SaveCard({
  action,
  outcome,
  author,
  deviceName,
  savedAt,
  changed,
  document,
}: HistoryEntry): ReactNode {
  const t = useText();
  const parts = changed.map((part) => t(`sync.parts.${part}`)).join(', ');

  return (
    <ListCard
      leading={null}
      title={t(`sync.actions.${action}`)}
      subtitle={formatInstant(savedAt)}
      value={formatRupees(document.grandTotal)}
      trailing={outcome !== 'stored' && <Pill tone="neutral" label={t('backup.notUsed')} />}
    >
      <Text variant="small" tone="secondary">
        {formatPhone(author)} · {deviceName}
      </Text>
      {parts !== '' && <Text variant="small">{t('backup.changed', { parts })}</Text>}
    </ListCard>
  );
}

export function HistoryScreen(): ReactNode {
  const t = useText();
  const id = useRouteId();
  const { office } = useOpenBusiness();
  const history = useBooksQuery(['history', id], () => office.historyOf(id));
  const bill = history.data?.findLast((entry) => entry.outcome === 'stored')?.document;
  const subtitle = bill && dotted(numberText(bill.number), bill.party?.name);

  return (
    <Screen title={t('backup.history')} subtitle={subtitle} scroll={false}>
      <List
        query={history}
        keyOf={(_entry, index) => String(index)}
        renderRow={(entry) => <SaveCard {...entry} />}
        empty={
          <EmptyState
            icon="time-outline"
            title={t('backup.never')}
            message={t('backup.historyEmpty')}
          />
        }
      />
    </Screen>
  );
}
